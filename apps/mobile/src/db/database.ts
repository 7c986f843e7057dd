import type { SqliteConnection, SqlValue } from "@packages/platform/sqlite";

import { migrate } from "./migrate";
import { createTurns } from "./turns";

export type Sql = {
  /** Resolves to the number of rows changed. */
  run: (sql: string, params?: SqlValue[]) => Promise<number>;
  all: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  first: <Row>(sql: string, params?: SqlValue[]) => Promise<Row | null>;
};

let attached: SqliteConnection | null = null;

function connection(): SqliteConnection {
  if (!attached) throw new Error("The database is not open.");
  return attached;
}

const direct: Sql = {
  run: async (sql, params = []) => (await connection().runAsync(sql, params)).changes,
  all: (sql, params = []) => connection().getAllAsync(sql, params),
  first: async <Row>(sql: string, params?: SqlValue[]) =>
    (await direct.all<Row>(sql, params))[0] ?? null,
};

/** There is one connection, so a statement sent during a transaction would be rolled back with it. */
const inTurn = createTurns();

async function atomically<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
  await connection().execAsync("BEGIN");
  try {
    const result = await work(direct);
    await connection().execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and says so with an error of its own.
    await connection()
      .execAsync("ROLLBACK")
      .catch(() => {});
    throw error;
  }
}

export const database: Sql & {
  /** Inside `work`, use only the `sql` that it is given: `database` would wait for ever. */
  transaction: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
} = {
  run: (sql, params) => inTurn(() => direct.run(sql, params)),
  all: (sql, params) => inTurn(() => direct.all(sql, params)),
  first: (sql, params) => inTurn(() => direct.first(sql, params)),
  transaction: (work) => inTurn(() => atomically(work)),
};

export function attachDatabase(opened: SqliteConnection): Promise<void> {
  return inTurn(async () => {
    await opened.execAsync("PRAGMA foreign_keys = ON");
    await migrate(opened);
    attached = opened;
  });
}
