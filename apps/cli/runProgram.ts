import { InputError } from "@packages/domain/errors/inputError";
import { Command } from "commander";

import { version } from "../../package.json";

export async function runProgram(...addCommands: ((program: Command) => void)[]): Promise<void> {
  const program = new Command("glider")
    .description("Reads flights, tasks and airspace, and runs the Glider server.")
    .version(version);
  for (const add of addCommands) add(program);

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
}
