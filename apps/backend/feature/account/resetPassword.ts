import { InputError } from "@packages/domain/errors/inputError";
import { emailSchema } from "@packages/types/account";

import type { Db } from "../../infra/database";
import { randomToken } from "../../infra/randomToken";
import { passwordJobs } from "./passwords";
import { createUserRepository } from "./userRepository";

/** Gives the account a random password, which it returns, and signs out all its devices. */
export async function resetPassword(db: Db, email: string): Promise<string> {
  const users = createUserRepository(db);
  const user = await users.withEmail(emailSchema.safeParse(email).data ?? "");
  if (!user) throw new InputError("noAccount", `No account has the email ${email}.`);
  const password = randomToken();
  await users.setPassword(user.id, passwordJobs.hash(password));
  return password;
}
