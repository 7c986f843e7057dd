import { type Bounds, boundsContain } from "../geo/bounds";
import { distanceM, type LatLon } from "../geo/sphere";
import { type BoxSearch, boxAround, boxIndex } from "../map/boxIndex";
import { DAY_MS } from "../time/durations";
import { applyNotices } from "./applyNotices";
import { type Outline, outlineOf } from "./outline";
import type { Notice } from "./readNotices";
import type { Zone } from "./zone";

/** A file speaks for the box around its zones, and only this far from any of them. */
const COVERED_WITHIN_M = 50_000;
/** A briefing speaks for the country around its notices, not for the next one. */
const BRIEFED_WITHIN_M = 200_000;

export type Briefing = { notices: readonly Notice[]; datedAt: number };

export type Airspace = {
  within: BoxSearch<{ zone: Zone; outline: Outline }>;
  covers: (place: LatLon) => boolean;
  /** Whether notices for the place were loaded in the 24 hours before `t`. */
  isBriefed: (place: LatLon, t: number) => boolean;
};

function enclosing(zones: readonly Zone[], outlines: Map<string, Outline>): Bounds {
  const all: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { id } of zones) {
    const [west, south, east, north] = outlines.get(id)?.bounds ?? all;
    all[0] = Math.min(all[0], west);
    all[1] = Math.min(all[1], south);
    all[2] = Math.max(all[2], east);
    all[3] = Math.max(all[3], north);
  }
  return all;
}

export function createAirspace(
  files: readonly (readonly Zone[])[],
  briefings: readonly Briefing[] = [],
): Airspace {
  const notices = briefings.flatMap((briefing) => briefing.notices);
  const entries = applyNotices(files.flat(), notices).map((zone) => ({
    zone,
    outline: outlineOf(zone.polygon),
  }));
  const within = boxIndex(entries, ({ outline }) => outline.bounds);
  const outlines = new Map<string, Outline>(entries.map(({ zone, outline }) => [zone.id, outline]));
  const fileBounds = files.map((zones) => enclosing(zones, outlines));

  return {
    within,
    covers: (place) =>
      fileBounds.some((bounds) => boundsContain(bounds, place)) &&
      (within(boxAround(place, 0)).length > 0 ||
        within(boxAround(place, COVERED_WITHIN_M)).length > 0),
    isBriefed: (place, t) =>
      briefings.some(
        (briefing) =>
          t - briefing.datedAt < DAY_MS &&
          briefing.notices.some(
            ({ centre, windows }) =>
              distanceM(place, centre) < BRIEFED_WITHIN_M &&
              windows.some(({ to }) => to > t - DAY_MS),
          ),
      ),
  };
}
