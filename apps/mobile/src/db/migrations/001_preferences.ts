export const preferencesTables = `
CREATE TABLE preferences (
  key TEXT PRIMARY KEY,
  json TEXT NOT NULL
) WITHOUT ROWID;
`;
