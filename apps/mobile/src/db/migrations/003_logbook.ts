export const logbookTables = `
CREATE TABLE logbook (
  flight_id TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
  glider TEXT NOT NULL DEFAULT '',
  notes TEXT NOT NULL DEFAULT '',
  -- What an imported file says of itself.
  site TEXT NOT NULL DEFAULT '',
  practice INTEGER NOT NULL DEFAULT 0,
  signed INTEGER NOT NULL DEFAULT 0,
  -- The rest is worked out from the track. A score is NULL until then, and 'null' if there is none.
  fingerprint TEXT,
  figures TEXT,
  score TEXT,
  revision INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX logbook_by_fingerprint ON logbook (fingerprint);

INSERT INTO logbook (flight_id) SELECT id FROM flights;
CREATE TRIGGER logbook_opens AFTER INSERT ON flights BEGIN
  INSERT INTO logbook (flight_id) VALUES (new.id);
END;

-- Whatever changes a flight's summary, such as a resume or a segment's mark, changes its score.
CREATE TRIGGER logbook_goes_stale AFTER UPDATE OF summary ON flights BEGIN
  UPDATE logbook SET score = NULL, revision = revision + 1 WHERE flight_id = new.id;
END;
`;
