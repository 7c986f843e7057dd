import { serverValues } from "@infra/drizzle/schema/serverValue";
import { sql } from "drizzle-orm";
import { Hono } from "hono";
import { expect, it, onTestFinished, vi } from "vitest";

import { errorReply } from "../middleware/errorReply";
import { createTestServices, testPostgresUrl } from "../testing/testServices";
import { faultOf, isOutage } from "./databaseFault";

it.skipIf(!testPostgresUrl)("outlives a connection that ends within a transaction", async () => {
  const { database, close } = await createTestServices();
  onTestFinished(close);
  const { db } = database;
  const error = await db
    .transaction(async (tx) => {
      await tx.insert(serverValues).values({ name: "half", value: "done" });
      await tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
    })
    .catch((thrown) => thrown);
  expect(isOutage(faultOf(error))).toBe(true);
  expect(await db.select().from(serverValues)).toEqual([]);
});

it("answers 503 while the disk is full, and logs that once, without the query", async () => {
  const logger = { error: vi.fn() };
  const cause = Object.assign(new Error("No space left on device"), { code: "53100" });
  const app = new Hono().onError(errorReply(logger)).get("/", () => {
    throw new Error("Failed query, with a pilot's position", { cause });
  });
  expect([(await app.request("/")).status, (await app.request("/")).status]).toEqual([503, 503]);
  expect(logger.error.mock.calls).toEqual([[expect.stringMatching(/: No space left on device$/)]]);
});
