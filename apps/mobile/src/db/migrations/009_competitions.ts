export const competitionsTables = `
CREATE TABLE competitions (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  json TEXT NOT NULL,
  -- Messages up to this id were written before the phone knew the competition, and make no sound.
  history_end INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE competition_messages (
  user_id TEXT NOT NULL,
  competition_id TEXT NOT NULL,
  id INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (user_id, competition_id, id),
  FOREIGN KEY (user_id, competition_id) REFERENCES competitions (user_id, id) ON DELETE CASCADE
);

-- A draft stays until the server has sent it back as a message.
CREATE TABLE competition_drafts (
  number INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL,
  competition_id TEXT NOT NULL,
  id TEXT NOT NULL UNIQUE,
  json TEXT NOT NULL,
  refused INTEGER NOT NULL DEFAULT 0,
  FOREIGN KEY (user_id, competition_id) REFERENCES competitions (user_id, id) ON DELETE CASCADE
);

CREATE TABLE competition_results (
  user_id TEXT NOT NULL,
  competition_id TEXT NOT NULL,
  task_id TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (user_id, task_id),
  FOREIGN KEY (user_id, competition_id) REFERENCES competitions (user_id, id) ON DELETE CASCADE
);
`;
