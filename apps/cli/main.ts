import { InputError } from "@packages/domain/errors/inputError";
import { Command } from "commander";

import { version } from "../../package.json";
import { addAccountCommands } from "./commands/account";
import { addAirspaceCommand } from "./commands/airspace";
import { addFlightCommands } from "./commands/flight";
import { addServeCommand } from "./commands/serve";
import { addTaskCommand } from "./commands/task";

const program = new Command("glider")
  .description("Reads flights, tasks and airspace, and runs the Glider server.")
  .version(version);

addFlightCommands(program);
addTaskCommand(program);
addAirspaceCommand(program);
addServeCommand(program);
addAccountCommands(program);

// A reader that stops early, such as `head`, is no fault of ours.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  const explainsItself =
    error instanceof InputError || (error instanceof Error && "syscall" in error);
  if (!explainsItself) throw error;
  program.error(`glider: ${error.message}`);
}
