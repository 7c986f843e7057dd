import * as z from "zod";

/** Without 0, 1, I, L and O, which are misread on a briefing board. */
export const JOIN_CODE_LETTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const JOIN_CODE_LENGTH = 8;

/** A code as people type it, in either case and with gaps, or a link that ends in one. */
export const joinCodeSchema = z
  .string()
  .max(500)
  .transform((typed) => /\/join\/([^/?#\s]+)/i.exec(typed)?.[1] ?? typed)
  .transform((code) => code.replace(/[\s-]/g, "").toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[${JOIN_CODE_LETTERS}]{${JOIN_CODE_LENGTH}}$`)));

export function joinLink(server: string, code: string): string {
  return `${server}/app/join/${code}`;
}
