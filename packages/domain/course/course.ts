import { DAY_MS, MINUTE_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import type { FlightEvent, FlightState } from "../tracker/flightState";
import type { CourseEvent } from "./courseEvent";
import type { CourseInput, Polar } from "./courseInput";
import { beginProgress, confirmBoard, isInGoal, type Progress, stepProgress } from "./progress";
import { answerSafety, type Safety, stepSafety } from "./safety";
import { answerPrompt, NEW_SESSION, type Session, stepSession } from "./session";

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
