import { expect, test } from "vitest";

import { openTestConnection, openTestDatabase } from "@/testing/testDatabase";
import { database } from "./database";
import { migrate } from "./migrate";
import { MIGRATIONS } from "./migrations";

const FIRST = "CREATE TABLE notes (text TEXT)";
const SECOND = "ALTER TABLE notes ADD COLUMN pinned INTEGER NOT NULL DEFAULT 0";

const schemaOf = (connection) =>
  connection.getAllAsync("SELECT sql FROM sqlite_master ORDER BY name", []);

test("a database at any earlier number migrates to the same tables as a new one", async () => {
  const fresh = await openTestDatabase();
  for (const applied of MIGRATIONS.keys()) {
    const older = await openTestConnection();
    await migrate(older, MIGRATIONS.slice(0, applied));
    await migrate(older);
    expect(await schemaOf(older)).toEqual(await schemaOf(fresh));
  }
});

test("a failed migration changes nothing and can be run again", async () => {
  const connection = await openTestConnection();
  await migrate(connection, [FIRST]);
  await connection.execAsync("INSERT INTO notes VALUES ('kept')");

  await expect(migrate(connection, [FIRST, SECOND, "NOT SQL"])).rejects.toThrow();
  expect(await connection.getAllAsync("SELECT * FROM notes", [])).toEqual([{ text: "kept" }]);

  await migrate(connection, [FIRST, SECOND]);
  expect(await connection.getAllAsync("SELECT * FROM notes", [])).toEqual([
    { text: "kept", pinned: 0 },
  ]);
});

test("a database from a newer release is refused untouched", async () => {
  const connection = await openTestConnection();
  await migrate(connection, [FIRST, SECOND]);
  await expect(migrate(connection, [FIRST])).rejects.toMatchObject({ code: "newerDatabase" });
});

test("a write made while another's transaction fails is not rolled back with it", async () => {
  await openTestDatabase();
  const insert = "INSERT INTO preferences VALUES (?, '1')";
  const failing = database.transaction(async (sql) => {
    await sql.run(insert, ["undone"]);
    throw new Error("refused");
  });
  await Promise.allSettled([failing, database.run(insert, ["kept"])]);
  expect(await database.all("SELECT key FROM preferences")).toEqual([{ key: "kept" }]);
});
