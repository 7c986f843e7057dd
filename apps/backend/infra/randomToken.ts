import { randomBytes } from "node:crypto";

/** 128 bits that fit in an address. */
export function randomToken(): string {
  return randomBytes(16).toString("base64url");
}
