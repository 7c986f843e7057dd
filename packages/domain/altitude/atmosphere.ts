import {
  type GnssAltitude,
  type PressureAltitude,
  pressureAltitude,
  type QnhAltitude,
  qnhAltitude,
} from "./references";

export const STANDARD_HPA = 1013.25;
/** Wider than any sea-level pressure on record. */
export const QNH_LIMITS_HPA = { min: 860, max: 1090 } as const;

// The standard atmosphere: height = (setting^n - pressure^n) / c.
const N = 0.190263;
const C = 8.417286e-5;
const STANDARD_POWER = STANDARD_HPA ** N;

/** Null for a reading that no barometer in the open air gives, such as a sensor's 0. */
export function altitudeOfPressure(hpa: number): PressureAltitude | null {
  return hpa >= 200 && hpa <= 1100 ? pressureAltitude((STANDARD_POWER - hpa ** N) / C) : null;
}

export function pressureOfAltitude(baroAlt: PressureAltitude): number {
  return (STANDARD_POWER - C * baroAlt) ** (1 / N);
}

/** What an altimeter set to `qnhHpa` shows. */
export function altitudeOnQnh(baroAlt: PressureAltitude, qnhHpa: number): QnhAltitude | null {
  return qnhAltitude(baroAlt + (qnhHpa ** N - STANDARD_POWER) / C);
}

/** The setting that makes the altimeter show `heightM`, or null if no weather gives it. */
export function qnhForHeight(
  baroAlt: PressureAltitude,
  heightM: GnssAltitude | number,
): number | null {
  const hpa = (STANDARD_POWER + C * (heightM - baroAlt)) ** (1 / N);
  return hpa >= QNH_LIMITS_HPA.min && hpa <= QNH_LIMITS_HPA.max ? hpa : null;
}
