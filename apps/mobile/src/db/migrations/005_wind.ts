export const windTables = "";
