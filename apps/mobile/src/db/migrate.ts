import { InputError } from "@packages/domain/errors/inputError";
import type { SqliteConnection } from "@packages/platform/sqlite";

import { MIGRATIONS } from "./migrations";

/** Applies all missing migrations or none. `user_version` counts those applied. */
export async function migrate(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const applied = row?.user_version ?? 0;
  if (applied > migrations.length) {
    throw new InputError("newerDatabase", "A newer version of the app wrote this database.");
  }
  if (applied === migrations.length) return;

  const missing = migrations.slice(applied).join(";");
  try {
    await connection.execAsync(
      `BEGIN; ${missing}; PRAGMA user_version = ${migrations.length}; COMMIT`,
    );
  } catch (error) {
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
