import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import postgres from "postgres";

import { parseConfig } from "../config";
import { openEmbedded, openPostgres } from "../infra/database";
import type { Services } from "../services";

/** Set to run the database tests on a PostgreSQL server instead of in-memory PGlite. */
export const testPostgresUrl = process.env.TEST_DATABASE_URL;

async function createEmptyPostgres(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = postgres(serverUrl);
  await admin`create database ${admin(name)}`;
  await admin.end();
  return new URL(`/${name}`, serverUrl).href;
}

/** Services on an empty, migrated database. Pass `DATABASE_URL` to share another's. */
export async function createTestServices(
  env: Record<string, string> = {},
): Promise<Services & { close: () => Promise<void> }> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "glider-"));
  const DATABASE_URL =
    env.DATABASE_URL ?? (testPostgresUrl && (await createEmptyPostgres(testPostgresUrl)));
  const config = parseConfig({ PORT: "0", WIND_FEEDS: "none", DATA_DIR, DATABASE_URL, ...env });
  const database = await (DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(new PGlite()));
  return {
    config,
    database,
    logger: { info: () => {}, warn: () => {}, error: console.error },
    now: Date.now,
    close: async () => {
      await database.close();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
