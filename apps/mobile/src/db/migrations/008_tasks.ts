export const tasksTables = `
CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  json TEXT NOT NULL,
  saved_at INTEGER NOT NULL
);

-- How far the latest recording got on a task, for a new one on the same day to resume.
CREATE TABLE courses (
  task_id TEXT PRIMARY KEY,
  json TEXT NOT NULL
);
`;
