import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const GLIDER = fileURLToPath(new URL("../../dist/glider.mjs", import.meta.url));

export type Glider = { url: string; stop: (signal?: NodeJS.Signals) => Promise<void> };

/** Runs the built `glider serve` on a free port, with a throwaway data folder unless given one. */
export async function startGlider(
  env: Record<string, string> = {},
  command = GLIDER,
): Promise<Glider> {
  const scratch = await mkdtemp(join(tmpdir(), "glider-"));
  const server = spawn(process.execPath, [command, "serve"], {
    env: { PATH: process.env.PATH, PORT: "0", WIND_FEEDS: "none", DATA_DIR: scratch, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on("line", (line) => {
      const address = line.match(/running at (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error("glider serve ended before it listened")));
  });

  return {
    url,
    async stop(signal = "SIGTERM") {
      server.kill(signal);
      await exited;
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
