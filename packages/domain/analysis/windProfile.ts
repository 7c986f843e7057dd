import { altitudeOn } from "../altitude/sourceHealth";
import type { AltitudeSource } from "../altitude/sourceRules";
import { compassDeg, RADIANS_PER_DEGREE } from "../geo/sphere";
import type { WindMeasurement } from "../tracker/wind";

export type MeanWind = { readonly speedMs: number; readonly fromDeg: number };
export type WindLayer = MeanWind & { readonly heightM: number; readonly circles: number };

const LAYERS = 8;
const THICKNESS_STEP_M = 100;

/** The circles' winds, averaged as vectors by their quality. */
export function meanWind(circles: readonly WindMeasurement[]): MeanWind | null {
  let east = 0;
  let north = 0;
  let weight = 0;
  for (const { eastMs, northMs, quality } of circles) {
    east += eastMs * quality;
    north += northMs * quality;
    weight += quality;
  }
  if (weight === 0) return null;
  return {
    speedMs: Math.hypot(east, north) / weight,
    fromDeg: compassDeg(Math.atan2(-east, -north) / RADIANS_PER_DEGREE),
  };
}

/** The wind in about eight layers of equal thickness, highest first. */
export function windProfile(
  circles: readonly WindMeasurement[],
  source: AltitudeSource | null,
): WindLayer[] {
  const placed = circles.flatMap((circle) => {
    const heightM = source && altitudeOn(circle.point, source);
    return heightM === null ? [] : { circle, heightM };
  });
  placed.sort((a, b) => b.heightM - a.heightM);
  const rangeM = (placed[0]?.heightM ?? 0) - (placed[placed.length - 1]?.heightM ?? 0);
  const thicknessM = Math.max(1, Math.ceil(rangeM / LAYERS / THICKNESS_STEP_M)) * THICKNESS_STEP_M;

  const layers = new Map<number, WindMeasurement[]>();
  for (const { circle, heightM } of placed) {
    const middleM = Math.round(heightM / thicknessM) * thicknessM;
    const layer = layers.get(middleM) ?? [];
    layer.push(circle);
    layers.set(middleM, layer);
  }
  return [...layers].flatMap(([heightM, layer]) => {
    const wind = meanWind(layer);
    return wind ? { ...wind, heightM, circles: layer.length } : [];
  });
}
