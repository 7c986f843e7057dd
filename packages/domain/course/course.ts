import { z } from "zod";

import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import type { EventLog, FlightState, Terrain } from "../tracker/flightState";

export const courseInputSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("promptAnswer"), t: z.number() }),
]);
export type CourseInput = z.infer<typeof courseInputSchema>;

export type CourseState = { readonly touches: number };
export type CourseEvent = { type: "touch"; t: number };

export function initialCourse(_kind: RecordingKind): CourseState {
  return { touches: 0 };
}

export function stepCourse(
  course: CourseState,
  _flight: FlightState,
  _sample: Fix | CourseInput,
  _events: EventLog<CourseEvent>,
  _env: Terrain,
): CourseState {
  return course;
}

/** What a recording's summary takes from the course. A finished day ends at its last fix. */
export function courseOutcome(course: CourseState): { touches: number; finished: boolean } {
  return { touches: course.touches, finished: false };
}
