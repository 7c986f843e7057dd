import { fromUnit, type Unit } from "@packages/domain/units/units";
import { ageMs, isCalm, isStale, trendOf } from "@packages/domain/wind/conditions";
import type { WindReading, WindStation } from "@packages/domain/wind/station";
import { i18n } from "@packages/i18n/i18n";

import type { Format } from "./format";

const HOURLY_MIN = 60;

/** Stations report in km/h, whereas `format.speed` takes metres a second. */
export function windSpeed(format: Format, kmh: number | null, unit?: Unit) {
  return format.speed(kmh === null ? null : fromUnit(kmh, "kmh"), { unit });
}

function directionWording(format: Format, reading: WindReading): string | null {
  if (isCalm(reading)) return i18n.t("wind:calm");
  if (reading.dirDeg === null) return null;
  return i18n.t("wind:from", { point: format.compassPoint(reading.dirDeg) });
}

/** A station's reading in the pilot's words and units; null for what does not apply. */
export function stationWording(format: Format, station: WindStation, now: number, unit?: Unit) {
  const stale = isStale(station, now);
  const trend = stale ? null : trendOf(station);
  const mean = windSpeed(format, station.speed, unit);
  const gust = windSpeed(format, station.gust, unit);
  return {
    stale,
    mean,
    gust,
    figures: station.gust === null ? mean.value : `${mean.value}/${gust.value}`,
    gustLine: i18n.t("wind:gustOf", { value: gust.value }),
    direction: directionWording(format, station),
    age: format.age(ageMs(station, now)),
    height: station.height === null ? null : format.altitude(station.height).text,
    trend: trend && trend !== "steady" ? i18n.t(`wind:${trend}`) : null,
    hourly: station.intervalMin >= HOURLY_MIN ? i18n.t("wind:hourly") : null,
    tower: station.tower ? i18n.t("wind:tower") : null,
  };
}

/** Tenths only while they matter. */
export function stationDistance(format: Format, metres: number | null): string | null {
  return metres === null
    ? null
    : format.distance(metres, { decimals: metres < 10_000 ? 1 : 0 }).text;
}
