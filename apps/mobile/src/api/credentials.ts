import { userIdSchema } from "@packages/domain/live/ids";
import * as z from "zod";

/** A token, with the only server that may be sent it and the account that it acts for. */
export const credentialsSchema = z.object({
  server: z.string(),
  userId: userIdSchema,
  token: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

type Keeper = {
  /** Null when signed out. Rejects when the token cannot be read just now. */
  current: () => Promise<Credentials | null>;
  /** The server answered 401 to this Authorization header. */
  onRefused: (authorization: string) => void;
};

/** The store fills these in once it has started. */
export const credentialKeeper: Keeper = { current: async () => null, onRefused: () => {} };

export const bearer = ({ token }: Credentials) => `Bearer ${token}`;

/** Pins a call to one account, so that a retry cannot act for whoever signs in meanwhile. */
export function actingAs(credentials: Credentials) {
  return { baseURL: credentials.server, headers: { Authorization: bearer(credentials) } };
}

/** For a call that needs no account, or goes to a server named by a link. */
export const ANONYMOUS = { headers: { Authorization: false } };
