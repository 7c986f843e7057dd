export const tasksTables = "";
