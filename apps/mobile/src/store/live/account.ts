import { userSchema } from "@packages/types/account";
import * as z from "zod";

import { definePreference } from "../preferences/definePreference";
import type { StoredPreferences } from "../preferences/preferencesSlice";
import { selectServerUrl } from "../server";

const accountSchema = z.object({ server: z.string(), user: userSchema });
export type Account = z.infer<typeof accountSchema>;

/** Who is signed in. It is kept apart from the token, so that a locked keychain signs nobody out. */
export const accountPreference = definePreference("account", accountSchema.nullable(), null);

/** Null when signed out, which includes while the app points at another server. */
export function selectAccount(state: { preferences: StoredPreferences }): Account | null {
  const account = accountPreference.select(state);
  return account?.server === selectServerUrl(state) ? account : null;
}
