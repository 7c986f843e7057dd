import { database, type Sql } from "./database";

export type Write = (sql: Sql) => Promise<unknown>;

let gathering: { writes: Write[]; committed: Promise<void> } | null = null;

function gather() {
  const writes: Write[] = [];
  const close = () => {
    if (gathering?.writes === writes) gathering = null;
  };
  const committed = database.transaction(async (sql) => {
    close();
    for (const write of writes) await write(sql);
  });
  return { writes, committed: committed.finally(close) };
}

/**
 * Writes that are asked for before SQLite has begun the transaction share it, and so one flush to
 * the disk. If it fails, each is tried alone, so that none can cost another its data.
 */
export function inSharedCommit(write: Write): Promise<unknown> {
  gathering ??= gather();
  gathering.writes.push(write);
  return gathering.committed.catch(() => database.transaction(write));
}
