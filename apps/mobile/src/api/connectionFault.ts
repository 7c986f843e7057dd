import { isAxiosError } from "axios";

/** Why a call got no reply, as a key under `error` in the common texts. Null if it got one. */
export function connectionFault(error: unknown): "noServer" | "offline" | null {
  if (!isAxiosError(error) || error.response) return null;
  return error.code === "ERR_NO_SERVER" ? "noServer" : "offline";
}
