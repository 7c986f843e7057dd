import type { Spot } from "@packages/domain/device/blips";
import { type LatLon, offsetM, RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";

/** `upDeg` is the direction at the top, from true north. */
type Outlook = { centre: LatLon; metresPerDp: number; upDeg: number };

/** How a radar or map shows the land around the pilot. */
export type RadarView = Outlook & { project: (place: LatLon) => Spot };

export function radarView(outlook: Outlook): RadarView {
  const { centre, metresPerDp, upDeg } = outlook;
  const cos = Math.cos(upDeg * RADIANS_PER_DEGREE) / metresPerDp;
  const sin = Math.sin(upDeg * RADIANS_PER_DEGREE) / metresPerDp;
  return {
    ...outlook,
    project(place) {
      const { east, north } = offsetM(centre, place);
      return { x: east * cos - north * sin, y: -east * sin - north * cos };
    },
  };
}
