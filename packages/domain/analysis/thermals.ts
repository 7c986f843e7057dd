import { compassDeg, type LatLon, offsetM, RADIANS_PER_DEGREE } from "../geo/sphere";
import { itemsWithin, type TimeSpan } from "../replay/timeline";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { LoggedRecording } from "./eventLog";
import { flightSpans, heightChange, heightSource } from "./flights";

export type Thermal = TimeSpan & {
  readonly position: LatLon;
  /** Null in a recording without heights. */
  readonly gainM: number | null;
  readonly climbMs: number | null;
  readonly turn: "left" | "right" | "both";
  readonly drift: { readonly speedMs: number; readonly towardDeg: number };
};

/** Straightening for less than this is centring, within one thermal. */
const CENTRING_MS = 20 * SECOND_MS;
const SHORTEST_THERMAL_MS = 45 * SECOND_MS;
/** One direction names the thermal once it has this share of all turning. */
const ONE_WAY_SHARE = 0.7;

/** The tracker's spells of circling within each flight. */
export function circlingSpans(recording: LoggedRecording): TimeSpan[] {
  const spells: { start: number; end: number }[] = [];
  for (const { type, t } of recording.events) {
    const last = spells[spells.length - 1];
    if (type === "circlingEnd" && last) last.end = t;
    if (type !== "circlingStart") continue;
    if (last && t - last.end < CENTRING_MS) last.end = Number.POSITIVE_INFINITY;
    else spells.push({ start: t, end: Number.POSITIVE_INFINITY });
  }
  return flightSpans(recording).flatMap((flight) =>
    spells
      .filter(({ start, end }) => start < flight.end && end > flight.start)
      .map(({ start, end }) => ({
        start: Math.max(start, flight.start),
        end: Math.min(end, flight.end),
      })),
  );
}

type Offset = { seconds: number; east: number; north: number };

function turnOf(path: readonly Offset[]): Thermal["turn"] {
  let right = 0;
  let all = 0;
  for (let index = 2; index < path.length; index++) {
    const from = path[index - 2];
    const via = path[index - 1];
    const to = path[index];
    if (!from || !via || !to) continue;
    const bend =
      (via.north - from.north) * (to.east - via.east) -
      (via.east - from.east) * (to.north - via.north);
    right += Math.max(bend, 0);
    all += Math.abs(bend);
  }
  if (right > all * ONE_WAY_SHARE) return "right";
  return all - right > all * ONE_WAY_SHARE ? "left" : "both";
}

/** The slope of position over time. The ends count least, so part of a circle adds no drift. */
function driftOf(path: readonly Offset[]): Thermal["drift"] {
  const duration = path[path.length - 1]?.seconds ?? 0;
  let east = 0;
  let north = 0;
  let seconds = 0;
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const to = path[index];
    if (!from || !to) continue;
    const weight = Math.sin((Math.PI * (from.seconds + to.seconds)) / (2 * duration)) ** 2;
    east += weight * (to.east - from.east);
    north += weight * (to.north - from.north);
    seconds += weight * (to.seconds - from.seconds);
  }
  return {
    speedMs: Math.hypot(east, north) / seconds,
    towardDeg: compassDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}

function pathOf(fixes: readonly Fix[], origin: Fix): Offset[] {
  return fixes.map((fix) => {
    const { east, north } = offsetM(origin, fix);
    return { seconds: (fix.t - origin.t) / SECOND_MS, east, north };
  });
}

/** Each spell of circling that lasts 45 s and gains height. */
export function thermalsOf(recording: LoggedRecording): Thermal[] {
  const source = heightSource(recording);
  return circlingSpans(recording).flatMap((span) => {
    if (span.end - span.start < SHORTEST_THERMAL_MS) return [];
    const fixes = itemsWithin(recording.fixes, span);
    const [first] = fixes;
    const middle = fixes[fixes.length >> 1];
    const gain = heightChange(fixes, source);
    if (!first || !middle || first === middle || (gain && gain.metres <= 0)) return [];
    const path = pathOf(fixes, first);
    return {
      ...span,
      position: { lat: middle.lat, lon: middle.lon },
      gainM: gain?.metres ?? null,
      climbMs: gain && (gain.metres * SECOND_MS) / gain.ms,
      turn: turnOf(path),
      drift: driftOf(path),
    };
  });
}
