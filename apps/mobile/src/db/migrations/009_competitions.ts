export const competitionsTables = "";
