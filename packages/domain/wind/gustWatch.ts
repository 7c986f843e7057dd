import { distanceM, type LatLon } from "../geo/sphere";
import { MINUTE_MS } from "../time/durations";
import { isStale, peakKmh } from "./conditions";
import type { StationId, WindStation } from "./station";

export const GUST_WATCH_RADIUS_M = 15_000;
/** A station that stays over the limit speaks again only after this long, or this much worse. */
const REPEAT_AFTER_MS = 30 * MINUTE_MS;
const WORSE_BY_KMH = 10;

/** Each station's last warning. */
export type GustWarnings = Record<string, { at: number; peakKmh: number; observedAt: string }>;

type Watch = { from: LatLon; now: number; limitKmh: number; favourites: readonly StationId[] };

/** The stations to warn of now, strongest first, and the warnings to remember. */
export function checkGusts(warned: GustWarnings, stations: Iterable<WindStation>, watch: Watch) {
  const { from, now, limitKmh, favourites } = watch;
  const due = [...stations]
    .filter((station) => peakKmh(station) > limitKmh && !isStale(station, now))
    .filter(
      (station) =>
        favourites.includes(station.id) || distanceM(from, station) <= GUST_WATCH_RADIUS_M,
    )
    .filter((station) => {
      const last = warned[station.id];
      if (!last) return true;
      if (last.observedAt === station.observedAt) return false;
      return now - last.at >= REPEAT_AFTER_MS || peakKmh(station) >= last.peakKmh + WORSE_BY_KMH;
    })
    .sort((a, b) => peakKmh(b) - peakKmh(a));

  const next = { ...warned };
  for (const station of due) {
    next[station.id] = { at: now, peakKmh: peakKmh(station), observedAt: station.observedAt };
  }
  return { due, warned: next };
}
