import { listOf } from "@packages/domain/errors/listOf";
import { VISIBILITIES } from "@packages/domain/live/visibility";
import { flightIdSchema } from "@packages/domain/track/ids";
import * as z from "zod";

/** Over two days at a fix a second. */
export const MAX_SEQ = 200_000;
export const MAX_POINTS_IN_CALL = 5000;
export const MAX_POINTS_BYTES = 2_000_000;
export const MAX_POINTS_IN_REPLY = 50_000;
export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_CLIP_BYTES = 30_000_000;
export const MAX_CLIP_SEC = 10;

const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((time) => time >= "1970" && time < "2200", "must be between 1970 and 2200");

export const liveOpeningSchema = z.object({
  visibility: z.enum(VISIBILITIES),
  /** Orders a pilot's flights when one is opened late. */
  startedAt: instantSchema.optional(),
});

export const livePositionSchema = z.object({
  t: instantSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  alt: z.number().min(-100_000).max(100_000).nullable().default(null),
});

export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f-]{36}\.[a-z0-9]{3,4}$/, "must be what the media upload returned");

const sentPointSchema = livePositionSchema.extend({
  // Not parsed as an id: it must equal the one in the path, which is.
  flightId: z.string(),
  seq: z.int().min(1).max(MAX_SEQ),
  mediaUrl: mediaUrlSchema.nullable().default(null),
});

export const pointBatchSchema = z.object({
  points: listOf(sentPointSchema, MAX_POINTS_IN_CALL),
});

export const receiptSchema = z.object({
  accepted: z.array(z.int()),
  duplicates: z.array(z.int()),
});

export const followQuerySchema = z.object({
  after: z.coerce.number().int().min(0).max(MAX_SEQ).default(0),
  /** The flight that `after` counts in. A personal link moves on to the next flight. */
  flight: flightIdSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_POINTS_IN_REPLY).default(MAX_POINTS_IN_REPLY),
});

/** Not held to the years of a sent time, which its offset can carry it out of. */
const storedTime = { t: z.iso.datetime() };

export const liveViewSchema = z.object({
  pilot: z.string(),
  /** Null for a personal link before its first flight. */
  flightId: flightIdSchema.nullable(),
  ended: z.boolean(),
  more: z.boolean(),
  points: z.array(
    sentPointSchema.extend({ ...storedTime, mediaUrl: z.string().startsWith("/live/").nullable() }),
  ),
});

export const publicListQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(100_000).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const publicFlightSchema = z.object({
  token: z.string(),
  pilot: z.string(),
  startedAt: z.string(),
  ended: z.boolean(),
  last: livePositionSchema.extend(storedTime),
});

export type LiveOpening = z.infer<typeof liveOpeningSchema>;
export type LivePoint = z.infer<typeof sentPointSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type FollowQuery = z.infer<typeof followQuerySchema>;
export type LiveView = z.infer<typeof liveViewSchema>;
export type PublicListQuery = z.infer<typeof publicListQuerySchema>;
export type PublicFlight = z.infer<typeof publicFlightSchema>;
