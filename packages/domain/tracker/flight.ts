import { believedFix, NO_SOURCES, stepSources } from "../altitude/sourceHealth";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import { addVelocity, NO_CIRCLE } from "./circleFit";
import { NOT_CIRCLING, stepCircling, turnBetween } from "./circling";
import type { EventLog, FlightDraft, FlightEvent, FlightState, Terrain } from "./flightState";
import { canReach, OPEN_GATE } from "./gate";
import { NO_MOTION, stepMotion } from "./motion";
import { stepPhase } from "./phase";
import { settledQnh } from "./qnh";
import { remember, type TrackPoint } from "./recent";
import { NO_RUNS, stepRuns } from "./runs";
import { BEFORE_TAKEOFF } from "./segments";
import { NO_TOTALS } from "./totals";
import { NO_SIGNS } from "./travelSigns";
import { NO_VARIO, stepVario } from "./vario";
import { blendWind, measureWind } from "./wind";

export function initialFlight(kind: RecordingKind): FlightState {
  return {
    kind,
    gate: OPEN_GATE,
    fix: null,
    point: null,
    recent: [],
    motion: NO_MOTION,
    runs: NO_RUNS,
    sources: NO_SOURCES,
    vario: NO_VARIO,
    barometer: null,
    qnh: null,
    phase: BEFORE_TAKEOFF,
    travelSigns: NO_SIGNS,
    circling: NOT_CIRCLING,
    circle: NO_CIRCLE,
    wind: null,
    tally: NO_TOTALS,
    totals: NO_TOTALS,
  };
}

/** Runs every part on a fix that passed the gate, and returns the fix as it is believed. */
export function advanceFlight(
  flight: FlightDraft,
  passed: Fix,
  events: EventLog<FlightEvent>,
  terrain: Terrain,
): Fix {
  const leaped = flight.fix !== null && !canReach(flight.fix, passed);
  if (leaped) {
    flight.point = null;
    flight.recent = [];
    flight.runs = NO_RUNS;
    if (passed.t <= Math.max(flight.sources.baro.t, flight.sources.gnss.t)) {
      flight.sources = NO_SOURCES;
    }
  }
  const fix = judgeAltitudes(flight, passed, events);
  const motion = stepMotion(flight.motion, flight.point, flight.recent, fix);
  const turnedDeg = turnBetween(flight.motion, motion);
  const { t, lat, lon, baroAlt, gnssAlt } = fix;
  const point = { t, lat, lon, baroAlt, gnssAlt, odometerM: motion.odometerM };
  flight.fix = fix;
  flight.point = point;
  flight.motion = motion;
  flight.recent = remember(flight.recent, point);
  flight.runs = stepRuns(flight.runs, motion.speedMs, point);
  flight.vario = stepVario(flight.vario, flight.sources.leading, flight.recent, point, leaped);
  if (flight.qnh === null && flight.phase.segments.length === 0) {
    flight.qnh = settledQnh(flight.recent, fix);
    if (flight.qnh) events.push({ type: "qnhSet", t, qnh: flight.qnh });
  }
  stepPhase(flight, point, events, terrain);
  followTurns(flight, point, turnedDeg, events);
  return fix;
}

function judgeAltitudes(flight: FlightDraft, fix: Fix, events: EventLog<FlightEvent>): Fix {
  const before = flight.sources;
  const sources = stepSources(before, fix, flight.phase.mode === "fly");
  if (sources.baro.status !== before.baro.status) {
    events.push({ type: "sourceChanged", t: fix.t, source: "baro", status: sources.baro.status });
  }
  if (sources.gnss.status !== before.gnss.status) {
    events.push({ type: "sourceChanged", t: fix.t, source: "gnss", status: sources.gnss.status });
  }
  flight.sources = sources;
  return believedFix(fix, sources);
}

function followTurns(
  flight: FlightDraft,
  point: TrackPoint,
  turnedDeg: number,
  events: EventLog<FlightEvent>,
) {
  const { eastMs, northMs, stepSec } = flight.motion;
  const circling = flight.phase.open
    ? stepCircling(flight.circling, turnedDeg, stepSec, point.t)
    : NOT_CIRCLING;
  if (circling.active !== flight.circling.active) {
    const t = flight.phase.open ? circling.sinceT : point.t;
    events.push({ type: circling.active ? "circlingStart" : "circlingEnd", t });
  }
  flight.circling = circling;
  if (!circling.active) {
    flight.circle = NO_CIRCLE;
    return;
  }
  const circle = addVelocity(flight.circle, eastMs, northMs, turnedDeg, stepSec);
  const complete = Math.abs(circle.turnedDeg) >= 360;
  flight.circle = complete ? NO_CIRCLE : circle;
  const measurement = complete ? measureWind(circle, point) : null;
  if (!measurement) return;
  flight.wind = blendWind(flight.wind, measurement);
  events.push({ type: "windMeasured", t: point.t, measurement });
}
