import type { XcKind } from "./xcScore";

/** XContest's points for each kilometre. */
export const POINTS_PER_KM = { free: 1, flat: 1.2, fai: 1.4, closedFlat: 1.4, closedFai: 1.6 };

/** Shares of a triangle's perimeter. */
export const OPEN_GAP_SHARE = 0.2;
export const CLOSED_GAP_SHARE = 0.05;
export const FAI_SIDE_SHARE = 0.28;

/** The search ends once no route can beat the best one by more than this factor. */
export const TOLERANCE = 1.001;

/** Null where the gap is too wide for a triangle. */
export function triangleKind(perimeter: number, gap: number, fai: boolean): XcKind | null {
  if (gap <= CLOSED_GAP_SHARE * perimeter) return fai ? "closedFai" : "closedFlat";
  if (gap <= OPEN_GAP_SHARE * perimeter) return fai ? "fai" : "flat";
  return null;
}

export function triangleScore(perimeter: number, gap: number, fai: boolean): number {
  const kind = triangleKind(perimeter, gap, fai);
  return kind === null ? 0 : (perimeter - gap) * POINTS_PER_KM[kind];
}
