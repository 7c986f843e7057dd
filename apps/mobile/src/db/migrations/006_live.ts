export const liveTables = `
CREATE TABLE live_sessions (
  flight_id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  visibility TEXT NOT NULL,
  -- open, closed (the server has yet to hear), finished or refused
  state TEXT NOT NULL,
  -- The visibility that the server has confirmed, and the link's token that it gave.
  opened_as TEXT,
  token TEXT,
  sent_seq INTEGER NOT NULL DEFAULT 0,
  lifted_hold TEXT
);

-- A point has no seq while it is held after a landing.
CREATE TABLE live_points (
  flight_id TEXT NOT NULL REFERENCES live_sessions (flight_id) ON DELETE CASCADE,
  seq INTEGER,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  alt REAL,
  media_url TEXT,
  UNIQUE (flight_id, seq)
);

CREATE TABLE live_media (
  id TEXT PRIMARY KEY,
  flight_id TEXT NOT NULL,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  alt REAL
);

CREATE TABLE uploads (
  flight_id TEXT PRIMARY KEY,
  -- Null until someone signs in. It never passes to another account.
  user_id TEXT,
  state TEXT NOT NULL,
  privacy TEXT NOT NULL DEFAULT 'private',
  guide INTEGER NOT NULL DEFAULT 0,
  server_id TEXT
);

-- Not foreign keys: these rows can be written before the flight's own.
CREATE TRIGGER unsent_goes_with_flight AFTER DELETE ON flights BEGIN
  DELETE FROM uploads WHERE flight_id = old.id;
  DELETE FROM live_points WHERE flight_id = old.id;
END;
`;
