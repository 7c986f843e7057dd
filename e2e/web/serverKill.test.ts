import { execFileSync } from "node:child_process";
import { mkdtemp, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { killDuringIngest } from "@apps/backend/testing/killDuringIngest";
import { callerOf, registerPilot } from "@apps/backend/testing/testApi";
import { expect, test } from "@playwright/test";

import { GLIDER, startGlider } from "../setup/glider";

test("a killed server loses no acknowledged point, and the operator can reset a password", async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "glider-"));
  let email: string | undefined;
  async function start() {
    // Ages the killed server's lock, to save waiting for it to lapse.
    await utimes(join(DATA_DIR, "database.lock"), 0, 0).catch(() => {});
    const server = await startGlider({ DATA_DIR });
    email ??= (await registerPilot(server.url)).user.email;
    return server;
  }

  const { lost, acknowledged } = await killDuringIngest(start, [3, 41, 97]);
  expect(lost).toBe(0);
  expect(acknowledged).toBeGreaterThanOrEqual(120);

  const printed = execFileSync(process.execPath, [GLIDER, "reset-password", email], {
    env: { DATA_DIR },
  });
  const server = await start();
  const login = { email, password: String(printed).trim() };
  const { status } = await callerOf(server.url)("POST", "/auth/login", login);
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
  expect(status).toBe(200);
});
