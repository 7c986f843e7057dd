import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import { attachDatabase } from "@/db/database";

/** Real SQLite, in memory, behind the calls that expo-sqlite offers. */
export async function openTestConnection(bytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => ({ changes: sqlite.run(sql, params).getRowsModified() }),
    getAllAsync: async (sql, params) => {
      const [result] = sqlite.exec(sql, params);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
      );
    },
  };
}

/** Gives the repositories a fresh, migrated database. */
export async function openTestDatabase(bytes?: Uint8Array) {
  const connection = await openTestConnection(bytes);
  await attachDatabase(connection);
  return connection;
}
