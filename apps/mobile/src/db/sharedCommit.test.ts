import { setImmediate as roundTrip } from "node:timers/promises";

import { beforeEach, expect, it } from "vitest";

import { openTestDatabase } from "@/testing/testDatabase";
import { database } from "./database";
import { inSharedCommit } from "./sharedCommit";

let commits;
beforeEach(async () => {
  const connection = await openTestDatabase();
  await database.run("CREATE TABLE notes (note TEXT NOT NULL)");
  const { execAsync } = connection;
  commits = 0;
  connection.execAsync = async (sql) => {
    await roundTrip();
    if (sql === "COMMIT") commits++;
    return execAsync(sql);
  };
});

const write = (note) => inSharedCommit((sql) => sql.run("INSERT INTO notes VALUES (?)", [note]));
const notes = async () => (await database.all("SELECT note FROM notes")).map(({ note }) => note);

it("commits writes that come together once, and a later one apart", async () => {
  await Promise.all([write("fix"), Promise.resolve().then(() => write("point"))]);
  expect(commits).toBe(1);
  await write("next fix");
  expect([commits, await notes()]).toEqual([2, ["fix", "point", "next fix"]]);
});

it("keeps a write whose companion fails", async () => {
  const outcomes = await Promise.allSettled([write("fix"), write(null)]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
  expect(await notes()).toEqual(["fix"]);
});
