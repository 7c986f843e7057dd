import type { SqliteConnection } from "@packages/platform/sqlite";
import { openDatabaseAsync } from "expo-sqlite";

/** A reload holds the lock for a moment; any longer means another tab. */
const RELOAD_GRACE_MS = 700;

/** Only one tab can open the database, so each holds a lock for as long as it lives. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((granted, failed) => {
    navigator.locks
      .request("glider.db", () => {
        granted();
        return new Promise(() => {});
      })
      .catch(failed);
  });
}

export async function openSqlite(onWaitingForOtherTab: () => void): Promise<SqliteConnection> {
  const waiting = setTimeout(onWaitingForOtherTab, RELOAD_GRACE_MS);
  await becomeOnlyTab().finally(() => clearTimeout(waiting));
  return openDatabaseAsync("glider.db");
}
