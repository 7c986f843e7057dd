import * as z from "zod";

import { flightIdSchema } from "./ids";
import { RECORDING_KINDS } from "./recordingKind";

export const flightSchema = z.object({
  id: flightIdSchema,
  kind: z.enum(RECORDING_KINDS),
  origin: z.enum(["recorded", "practice", "imported"]),
  /** An armed recording stores its fixes but is no Flight until takeoff. */
  state: z.enum(["armed", "recording", "ended", "uploaded"]),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  taskId: z.string().nullable(),
  /** Empty until the pilot gives one. */
  title: z.string(),
});

export type Flight = z.infer<typeof flightSchema>;
