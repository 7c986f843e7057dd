export const mapsTables = `
CREATE TABLE packs (
  lat_floor INTEGER NOT NULL,
  lon_floor INTEGER NOT NULL,
  kind TEXT NOT NULL,
  state TEXT NOT NULL,
  stored_id TEXT,
  stored_at INTEGER NOT NULL DEFAULT 0,
  bytes INTEGER NOT NULL DEFAULT 0,
  provider TEXT,
  PRIMARY KEY (lat_floor, lon_floor, kind)
);

CREATE TABLE hazard_files (
  kind TEXT NOT NULL,
  origin TEXT NOT NULL,
  name TEXT NOT NULL,
  dated_at INTEGER NOT NULL,
  entries INTEGER NOT NULL,
  content BLOB NOT NULL,
  PRIMARY KEY (kind, origin, name)
);

CREATE TABLE own_thermals (
  flight_id TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
  json TEXT NOT NULL
);

CREATE TABLE public_thermals (
  cell TEXT PRIMARY KEY,
  fetched_at INTEGER NOT NULL,
  json TEXT NOT NULL
);
`;
