import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { serverValues } from "@infra/drizzle/schema/serverValue";
import { afterAll, describe, expect, it } from "vitest";

import { openDatabase } from "./database";

const DATA_DIR = await mkdtemp(join(tmpdir(), "glider-"));
afterAll(() => rm(DATA_DIR, { recursive: true, force: true }));

/** Its timers fire at once, so that it does not sit out the wait for a killed server's lock. */
async function openInAnotherProcess(then = "") {
  const script = `
    import fs from "node:fs";
    const { openDatabase } = await import(${JSON.stringify(new URL("./database.ts", import.meta.url))});
    globalThis.setTimeout = (callback) => setImmediate(callback);
    const { db } = await openDatabase(${JSON.stringify({ DATA_DIR })});
    ${then};
    process.exit(0);`;
  const child = spawn(process.execPath, [
    "--import",
    "tsx",
    "--input-type=module",
    "--eval",
    script,
  ]);
  const [errors, [status]] = await Promise.all([text(child.stderr), once(child, "exit")]);
  return { errors, status };
}

const WRITE_TO_FULL_DISK = `
  fs.writeSync = () => { throw Object.assign(new Error("full"), { code: "ENOSPC" }); };
  (await import("node:module")).syncBuiltinESMExports();
  await db.execute("update server_values set value = 'no'").catch(() => {})`;

describe("the embedded database", () => {
  it("refuses a second process, stops on a full disk, and keeps its rows over a restart", async () => {
    const first = await openDatabase({ DATA_DIR });
    await first.db.insert(serverValues).values({ name: "kept", value: "yes" });

    const { errors, status } = await openInAnotherProcess();
    expect(errors).toContain(`Another process is using the database in ${DATA_DIR}`);
    expect(status).toBe(1);
    await first.close();
    expect(await openInAnotherProcess(WRITE_TO_FULL_DISK)).toEqual({
      errors: expect.stringMatching(/database has stopped .*No space left/),
      status: 1,
    });

    const restarted = await openDatabase({ DATA_DIR });
    expect(await restarted.db.select().from(serverValues)).toEqual([
      { name: "kept", value: "yes" },
    ]);
    await restarted.close();
  });
});
