import { addAccountCommands } from "../commands/account";
import { addAirspaceCommand } from "../commands/airspace";
import { addFlightCommands } from "../commands/flight";
import { addServeCommand } from "../commands/serve";
import { addTaskCommand } from "../commands/task";
import { runProgram } from "../runProgram";

await runProgram(
  addFlightCommands,
  addTaskCommand,
  addAirspaceCommand,
  addServeCommand,
  addAccountCommands,
);
