import { boundsOf } from "../geo/bounds";
import { type LatLon, offsetM } from "../geo/sphere";

export const THUMBNAIL_SIZE = 100;
const MOST_POINTS = 120;
/** A pilot who stood still is a dot, not a box full of position noise. */
const SMALLEST_SPAN_M = 150;

/** The track's shape as an SVG path in a square of THUMBNAIL_SIZE, north up. */
export function thumbnailPath(track: readonly LatLon[]): string {
  const [origin] = track;
  if (!origin) return "";
  const count = Math.min(track.length, MOST_POINTS);
  // Metres from the first point, so that a track over the date line stays in one piece.
  const points = Array.from({ length: count }, (_, at) => {
    const index = Math.round((at * (track.length - 1)) / Math.max(count - 1, 1));
    const { east, north } = offsetM(origin, track[index] ?? origin);
    return { lon: east, lat: north };
  });
  const [west, south, east, north] = boundsOf(points) ?? [0, 0, 0, 0];
  const scale = THUMBNAIL_SIZE / Math.max(east - west, north - south, SMALLEST_SPAN_M);
  const place = (fromCentreM: number) => Math.round(THUMBNAIL_SIZE / 2 + fromCentreM * scale);
  const corners = points
    .map(({ lon, lat }) => `${place(lon - (west + east) / 2)} ${place((south + north) / 2 - lat)}`)
    .filter((corner, at, all) => corner !== all[at - 1]);
  return `M${corners[0]}L${corners.join(" ")}`;
}
