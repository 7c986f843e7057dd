import { type Credentials, credentialsSchema } from "@/api/credentials";
import { secureStore } from "@/platform/secureStore";

/** Undefined until a read has succeeded. */
let known: Credentials | null | undefined;

export const tokenVault = {
  /** Rejects while the store cannot be read, and tries again on the next call. */
  async read(): Promise<Credentials | null> {
    if (known !== undefined) return known;
    const json = await secureStore.read();
    known ??= json === null ? null : credentialsSchema.parse(JSON.parse(json));
    return known;
  },

  write(credentials: Credentials): Promise<void> {
    known = credentials;
    return secureStore.write(JSON.stringify(credentials));
  },

  clear(): Promise<void> {
    known = null;
    return secureStore.clear();
  },
};
