import type { windReadings, windStations } from "@infra/drizzle/schema/wind";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { PROVIDERS } from "@packages/domain/wind/providers";
import { type ProviderId, stationIdSchema } from "@packages/domain/wind/station";

import type { Report } from "./feeds/feed";

export type Observation = {
  station: typeof windStations.$inferSelect;
  reading: typeof windReadings.$inferSelect;
};

const MAX_SPEED_KMH = 300;
const MAX_GUST_KMH = 410;
/** Mean and gust are rounded apart, so a gust may come out just under its mean. */
const GUST_ROUNDING_KMH = 1;
const CLOCK_SKEW_MS = 2 * MINUTE_MS;
const MAX_NAME_LENGTH = 80;

/** Half up. The nudge keeps a written 46.21865 from rounding down as the double just below it. */
function rounded(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale + 1e-6) / scale;
}

function within(value: number | null, min: number, max: number, decimals: number): number | null {
  return value !== null && value >= min && value <= max ? rounded(value, decimals) : null;
}

/** Null for a report with no possible mean, time or place; any other impossible value is null. */
export function toObservation(
  provider: ProviderId,
  report: Report,
  now: number,
): Observation | null {
  const id = stationIdSchema.safeParse(
    `${PROVIDERS[provider].country.toLowerCase()}-${report.code}`,
  );
  const speedKmh = within(report.speedKmh, 0, MAX_SPEED_KMH, 1);
  const lat = within(report.lat, -90, 90, 4);
  const lon = within(report.lon, -180, 180, 4);
  const isPast = report.observedAt > 0 && report.observedAt <= now + CLOCK_SKEW_MS;
  if (!id.success || speedKmh === null || !isPast) return null;
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;

  const dirDeg = within(report.dirDeg, 0, 360, 0);
  const name = report.name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{C}]+/gu, " ")
    .trim();
  return {
    station: {
      id: id.data,
      provider,
      name: name || report.code,
      lat,
      lon,
      heightM: within(report.heightM, -500, 9000, 0),
      tower: report.tower ?? false,
    },
    reading: {
      stationId: id.data,
      observedAt: new Date(report.observedAt),
      speedKmh,
      gustKmh: within(report.gustKmh, Math.max(0, speedKmh - GUST_ROUNDING_KMH), MAX_GUST_KMH, 1),
      dirDeg: dirDeg === null ? null : dirDeg % 360,
      intervalMin: report.intervalMin,
      gustWindowMin: report.gustWindowMin,
    },
  };
}
