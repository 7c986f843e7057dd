export const logbookTables = "";
