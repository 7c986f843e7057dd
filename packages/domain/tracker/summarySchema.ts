import * as z from "zod";

import { SOURCE_STATUSES } from "../altitude/sourceRules";

const altitudeRangeSchema = z
  .object({
    min: z.number(),
    max: z.number(),
    /** The greatest rise from a low point to a later high point. */
    gain: z.number(),
  })
  .nullable();

export const summarySchema = z.object({
  version: z.literal(1),
  fixCount: z.number(),
  /** Null when there is no fix. */
  span: z
    .object({
      firstFixT: z.number(),
      lastFixT: z.number(),
      startT: z.number(),
      endT: z.number(),
      exportEndT: z.number(),
    })
    .nullable(),
  segments: z.array(
    z.object({
      takeoffT: z.number(),
      landingT: z.number(),
      /** False if it was still open and so was closed at the last fix. */
      landed: z.boolean(),
      groundTravel: z.boolean(),
      distanceM: z.number(),
    }),
  ),
  sources: z.object({ baro: z.enum(SOURCE_STATUSES), gnss: z.enum(SOURCE_STATUSES) }),
  /** Over all kept fixes; null for a source that is not "ok". */
  baroAlt: altitudeRangeSchema,
  gnssAlt: altitudeRangeSchema,
  maxClimbMs: z.number().nullable(),
  maxSinkMs: z.number().nullable(),
  maxSpeedMs: z.number().nullable(),
  stats: z.object({
    /** Metres, on `maxAltSource`. */
    maxAlt: z.number().nullable(),
    maxAltSource: z.enum(["baro", "gnss"]).nullable(),
    /** Kilometres flown along the track. */
    distance: z.number(),
    /** Seconds. */
    airtime: z.number(),
    touches: z.number(),
  }),
});

export type Summary = z.infer<typeof summarySchema>;
export type AltitudeRange = NonNullable<Summary["baroAlt"]>;
