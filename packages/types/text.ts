import * as z from "zod";

/** One line that a user typed. PostgreSQL cannot store a NUL, and no line needs a control code. */
export function lineSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u, "must be one line of text");
}
