import * as z from "zod";

import type { Skipped } from "../airspace/zone";
import type { LatLon } from "../geo/sphere";
import { plainNumber } from "../map/place";
import { readPlaces } from "../map/readPlaces";

/** A place where thermals rise. `strength` runs from 0 to 1. */
export const hotspotSchema = z.object({ lat: z.number(), lon: z.number(), strength: z.number() });
export type Hotspot = z.infer<typeof hotspotSchema>;

const COLUMNS = ["lat", "lon", "altitude", "probability"];
const UNRATED = 0.5;
/** About 300 m. */
const SQUARE_DEG = 0.003;
/** The share of the remaining doubt that each further thermal removes. */
const WEIGHT_PER_THERMAL = 0.35;

export function readHotspots(text: string): { hotspots: Hotspot[]; skipped: Skipped[] } {
  const places = readPlaces(text, COLUMNS);
  const rated = places.map(({ points, fields }) => ({
    point: points[0],
    rating: plainNumber(fields.get("probability")),
  }));
  const scale = rated.some(({ rating }) => rating > 1) ? 100 : 1;
  return {
    hotspots: rated.flatMap(({ point, rating }) =>
      point ? [{ ...point, strength: rating >= 0 ? Math.min(1, rating / scale) : UNRATED }] : [],
    ),
    skipped: places
      .filter(({ points }) => points.length === 0)
      .map(({ line }) => ({ line, name: "", reason: "position" })),
  };
}

/** Merges the thermals that were flown into a grid, stronger where more were found. */
export function hotspotsOf(thermals: readonly LatLon[]): Hotspot[] {
  const squares = new Map<string, Hotspot>();
  const snap = (degrees: number) =>
    Number((Math.round(degrees / SQUARE_DEG) * SQUARE_DEG).toFixed(3));
  for (const thermal of thermals) {
    const lat = snap(thermal.lat);
    const lon = snap(thermal.lon);
    const before = squares.get(`${lat} ${lon}`)?.strength ?? 0;
    squares.set(`${lat} ${lon}`, {
      lat,
      lon,
      strength: before + (1 - before) * WEIGHT_PER_THERMAL,
    });
  }
  return [...squares.values()];
}
