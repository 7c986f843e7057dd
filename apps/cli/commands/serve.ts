import { fileURLToPath } from "node:url";

import type { Command } from "commander";

async function serve(): Promise<void> {
  // Loaded here so that the file commands start without the server's code.
  const [{ parseConfig }, { openDatabase }, { startServer }] = await Promise.all([
    import("@apps/backend/config"),
    import("@apps/backend/infra/database"),
    import("@apps/backend/server"),
  ]);
  const config = parseConfig(process.env);
  const database = await openDatabase(config);
  const server = await startServer(
    { config, database, logger: console, now: Date.now },
    fileURLToPath(new URL("./web", import.meta.url)),
  );
  console.log(`Glider is running at ${server.url}`);

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await server.close();
      await database.close();
      process.exit();
    });
  }
}

export function addServeCommand(program: Command): void {
  program.command("serve").description("run the backend and serve the web app").action(serve);
}
