import { gnssAltitude, pressureAltitude } from "../altitude/references";
import { compassDeg, destination, type LatLon, RADIANS_PER_DEGREE, turnDeg } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { seededRandom } from "./seededRandom";

type PracticeOptions = {
  /** The launch. */
  readonly start?: LatLon;
  readonly startT: number;
  readonly seed?: number;
  /** Roughly, from the first fix to the last. */
  readonly durationSec?: number;
};

/** What the pilot tries to do for a while. */
type Manoeuvre = {
  readonly seconds: number;
  readonly airspeedMs: number;
  readonly climbMs: number;
  /** Circling, or else steering for `headingDeg`. */
  readonly turnDegS?: number;
  readonly headingDeg?: number;
  readonly onGround?: boolean;
};

export const PRACTICE_LAUNCH = { lat: 46.6975, lon: 7.8235 };
const LAUNCH_ALT_M = 1350;
const WIND = { fromDeg: 250, speedMs: 3 };
/** The day's pressure is high, so the pressure altitude reads low. */
const PRESSURE_OFFSET_M = -85;
const TRIM_MS = 10.5;
const CYCLE_SEC = 230;
const AROUND_THE_CYCLES_SEC = 260;

/** A made-up pilot who stands, launches, thermals in wind, glides and lands: a fix a second. */
export function practiceFlight(options: PracticeOptions): Fix[] {
  const { start = PRACTICE_LAUNCH, startT, seed = 1, durationSec = 720 } = options;
  const random = seededRandom(seed);
  const noise = (size: number) => (random() + random() - 1) * size;
  const fixes: Fix[] = [];
  let place = start;
  let altM = LAUNCH_ALT_M;
  let headingDeg = WIND.fromDeg;
  let [airspeedMs, climbMs, gustMs, gnssErrorM, windShare] = [0, 0, 0, 0, 0];

  for (const manoeuvre of planFlight(durationSec, random)) {
    for (let second = 0; second < manoeuvre.seconds; second++) {
      const steering = turnDeg(headingDeg, manoeuvre.headingDeg ?? headingDeg) / 4;
      headingDeg += manoeuvre.turnDegS ?? Math.max(-12, Math.min(12, steering));
      airspeedMs += (manoeuvre.airspeedMs - airspeedMs) / 2;
      windShare += ((manoeuvre.onGround ? 0 : 1) - windShare) / 2;
      gustMs = manoeuvre.onGround ? 0 : 0.85 * gustMs + noise(0.45);
      climbMs += (manoeuvre.climbMs + gustMs - climbMs) / 2.5;
      gnssErrorM = 0.95 * gnssErrorM + noise(0.4);
      const [heading, windFrom] = [
        headingDeg * RADIANS_PER_DEGREE,
        WIND.fromDeg * RADIANS_PER_DEGREE,
      ];
      const eastMs = airspeedMs * Math.sin(heading) - windShare * WIND.speedMs * Math.sin(windFrom);
      const northMs =
        airspeedMs * Math.cos(heading) - windShare * WIND.speedMs * Math.cos(windFrom);
      const speed = Math.hypot(eastMs, northMs);
      const trackDeg = compassDeg(Math.atan2(eastMs, northMs) / RADIANS_PER_DEGREE);
      place = destination(place, trackDeg, speed);
      altM += climbMs;
      fixes.push({
        kind: "fix",
        t: startT + fixes.length * SECOND_MS,
        lat: place.lat,
        lon: place.lon,
        gnssAlt: gnssAltitude(altM + gnssErrorM),
        baroAlt: pressureAltitude(altM + PRESSURE_OFFSET_M + noise(0.2)),
        speed,
        heading: speed > 0.5 ? trackDeg : null,
        accuracyM: 4,
        altAccuracyM: 6,
      });
    }
  }
  return fixes;
}

function planFlight(durationSec: number, random: () => number): Manoeuvre[] {
  const glide = (seconds: number, headingDeg: number, climbMs: number): Manoeuvre => ({
    seconds,
    airspeedMs: TRIM_MS,
    climbMs,
    headingDeg,
  });
  const stand = (seconds: number) => ({ seconds, airspeedMs: 0, climbMs: 0, onGround: true });
  const cycles = Math.max(1, Math.round((durationSec - AROUND_THE_CYCLES_SEC) / CYCLE_SEC));
  const plan: Manoeuvre[] = [
    stand(20),
    { seconds: 4, airspeedMs: 4, climbMs: -0.3, onGround: true },
    glide(46, WIND.fromDeg, -1.1),
  ];
  let courseDeg = WIND.fromDeg;
  for (let cycle = 0; cycle < cycles; cycle++) {
    const turnDegS = (random() < 0.5 ? -1 : 1) * (15 + 3 * random());
    // The first climbs gain height; later ones win back what the glide loses.
    const climbMs = (cycle < 2 ? 2 : 1.15) + 0.5 * (random() - 0.5);
    courseDeg += (100 + 30 * random()) / Math.ceil(cycles / 3);
    plan.push({ seconds: 120, airspeedMs: 9.5, climbMs, turnDegS }, glide(110, courseDeg, -1.25));
  }
  return [...plan, glide(90, courseDeg + 70, -2.6), glide(50, WIND.fromDeg, -1.4), stand(50)];
}
