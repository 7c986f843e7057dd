import { HOUR_MS, SECOND_MS } from "../time/durations";
import type { EventLog, FlightDraft, FlightEvent, Terrain } from "./flightState";
import { aboveGroundM, judgeProgress, judgeStart, judgeStop } from "./groundTravel";
import { climbBetween, speedBetween, type TrackPoint } from "./recent";
import { landingPoint, takeoffPoint } from "./runs";
import {
  changeSegment,
  isGroundTravel,
  MOST_SEGMENTS,
  recordingTotals,
  type Segment,
  withSegments,
} from "./segments";
import { NO_TOTALS, tallyTo } from "./totals";

const AUTO_END_MS = 2 * HOUR_MS;
const FROM_THE_START_MS = 2 * SECOND_MS;
const MID_AIR = { climbMs: 0.4, aboveGroundM: 100 };

/** Takeoff, landing, the verdict on ground travel, the totals and the automatic end. */
export function stepPhase(
  flight: FlightDraft,
  point: TrackPoint,
  events: EventLog<FlightEvent>,
  terrain: Terrain,
): void {
  if (flight.phase.firstFixT === null) flight.phase = { ...flight.phase, firstFixT: point.t };
  const { open } = flight.phase;
  if (open) {
    const landing = flight.phase.segments.length < MOST_SEGMENTS ? landingPoint(flight) : null;
    if (landing) land(flight, open, landing, events);
    else {
      const speedMs = creditedSpeed(flight, point);
      flight.tally = tallyTo(flight.tally, open.launch, point, flight.vario.climbMs, speedMs);
      if (open.shown !== "flight") judgeProgress(flight, open, point, events, terrain);
    }
  } else {
    const launch = takeoffPoint(flight);
    if (launch) takeOff(flight, launch, point, events, terrain);
  }
  flight.totals = recordingTotals(flight.phase, flight.tally);

  const { landing, autoEnded } = flight.phase;
  if (flight.kind === "flight" && landing && !autoEnded && point.t - landing.t >= AUTO_END_MS) {
    flight.phase = { ...flight.phase, autoEnded: true };
    events.push({ type: "autoEnd", t: point.t });
  }
}

/** A position that catches up after freezing must not set a speed record. */
function creditedSpeed({ motion, recent }: FlightDraft, point: TrackPoint): number | null {
  const { speedMs, speedIsDerived } = motion;
  if (speedMs === null || !speedIsDerived) return speedMs;
  return speedMs <= 2 * speedBetween(recent[0] ?? point, point) ? speedMs : null;
}

function takeOff(
  flight: FlightDraft,
  launch: TrackPoint,
  point: TrackPoint,
  events: EventLog<FlightEvent>,
  terrain: Terrain,
): void {
  const { phase } = flight;
  const previous = phase.segments.at(-1);
  const segment: Segment = {
    launch,
    landing: null,
    // The pilot armed the recording to fly, so only later segments need proof.
    shown: previous ? "nothing" : "flight",
    mark: "auto",
    totals: NO_TOTALS,
  };
  flight.tally = [...flight.recent, point]
    .filter(({ t }) => t >= launch.t)
    .reduce((tally, each) => tallyTo(tally, launch, each, null, null), NO_TOTALS);
  flight.phase = { ...withSegments(phase, [...phase.segments, segment]), autoEnded: false };
  events.push({ type: "takeoff", t: launch.t, point: launch });
  if (previous) judgeStart(flight, previous, events);

  if (Math.abs(launch.t - (phase.firstFixT ?? 0)) > FROM_THE_START_MS) return;
  const heightM = aboveGroundM(launch, terrain);
  const climbMs = climbBetween(launch, point, flight.sources.leading) ?? 0;
  if (heightM === null ? Math.abs(climbMs) >= MID_AIR.climbMs : heightM >= MID_AIR.aboveGroundM) {
    flight.phase = { ...flight.phase, startedInAir: true };
    events.push({ type: "midAirStart", t: launch.t });
  }
}

function land(
  flight: FlightDraft,
  open: Segment,
  landing: TrackPoint,
  events: EventLog<FlightEvent>,
): void {
  judgeStop(flight, events);
  const totals = tallyTo(flight.tally, open.launch, landing, null, null);
  flight.phase = changeSegment(flight.phase, open, { landing, totals });
  flight.tally = NO_TOTALS;
  events.push({
    type: "landing",
    t: landing.t,
    point: landing,
    groundTravel: isGroundTravel(flight.phase.segments.at(-1) ?? open),
  });
}
