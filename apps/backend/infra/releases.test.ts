import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test } from "vitest";

import { parseConfig } from "../config";
import { startServer } from "../server";
import { callerOf, PASSWORD } from "../testing/testApi";
import { openEmbedded } from "./database";

const FIXTURES = new URL("../../../fixtures/", import.meta.url);

async function rowsByTable(client) {
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tables = rows.map(async ({ tablename }) => [
    tablename,
    (await client.query(`table ${tablename}`)).rows,
  ]);
  return Object.fromEntries(await Promise.all(tables));
}

test.each(readdirSync(FIXTURES))(
  "a server's database from release %s opens whole",
  async (release) => {
    const client = new PGlite();
    await client.exec(
      `${gunzipSync(readFileSync(new URL(`${release}/server.sql.gz`, FIXTURES)))}; reset all`,
    );
    const before = await rowsByTable(client);
    const database = await openEmbedded(client);
    expect(await rowsByTable(client)).toMatchObject(before);

    // PostgreSQL opens no folder of another major version, so such an upgrade needs a migration of its own.
    expect((await client.query("show server_version")).rows[0].server_version).toMatch(/^19/);

    const startedAt = before.live_sessions[0].started_at.getTime();
    const config = parseConfig({ PORT: "0", WIND_FEEDS: "none" });
    const server = await startServer({ config, database, logger: console, now: () => startedAt });
    onTestFinished(() => server.close().then(database.close));
    const login = { email: before.users[0].email, password: PASSWORD };
    const call = callerOf(
      server.url,
      (await callerOf(server.url)("POST", "/auth/login", login)).json.token,
    );

    const [flight] = (await call("GET", "/flights")).json;
    expect(String((await call("GET", `/flights/${flight.id}/igc`)).bytes)).toContain("HFDTE");
    const [competition] = (await call("GET", "/competitions")).json;
    expect(competition.tasks).toHaveLength(1);
    expect((await call("GET", "/wind?bbox=7,46,8,47")).json).toMatchObject([
      { name: "Test ridge" },
    ]);
  },
);
