import { type CourseEvent, type CourseState, initialCourse, stepCourse } from "../course/course";
import {
  type HazardEnvironment,
  type HazardEvent,
  type HazardState,
  initialHazards,
  stepHazards,
} from "../hazards/hazards";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import { stepBarometer } from "./barometer";
import { advanceFlight, initialFlight } from "./flight";
import type { FlightEvent, FlightState } from "./flightState";
import { stepGate } from "./gate";
import { judgeStop } from "./groundTravel";
import type { Sample } from "./samples";
import { markSegment, recordingTotals } from "./segments";

export type TrackerState = FlightState & {
  readonly course: CourseState;
  readonly hazards: HazardState;
};
export type TrackerEvent = FlightEvent | CourseEvent | HazardEvent;
export type TrackerEnvironment = HazardEnvironment;

type Draft = { -readonly [Part in keyof TrackerState]: TrackerState[Part] };

const NO_ENVIRONMENT: TrackerEnvironment = {};

export function initialTracker(kind: RecordingKind): TrackerState {
  return draftOf({ ...initialFlight(kind), course: initialCourse(kind), hazards: initialHazards });
}

/** The one tracker: recording, recovery, replay, statistics and scoring all run this. */
export function stepTracker(
  state: TrackerState,
  sample: Sample,
  env: TrackerEnvironment = NO_ENVIRONMENT,
): { state: TrackerState; events: TrackerEvent[] } {
  const events: TrackerEvent[] = [];
  const next = draftOf(state);
  switch (sample.kind) {
    case "fix":
      next.gate = stepGate(state.gate, sample);
      if (next.gate === state.gate) return { state, events };
      if (next.gate.last !== sample) break;
      if (next.gate.released.length === 0) advance(next, sample, events, env);
      else events.push(...advanceEach(next, [...next.gate.released, sample], env));
      break;
    case "pressure":
      next.barometer = stepBarometer(state.barometer, sample, state.vario.climbMs);
      break;
    case "qnh":
      next.qnh = { hpa: sample.hpa, origin: sample.origin };
      events.push({ type: "qnhSet", t: sample.t, qnh: next.qnh });
      break;
    case "segmentMark":
      next.phase = markSegment(state.phase, sample);
      next.totals = recordingTotals(next.phase, state.tally);
      break;
    case "startNow":
      break;
    default:
      next.course = stepCourse(state.course, state, sample, events);
  }
  return { state: next, events };
}

/** The state of a recording that has ended, perhaps at the pilot's door with the engine running. */
export function concludeTracker(state: TrackerState): TrackerState {
  const next = draftOf(state);
  judgeStop(next, []);
  next.totals = recordingTotals(next.phase, next.tally);
  return next;
}

function advance(next: Draft, passed: Fix, events: TrackerEvent[], env: TrackerEnvironment): void {
  const fix = advanceFlight(next, passed, events, env);
  next.course = stepCourse(next.course, next, fix, events);
  next.hazards = stepHazards(next.hazards, next, events, env);
}

/** The course and the hazards see only the events of the fix at hand. */
function advanceEach(next: Draft, fixes: Fix[], env: TrackerEnvironment): TrackerEvent[] {
  return fixes.flatMap((fix) => {
    const events: TrackerEvent[] = [];
    advance(next, fix, events, env);
    return events;
  });
}

/** Spelled out, so that every state has one shape and is cheap to copy. */
function draftOf(state: TrackerState): Draft {
  return {
    kind: state.kind,
    gate: state.gate,
    fix: state.fix,
    point: state.point,
    recent: state.recent,
    motion: state.motion,
    runs: state.runs,
    sources: state.sources,
    vario: state.vario,
    barometer: state.barometer,
    qnh: state.qnh,
    phase: state.phase,
    travelSigns: state.travelSigns,
    circling: state.circling,
    circle: state.circle,
    wind: state.wind,
    tally: state.tally,
    totals: state.totals,
    course: state.course,
    hazards: state.hazards,
  };
}
