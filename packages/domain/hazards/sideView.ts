import type { Airspace } from "../airspace/airspace";
import type { Pilot } from "../airspace/encounter";
import { limitAltM } from "../airspace/heights";
import { sight } from "../airspace/outline";
import { isActive, sectionOf, type Zone } from "../airspace/zone";
import { destination, type LatLon } from "../geo/sphere";
import { boxAround } from "../map/boxIndex";

export const SIDE_VIEW_M = 8000;
const STEPS = 80;
export const SIDE_VIEW_STEP_M = SIDE_VIEW_M / STEPS;

/** A zone where the line ahead cuts it. Limits are above sea level, and may be infinite. */
export type ZoneSlice = {
  zone: Zone;
  active: boolean;
  edge: { aheadM: number; floorM: number; ceilingM: number }[];
};

export function pointsAhead(from: LatLon, trackDeg: number): LatLon[] {
  return Array.from({ length: STEPS + 1 }, (_, step) =>
    destination(from, trackDeg, step * SIDE_VIEW_STEP_M),
  );
}

/** `ground` holds the heights under `pointsAhead`. Over a void, a ground limit is left open. */
export function slicesAhead(
  airspace: Airspace,
  pilot: Pilot,
  ground: readonly (number | null)[],
): ZoneSlice[] {
  return airspace.within(boxAround(pilot, SIDE_VIEW_M)).flatMap(({ zone, outline }) => {
    if (sectionOf(zone) === "information") return [];
    const { inside, crossingsM } = sight(outline, pilot, pilot.trackDeg ?? 0, SIDE_VIEW_M);
    const cuts = inside ? [0, ...crossingsM] : crossingsM;
    const at = (aheadM: number) => {
      const heights = { ...pilot, groundM: ground[Math.round(aheadM / SIDE_VIEW_STEP_M)] ?? null };
      const floorM = limitAltM(zone.floor, heights) ?? -Infinity;
      return { aheadM, floorM, ceilingM: limitAltM(zone.ceiling, heights) ?? Infinity };
    };
    return cuts.flatMap((fromM, index) => {
      if (index % 2 === 1) return [];
      const toM = cuts[index + 1] ?? SIDE_VIEW_M;
      const between = ground
        .map((_, step) => step * SIDE_VIEW_STEP_M)
        .filter((m) => m > fromM && m < toM);
      return [{ zone, active: isActive(zone, pilot.t), edge: [fromM, ...between, toM].map(at) }];
    });
  });
}
