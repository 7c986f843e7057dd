import { compassDeg } from "../geo/sphere";
import { MINUTE_MS } from "../time/durations";
import type { WindReading, WindStation } from "./station";

const STALE_AFTER_MS = 30 * MINUTE_MS;
const CALM_BELOW_KMH = 1;
/** An ordinary gust is one and a half times the mean; a rougher one raises the strength. */
const USUAL_GUST_FACTOR = 1.5;

const TREND_NOW_MIN = 20;
const TREND_BEFORE_MIN = 70;
const TREND_MIN_CHANGE_KMH = 4;
const TREND_MIN_CHANGE_SHARE = 0.2;

/** Each band's upper end, on a paraglider's scale. */
export const STRENGTHS = [
  { name: "light", belowKmh: 10 },
  { name: "moderate", belowKmh: 20 },
  { name: "fresh", belowKmh: 30 },
  { name: "strong", belowKmh: 45 },
  { name: "severe", belowKmh: Infinity },
] as const;
export type Strength = (typeof STRENGTHS)[number]["name"];

export function ageMs({ observedAt }: WindReading, now: number): number {
  return Math.max(0, now - Date.parse(observedAt));
}

export function isStale(reading: WindReading, now: number): boolean {
  return ageMs(reading, now) > STALE_AFTER_MS;
}

/** In a calm the vane's direction means nothing. */
export function isCalm({ speed }: WindReading): boolean {
  return speed < CALM_BELOW_KMH;
}

/** Where an arrow that flies with the wind points; null when there is no direction to show. */
export function towardDeg(reading: WindReading): number | null {
  return reading.dirDeg === null || isCalm(reading) ? null : compassDeg(reading.dirDeg + 180);
}

export function peakKmh({ speed, gust }: WindReading): number {
  return Math.max(speed, gust ?? 0);
}

export function strengthOf({ speed, gust }: WindReading): Strength {
  const feltKmh = Math.max(speed, (gust ?? 0) / USUAL_GUST_FACTOR);
  return STRENGTHS.find(({ belowKmh }) => feltKmh < belowKmh)?.name ?? "severe";
}

function meanKmh(recent: WindStation["recent"], fromMin: number, belowMin: number): number | null {
  const span = recent.filter(([minutes]) => minutes >= fromMin && minutes < belowMin);
  return span.length === 0 ? null : span.reduce((sum, [, speed]) => sum + speed, 0) / span.length;
}

/** The last 20 minutes against the rest of the hour; null without readings to compare. */
export function trendOf({ recent }: WindStation): "rising" | "falling" | "steady" | null {
  const latest = meanKmh(recent, 0, TREND_NOW_MIN);
  const earlier = meanKmh(recent, TREND_NOW_MIN, TREND_BEFORE_MIN);
  if (latest === null || earlier === null) return null;
  const threshold = Math.max(TREND_MIN_CHANGE_KMH, earlier * TREND_MIN_CHANGE_SHARE);
  if (Math.abs(latest - earlier) < threshold) return "steady";
  return latest > earlier ? "rising" : "falling";
}
