export const flightsTables = `
CREATE TABLE flights (
  -- Samples name their flight by this number, which takes a fraction of an id's room.
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  origin TEXT NOT NULL,
  state TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  ended_at INTEGER,
  task_id TEXT,
  title TEXT NOT NULL DEFAULT '',
  summary TEXT
);
CREATE INDEX flights_by_start ON flights (started_at);

-- A row is a fix, or else a pilot's input as JSON.
CREATE TABLE samples (
  flight_number INTEGER NOT NULL REFERENCES flights (number) ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  t INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  gnss_alt REAL,
  baro_alt REAL,
  speed REAL,
  heading REAL,
  accuracy_m REAL,
  alt_accuracy_m REAL,
  mode TEXT,
  input TEXT,
  PRIMARY KEY (flight_number, seq)
) WITHOUT ROWID;

-- An imported file, unchanged. Its fixes are read from here and have no rows in samples.
CREATE TABLE originals (
  flight_id TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  bytes BLOB NOT NULL
);
`;
