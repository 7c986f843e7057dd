export const liveTables = "";
