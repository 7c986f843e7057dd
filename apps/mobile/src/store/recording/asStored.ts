import { gnssAltitude, pressureAltitude } from "@packages/domain/altitude/references";
import type { Fix } from "@packages/domain/track/fix";

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

function tidy(value: number | null): number | null {
  return value === null ? null : rounded(value, 2);
}

/** Cut to centimetres, so that storage gives back exactly what the tracker saw. */
export function asStored(fix: Fix): Fix {
  return {
    kind: "fix",
    t: Math.round(fix.t),
    lat: rounded(fix.lat, 7),
    lon: rounded(fix.lon, 7),
    gnssAlt: gnssAltitude(tidy(fix.gnssAlt)),
    baroAlt: pressureAltitude(tidy(fix.baroAlt)),
    speed: tidy(fix.speed),
    heading: tidy(fix.heading),
    accuracyM: tidy(fix.accuracyM),
    altAccuracyM: tidy(fix.altAccuracyM),
  };
}
