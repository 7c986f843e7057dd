import type { Command } from "commander";

async function reset(email: string): Promise<void> {
  // Loaded here so that the file commands start without the server's code.
  const [{ parseConfig }, { openDatabase }, { resetPassword }] = await Promise.all([
    import("@apps/backend/config"),
    import("@apps/backend/infra/database"),
    import("@apps/backend/feature/account/resetPassword"),
  ]);
  const database = await openDatabase(parseConfig(process.env));
  console.log(await resetPassword(database.db, email).finally(database.close));
}

export function addAccountCommands(program: Command): void {
  program
    .command("reset-password")
    .description("give an account a new password, print it, and sign out the account's devices")
    .argument("<email>")
    .action(reset);
}
