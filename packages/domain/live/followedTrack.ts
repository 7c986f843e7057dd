import type { LatLon } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";

export type FollowedPoint = LatLon & { t: number; alt: number | null; mediaUrl: string | null };

export type FollowedTrack = {
  /** Unbroken stretches, in order. Between two, nothing was heard. */
  stretches: FollowedPoint[][];
  pins: FollowedPoint[];
};

export const NO_TRACK: FollowedTrack = { stretches: [], pins: [] };

const GAP_MS = 60 * SECOND_MS;

/** A pin arrives late and carries its capture time, so it is no part of the line. */
export function extendTrack(track: FollowedTrack, points: FollowedPoint[]): FollowedTrack {
  if (points.length === 0) return track;
  const stretches = track.stretches.slice(0, -1);
  let stretch = [...(track.stretches.at(-1) ?? [])];
  for (const point of points.filter(({ mediaUrl }) => mediaUrl === null)) {
    if (point.t - (stretch.at(-1) ?? point).t > GAP_MS) {
      stretches.push(stretch);
      stretch = [];
    }
    stretch.push(point);
  }
  if (stretch.length > 0) stretches.push(stretch);
  return { stretches, pins: [...track.pins, ...points.filter(({ mediaUrl }) => mediaUrl)] };
}

export function gapsOf({ stretches }: FollowedTrack): FollowedPoint[][] {
  return stretches
    .slice(1)
    .map((stretch, index) => [...(stretches[index]?.slice(-1) ?? []), ...stretch.slice(0, 1)]);
}

export function lastPosition({ stretches }: FollowedTrack): FollowedPoint | null {
  return stretches.at(-1)?.at(-1) ?? null;
}
