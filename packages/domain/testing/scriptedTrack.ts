import { gnssAltitude, pressureAltitude } from "../altitude/references";
import { compassDeg, destination, type LatLon } from "../geo/sphere";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import type { Sample } from "../tracker/samples";
import {
  initialTracker,
  stepTracker,
  type TrackerEnvironment,
  type TrackerEvent,
} from "../tracker/tracker";

export type Leg = {
  sec: number;
  kmh?: number;
  climbMs?: number;
  /** Kept from the leg before unless given. */
  headingDeg?: number;
  turnDegS?: number;
  /** No fixes arrive during this leg. */
  silent?: boolean;
};

type Script = {
  start?: LatLon;
  startT?: number;
  /** GNSS altitude at the start. Pressure altitude is 100 m less. */
  altM?: number;
  baro?: boolean;
  gnss?: boolean;
  /** Whether the receiver reports speed and heading. */
  reportsSpeed?: boolean;
  wind?: { fromDeg: number; speedMs: number };
};

export const SCRIPT_START_T = Date.UTC(2026, 6, 14, 10);

/** A fix at the start, then one for each second of each leg. */
export function scriptedTrack(legs: Leg[], script: Script = {}): Fix[] {
  const { baro = true, gnss = true, reportsSpeed = true, wind } = script;
  let place = script.start ?? { lat: 46.5, lon: 7.9 };
  let t = script.startT ?? SCRIPT_START_T;
  let altM = script.altM ?? 1500;
  let headingDeg = legs[0]?.headingDeg ?? 90;
  const fixAt = (speed: number, heading: number): Fix => ({
    kind: "fix",
    t,
    lat: place.lat,
    lon: place.lon,
    gnssAlt: gnssAltitude(gnss ? altM : null),
    baroAlt: pressureAltitude(baro ? altM - 100 : null),
    speed: reportsSpeed ? speed : null,
    heading: reportsSpeed ? heading : null,
    accuracyM: null,
    altAccuracyM: null,
  });
  const fixes = [fixAt((legs[0]?.kmh ?? 0) / 3.6, headingDeg)];
  for (const leg of legs) {
    headingDeg = leg.headingDeg ?? headingDeg;
    const airspeedMs = (leg.kmh ?? 0) / 3.6;
    const windMs = airspeedMs > 0 ? (wind?.speedMs ?? 0) : 0;
    const windRad = ((wind?.fromDeg ?? 0) * Math.PI) / 180;
    for (let second = 0; second < leg.sec; second++) {
      headingDeg += leg.turnDegS ?? 0;
      const headingRad = (headingDeg * Math.PI) / 180;
      const east = airspeedMs * Math.sin(headingRad) - windMs * Math.sin(windRad);
      const north = airspeedMs * Math.cos(headingRad) - windMs * Math.cos(windRad);
      const trackDeg = compassDeg((Math.atan2(east, north) * 180) / Math.PI);
      const speedMs = Math.hypot(east, north);
      if (speedMs > 0) place = destination(place, trackDeg, speedMs);
      t += 1000;
      altM += leg.climbMs ?? 0;
      if (!leg.silent) fixes.push(fixAt(speedMs, trackDeg));
    }
  }
  return fixes;
}

/** Feeds samples to a new tracker, as the recorder does. */
export function runTracker(
  samples: readonly Sample[],
  kind: RecordingKind = "flight",
  env?: TrackerEnvironment,
) {
  let state = initialTracker(kind);
  const events: TrackerEvent[] = [];
  const states = samples.map((sample) => {
    const step = stepTracker(state, sample, env);
    events.push(...step.events);
    state = step.state;
    return state;
  });
  return { state, states, events };
}
