import type { Bounds } from "@packages/domain/geo/bounds";
import {
  HISTORY_HOURS,
  providerIdSchema,
  windReadingSchema,
  windStationSchema,
} from "@packages/domain/wind/station";
import * as z from "zod";

const BOX_FORMAT = "Give four numbers in degrees: west,south,east,north.";
const DEGREES = String.raw`\s*[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?\s*`;

const boxSchema = z
  .string(BOX_FORMAT)
  .regex(new RegExp(`^${DEGREES}(,${DEGREES}){3}$`, "i"), BOX_FORMAT)
  .transform((text): Bounds => {
    const [west, south, east, north] = text.split(",");
    return [Number(west), Number(south), Number(east), Number(north)];
  })
  .refine(
    ([west, , east]) => Math.abs(west) <= 180 && Math.abs(east) <= 180,
    "West and east must lie between -180 and 180.",
  )
  .refine(
    ([, south, , north]) => Math.abs(south) <= 90 && Math.abs(north) <= 90,
    "South and north must lie between -90 and 90.",
  )
  .refine(([west, , east]) => west <= east, "West must not be greater than east.")
  .refine(([, south, , north]) => south <= north, "South must not be greater than north.");

export const windQuerySchema = z.object({ bbox: boxSchema });

/** Skips what it cannot read, so that a newer server's further provider breaks no older app. */
function knownItems<Item>(schema: z.ZodType<Item>) {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => schema.safeParse(item).data ?? []));
}

export const windReplySchema = knownItems(windStationSchema);

export const windHistoryQuerySchema = z.object({
  hours: z.coerce.number().positive().max(HISTORY_HOURS).default(HISTORY_HOURS),
});
export const windHistoryReplySchema = z.array(windReadingSchema);

const feedHealthSchema = z.object({
  feed: z.string(),
  provider: providerIdSchema,
  state: z.enum(["ok", "starting", "off", "failing", "frozen", "keyMissing", "keyExpired"]),
  lastSuccessAt: z.iso.datetime().nullable(),
  newestObservedAt: z.iso.datetime().nullable(),
  lastError: z.object({ at: z.iso.datetime(), message: z.string() }).nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;
export const feedHealthReplySchema = knownItems(feedHealthSchema);
