import { compassDeg } from "../geo/sphere";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { fromUnit, toUnit, type Unit } from "../units/units";
import { ageMs, isCalm, peakKmh } from "./conditions";
import type { WindReading, WindStation } from "./station";

export const ROSE_SECTORS = 16;
/** Longer than an hourly station's step, so only real silence breaks a chart's line. */
const GAP_MS = 70 * MINUTE_MS;

export function lastHours(history: WindReading[], hours: number, now: number): WindReading[] {
  return history.filter((reading) => ageMs(reading, now) <= hours * HOUR_MS);
}

/** Splits a history, oldest first, where the station fell silent. */
export function unbrokenRuns(history: WindReading[]): WindReading[][] {
  const runs: WindReading[][] = [];
  let previousAt = -Infinity;
  for (const reading of history) {
    const at = Date.parse(reading.observedAt);
    if (at - previousAt > GAP_MS) runs.push([]);
    runs[runs.length - 1]?.push(reading);
    previousAt = at;
  }
  return runs;
}

/** Which of the 16 points of the compass, from 0 for north. */
export function sectorOf(dirDeg: number): number {
  return Math.round((compassDeg(dirDeg) * ROSE_SECTORS) / 360) % ROSE_SECTORS;
}

export type Petal = { sector: number; share: number; strongest: WindReading };

/** How often the wind came from each sector. Calms count in the whole but have no petal. */
export function windRose(readings: WindReading[]): Petal[] {
  const petals = new Map<number, Petal>();
  for (const reading of readings) {
    if (reading.dirDeg === null || isCalm(reading)) continue;
    const sector = sectorOf(reading.dirDeg);
    const petal = petals.get(sector) ?? { sector, share: 0, strongest: reading };
    petal.share += 1 / readings.length;
    if (peakKmh(reading) > peakKmh(petal.strongest)) petal.strongest = reading;
    petals.set(sector, petal);
  }
  return [...petals.values()];
}

/** The two hours that a station's record carries. Only the newest has a direction. */
export function recentReadings({ recent, observedAt, dirDeg }: WindStation): WindReading[] {
  return recent.map(([minutes, speed, gust]) => ({
    speed,
    gust,
    dirDeg: minutes === 0 ? dirDeg : null,
    observedAt: new Date(Date.parse(observedAt) - minutes * MINUTE_MS).toISOString(),
  }));
}

/** Five round levels in the pilot's unit that hold every reading. */
export function speedAxis(readings: WindReading[], unit: Unit) {
  const unitsPerKmh = toUnit(fromUnit(1, "kmh"), unit);
  const peak = Math.max(1, ...readings.map(peakKmh)) * unitsPerKmh;
  const step = 5 * Math.ceil(peak / 20);
  return { levels: [0, 1, 2, 3, 4].map((level) => level * step), topKmh: (4 * step) / unitsPerKmh };
}
