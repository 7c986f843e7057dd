import { toUnit } from "@packages/domain/units/units";
import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import utc from "dayjs/plugin/utc.js";
import * as z from "zod";

import { FeedError } from "../feedError";

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/** Five times the most known. Reading more would hold up the server's other work. */
export const MAX_ROWS = 50_000;

/** A number, or its decimal text. Unlike `Number`, it does not read an empty text as 0. */
export const decimal = z.union([
  z.number(),
  z.string().trim().regex(z.regexes.number).transform(Number),
]);

/** Providers write a missing value as a dash, an empty element, null or no key. */
export const measured = z
  .unknown()
  .optional()
  .transform((value) => {
    const given =
      typeof value === "number" ||
      (typeof value === "string" && z.regexes.number.test(value.trim()));
    return given && Number.isFinite(Number(value)) ? Number(value) : null;
  });

export const metresPerSecondAsKmh = measured.transform((ms) =>
  ms === null ? null : toUnit(ms, "kmh"),
);

export const stationCode = z.union([z.string(), z.number().transform(String)]);

/** ISO 8601, with or without seconds and the T. A time that names no offset is UTC. */
export const isoTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/)
  .transform((text) => text.replace(" ", "T"))
  .transform((text) => Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text));

export function utcTime(text: string, format: string): number {
  return dayjs.utc(text, format, true).valueOf();
}

/** The rows that fit. One bad row spoils no other, but a reply with no good row is garbled. */
export function rowsOf<Row>(schema: z.ZodType<Row>, rows: unknown): Row[] {
  const given = z.array(z.unknown()).parse(rows);
  if (given.length > MAX_ROWS) throw new FeedError(`The reply is over ${MAX_ROWS} rows.`);
  const good = given.flatMap((row) => {
    const parsed = schema.safeParse(row);
    return parsed.success ? [parsed.data] : [];
  });
  if (good.length === 0) throw new FeedError("The reply holds no readable station.");
  return good;
}
