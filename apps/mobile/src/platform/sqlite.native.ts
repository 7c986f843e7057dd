import type { SqliteConnection } from "@packages/platform/sqlite";
import { openDatabaseAsync } from "expo-sqlite";

export async function openSqlite(_onWaitingForOtherTab: () => void): Promise<SqliteConnection> {
  const connection = await openDatabaseAsync("glider.db");
  // A write-ahead log makes each fix one append. FULL keeps it when the battery dies.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  return connection;
}
