import * as z from "zod";

import type { PressureSample } from "../altitude/pressureSample";
import { courseInputSchema } from "../course/course";
import type { Fix } from "../track/fix";
import { qnhInputSchema } from "./qnh";
import { segmentMarkSchema } from "./segments";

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
