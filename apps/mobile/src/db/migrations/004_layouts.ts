export const layoutsTables = `
CREATE TABLE kept_layouts (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  kept_at INTEGER,
  name TEXT,
  json TEXT NOT NULL
);
CREATE TABLE layout_position (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  in_use_id INTEGER NOT NULL,
  draft_json TEXT
);
`;
