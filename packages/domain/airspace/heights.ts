import type { Limit } from "./limit";

/** Where the pilot is, in each reference. What is not known is null. */
export type Heights = {
  readonly pressureAltM: number | null;
  /** By QNH, or else by GNSS. */
  readonly seaAltM: number | null;
  readonly groundM: number | null;
};

/** How far the weather commonly moves pressure altitude from true altitude. */
const STAND_IN_ERROR_M = 150;

/** The pilot's height over a limit: the best figure, and the least and most that it could be. */
export type HeightOver = { metres: number | null; least: number; most: number };

const UNKNOWN: HeightOver = { metres: null, least: -Infinity, most: Infinity };

const within = (metres: number, errorM: number): HeightOver => ({
  metres,
  least: metres - errorM,
  most: metres + errorM,
});

function over(limitM: number, own: number | null, standIn: number | null): HeightOver {
  if (own !== null) return within(own - limitM, 0);
  return standIn === null ? UNKNOWN : within(standIn - limitM, STAND_IN_ERROR_M);
}

export function heightOver({ reference, metres }: Limit, heights: Heights): HeightOver {
  const { pressureAltM, seaAltM, groundM } = heights;
  if (reference === "surface") return within(Infinity, 0);
  if (reference === "unlimited") return within(-Infinity, 0);
  if (reference === "standard") return over(metres, pressureAltM, seaAltM);
  if (reference === "sea") return over(metres, seaAltM, pressureAltM);
  if (groundM !== null) return over(groundM + metres, seaAltM, pressureAltM);
  // The ground may be anywhere between the sea and the pilot's feet.
  return { metres: null, least: -metres, most: over(metres, seaAltM, pressureAltM).most };
}

export function trueAltM({ seaAltM, pressureAltM }: Heights): number | null {
  return seaAltM ?? pressureAltM;
}

/** Above sea level, for drawing. Null for a ground limit over unknown ground. */
export function limitAltM(limit: Limit, heights: Heights): number | null {
  const { pressureAltM, seaAltM, groundM } = heights;
  if (limit.reference === "surface") return -Infinity;
  if (limit.reference === "unlimited") return Infinity;
  if (limit.reference === "ground") return groundM === null ? null : groundM + limit.metres;
  const shifted = limit.reference === "standard" && pressureAltM !== null && seaAltM !== null;
  return limit.metres + (shifted ? seaAltM - pressureAltM : 0);
}
