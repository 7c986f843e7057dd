import * as z from "zod";

import { QNH_LIMITS_HPA } from "../altitude/atmosphere";
import type { PressureSample } from "../altitude/pressureSample";
import { courseInputSchema } from "../course/courseInput";
import type { Fix } from "../track/fix";

export const qnhInputSchema = z.object({
  kind: z.literal("qnh"),
  t: z.number(),
  hpa: z.number().min(QNH_LIMITS_HPA.min).max(QNH_LIMITS_HPA.max),
  origin: z.enum(["manual", "height", "gnss"]),
});
export type QnhInput = z.infer<typeof qnhInputSchema>;

const segmentMarkSchema = z.object({
  kind: z.literal("segmentMark"),
  t: z.number(),
  /** Names the segment. */
  takeoffT: z.number(),
  /** "auto" undoes the pilot's mark. */
  mark: z.enum(["flight", "groundTravel", "auto"]),
  /** Not the pilot's word but the recorder's, stored because terrain is not there in every run. */
  byTerrain: z.boolean().optional(),
});
export type SegmentMark = z.infer<typeof segmentMarkSchema>;

/** The pilot began the recording by hand, so its track starts no later than this. */
const startNowSchema = z.object({ kind: z.literal("startNow"), t: z.number() });

/** What the pilot tells the tracker. It is stored with the fixes. */
export const pilotInputSchema = z.union([
  qnhInputSchema,
  segmentMarkSchema,
  startNowSchema,
  courseInputSchema,
]);
export type PilotInput = z.infer<typeof pilotInputSchema>;

export type { PressureSample };
export type StoredSample = Fix | PilotInput;
export type Sample = StoredSample | PressureSample;
