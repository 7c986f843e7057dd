import * as z from "zod";

import { taskIdSchema, taskSchema } from "../task/task";
import { DAY_MS, MINUTE_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import type { FlightEvent, FlightState } from "../tracker/flightState";
import { attemptSchema } from "./attempts";
import type { CourseEvent } from "./courseEvent";
import { type Polar, polarSchema } from "./finalGlide";
import { beginProgress, confirmBoard, isInGoal, type Progress, stepProgress } from "./progress";
import { answerSafety, type Safety, stepSafety } from "./safety";
import { answerPrompt, NEW_SESSION, type Session, stepSession } from "./session";

const t = z.number();

export const courseInputSchema = z.discriminatedUnion("kind", [
  /** `resumed` is what an earlier recording of the day achieved. */
  z.object({
    kind: z.literal("task"),
    t,
    task: taskSchema.nullable(),
    resumed: attemptSchema.optional(),
  }),
  z.object({ kind: z.literal("polar"), t, polar: polarSchema }),
  z.object({ kind: z.literal("reopen"), t, taskId: taskIdSchema, deadlineT: t }),
  z.object({ kind: z.literal("board"), t, index: z.int() }),
  /** The last fix of the recording before this one, and the phone's time zone. */
  z.object({ kind: z.literal("priorFix"), t, fixT: t, utcOffsetMin: z.number() }),
  /** A check-in, or "I am OK". */
  z.object({ kind: z.literal("checkIn"), t }),
  z.object({ kind: z.literal("promptAnswer"), t }),
]);
export type CourseInput = z.infer<typeof courseInputSchema>;

export type { CourseEvent };

export type CourseState = {
  readonly progress: Progress | null;
  readonly polar: Polar | null;
  /** When the local day of the prior fix ends. */
  readonly priorDayEndT: number | null;
  /** On a hike-and-fly day, from its first fix. */
  readonly safety: Safety | null;
  readonly session: Session | null;
};

/** Holds what the rest of the tracker has seen in this sample already. */
type Events = Pick<{ type: string }[], "some"> & { push(event: FlightEvent | CourseEvent): void };

export function initialCourse(kind: RecordingKind): CourseState {
  const session = kind === "session" ? NEW_SESSION : null;
  return { progress: null, polar: null, priorDayEndT: null, safety: null, session };
}

function isOver(progress: Progress | null): boolean {
  return progress !== null && (progress.late || isInGoal(progress));
}

function stepFix(course: CourseState, flight: FlightState, fix: Fix, events: Events): CourseState {
  if (events.some(({ type }) => type === "midAirStart") && fix.t >= (course.priorDayEndT ?? 0)) {
    events.push({ type: "midAirWarning", t: fix.t });
  }
  if (flight.kind === "flight" && !course.progress) return course;

  const progress = course.progress && stepProgress(course.progress, flight, fix, events);
  const watch = { onFoot: flight.phase.mode === "walk", watched: !isOver(progress) };
  return {
    progress,
    polar: course.polar,
    priorDayEndT: course.priorDayEndT,
    safety: flight.kind === "hikefly" ? stepSafety(course.safety, fix, watch, events) : null,
    session:
      course.session && flight.point && stepSession(course.session, flight, flight.point, events),
  };
}

export function stepCourse(
  course: CourseState,
  flight: FlightState,
  sample: Fix | CourseInput,
  events: Events,
): CourseState {
  const { progress, safety, session } = course;
  switch (sample.kind) {
    case "fix":
      return stepFix(course, flight, sample, events);
    case "task":
      return {
        ...course,
        progress: sample.task && beginProgress(sample.task, sample.t, sample.resumed),
      };
    case "polar":
      return { ...course, polar: sample.polar };
    case "reopen":
      if (progress?.task.id !== sample.taskId) return course;
      events.push({ type: "taskReopened", t: sample.t });
      return { ...course, progress: { ...progress, deadlineT: sample.deadlineT, late: false } };
    case "board":
      return {
        ...course,
        progress: progress && confirmBoard(progress, flight, sample.index, events),
      };
    case "priorFix": {
      const offsetMs = sample.utcOffsetMin * MINUTE_MS;
      const day = Math.floor((sample.fixT + offsetMs) / DAY_MS);
      return { ...course, priorDayEndT: (day + 1) * DAY_MS - offsetMs };
    }
    case "checkIn":
      return {
        ...course,
        safety: safety && flight.fix && answerSafety(safety, flight.fix, events),
      };
    case "promptAnswer":
      return { ...course, session: session && answerPrompt(session) };
  }
}

/** What a recording's summary takes from the course. A finished day ends at its last fix. */
export function courseOutcome(course: CourseState): { touches: number; finished: boolean } {
  return { touches: course.session?.touches ?? 0, finished: isOver(course.progress) };
}
