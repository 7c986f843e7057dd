import { distanceM, type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import { metresPerLon } from "../map/boxIndex";
import { isStale, peakKmh } from "./conditions";
import type { StationId, WindStation } from "./station";

const WORLD_DP_AT_ZOOM_0 = 512;
/** Room for an arrow and its figures. */
const SPACING_DP = 52;
/** The same with a name below. */
export const NAMED_SPACING_DP = 68;
/** From the middle of a large screen to its corner. */
const IN_SIGHT_DP = 600;
const ALL_FROM_ZOOM = 14;

export type PlacedStation = { station: WindStation; minZoom: number };

/** Web Mercator, from 0 to 1 each way. */
function project({ lat, lon }: WindStation) {
  const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y };
}

/**
 * The zoom from which each station has room on a map. Fresh readings come first, and among them
 * favourites and then the stronger wind, which is the one that a pilot must not miss.
 */
export function thinStations(
  stations: WindStation[],
  favourites: readonly StationId[],
  now: number,
  spacingDp = SPACING_DP,
): PlacedStation[] {
  const points = stations
    .map((station) => ({
      station,
      minZoom: ALL_FROM_ZOOM,
      ...project(station),
      tier: (favourites.includes(station.id) ? 1 : 0) + (isStale(station, now) ? 0 : 2),
    }))
    .sort((a, b) => b.tier - a.tier || peakKmh(b.station) - peakKmh(a.station));

  for (let zoom = 0; zoom < ALL_FROM_ZOOM; zoom++) {
    const spacing = spacingDp / (WORLD_DP_AT_ZOOM_0 * 2 ** zoom);
    const columns = Math.ceil(1 / spacing) + 2;
    const cellOf = (x: number, y: number) =>
      Math.floor(y / spacing) * columns + Math.floor(x / spacing);
    const around = [-columns, 0, columns].flatMap((row) => [row - 1, row, row + 1]);
    // Two points in one cell would be too close, so a cell holds at most one.
    const shown = new Map<number, { x: number; y: number }>();
    for (const point of points)
      if (point.minZoom < zoom) shown.set(cellOf(point.x, point.y), point);
    if (shown.size === points.length) break;

    for (const point of points) {
      if (point.minZoom < zoom) continue;
      const cell = cellOf(point.x, point.y);
      const crowded = around.some((step) => {
        const other = shown.get(cell + step);
        return (
          other && Math.max(Math.abs(other.x - point.x), Math.abs(other.y - point.y)) < spacing
        );
      });
      if (crowded) continue;
      point.minZoom = zoom;
      shown.set(cell, point);
    }
  }
  return points;
}

/** The stations that a map of this centre and zoom may show, nearest first. */
export function shownAround(placed: PlacedStation[], centre: LatLon, zoom: number): WindStation[] {
  const sightM = (IN_SIGHT_DP * 360 * metresPerLon(centre.lat)) / (WORLD_DP_AT_ZOOM_0 * 2 ** zoom);
  return placed
    .filter(({ minZoom }) => minZoom <= zoom)
    .map(({ station }) => ({ station, awayM: distanceM(centre, station) }))
    .filter(({ awayM }) => awayM <= sightM)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ station }) => station);
}
