import * as z from "zod";

import type { FlightId } from "../track/ids";
import type { RecordingKind } from "../track/recordingKind";
import type { Figures } from "./figures";

/** What the pilot writes about a flight. */
export const flightDetailsSchema = z.object({
  title: z.string().trim().max(120),
  glider: z.string().trim().max(80),
  notes: z.string().trim().max(10_000),
});

export type FlightDetails = z.infer<typeof flightDetailsSchema>;

export type LogbookEntry = FlightDetails & {
  id: FlightId;
  kind: RecordingKind;
  startedAt: number;
  /** The launch named in an imported file. */
  site: string;
  recording: boolean;
  practice: boolean;
  /** An imported file with a signature. */
  signed: boolean;
  /** Null until worked out. */
  figures: Figures | null;
  score: { distanceM: number; points: number } | null;
};
