import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { startGlider } from "../e2e/setup/glider";
import { name } from "../package.json";
import { writeIgc } from "../packages/domain/igc/writeIgc";
import { practiceFlight } from "../packages/domain/practice/practiceFlight";

/** Installs the command outside the checkout and uses it there. An argument names another source, such as a git URL. */

const folder = mkdtempSync(join(tmpdir(), "glider-package-"));
const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: "utf8" }).trim();

try {
  const source =
    process.argv[2] ?? join(folder, run("npm", "pack", "--silent", "--pack-destination", folder));
  run("npm", "install", "--silent", "--no-audit", "--prefix", folder, source);
  const command = join(folder, "node_modules/.bin/glider");

  const fixes = practiceFlight({ startT: Date.UTC(2026, 6, 14, 10) });
  const flight = join(folder, "flight.igc");
  writeFileSync(
    flight,
    writeIgc(fixes, { pilot: "Pilot A", glider: "", kind: "flight", practice: false }),
  );
  assert.equal(JSON.parse(run(command, "flight", flight, "--json")).fixes, fixes.length);

  const server = await startGlider({}, command);
  try {
    // Another source has a build of its own, whose files have other names.
    const built = process.argv[2] ? join(folder, "node_modules", name) : ".";
    const builtFiles = readdirSync(join(built, "dist/web"), { recursive: true, encoding: "utf8" });
    for (const path of [
      "",
      "health",
      ...builtFiles.filter((file) => /\.(js|wasm|ttf|wav)$/.test(file)),
    ]) {
      assert.equal((await fetch(`${server.url}/${path}`, { method: "HEAD" })).status, 200, path);
    }
    const registration = await fetch(`${server.url}/auth/register`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({
        email: "a@example.org",
        password: "a long password",
        displayName: "Pilot A",
      }),
    });
    assert.equal(registration.status, 201);
  } finally {
    await server.stop();
  }
  console.log("The installed command reads a flight, serves the app and registers a pilot.");
} finally {
  rmSync(folder, { recursive: true, force: true });
}
