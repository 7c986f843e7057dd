import {
  type Login,
  type PasswordChange,
  type Registration,
  type SignIn,
  userSchema,
} from "@packages/types/account";
import { HTTPException } from "hono/http-exception";

import type { WorkerPool } from "../../infra/workerPool";
import type { Auth, UserRow } from "../../middleware/auth";
import type { passwordJobs } from "./passwords";
import type { UserRepository } from "./userRepository";

type Parts = { auth: Auth; users: UserRepository; passwords: WorkerPool<typeof passwordJobs> };

export type AccountUsecase = ReturnType<typeof createAccountUsecase>;

export function createAccountUsecase({ auth, users, passwords }: Parts) {
  async function signIn(user: UserRow): Promise<SignIn> {
    return { token: await auth.issueToken(user), user: userSchema.parse(user) };
  }

  /** 403 rather than 401, which would sign the app out. */
  async function confirm(user: UserRow, password: string): Promise<void> {
    if (await passwords.run("matches", password, user.passwordHash)) return;
    throw new HTTPException(403, { message: "The password is wrong." });
  }

  return {
    signIn,

    async register({ password, ...details }: Registration) {
      const passwordHash = await passwords.run("hash", password);
      const user = await users.add({ ...details, passwordHash });
      if (!user) throw new HTTPException(409, { message: "This email already has an account." });
      return signIn(user);
    },

    async login({ email, password }: Login) {
      const user = await users.withEmail(email);
      // An unknown email takes as long to refuse as a wrong password.
      if (!user) await passwords.run("hash", password);
      else if (await passwords.run("matches", password, user.passwordHash)) return signIn(user);
      throw new HTTPException(401, { message: "The email or the password is wrong." });
    },

    async changePassword(user: UserRow, { password, newPassword }: PasswordChange) {
      await confirm(user, password);
      return signIn(await users.setPassword(user.id, await passwords.run("hash", newPassword)));
    },

    async remove(user: UserRow, password: string) {
      await confirm(user, password);
      await users.remove(user.id);
    },
  };
}
