export const windTables = `
CREATE TABLE wind_stations (
  id TEXT PRIMARY KEY,
  json TEXT NOT NULL
) WITHOUT ROWID;
`;
