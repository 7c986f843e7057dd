import { type Bounds, boundsOf } from "../geo/bounds";
import type { LatLon } from "../geo/sphere";
import { PROVIDERS } from "./providers";
import { type Country, type ProviderId, providerIdSchema } from "./station";

const clamp = (degrees: number, limit: number) => Math.max(-limit, Math.min(limit, degrees));

/** Rounded outward to whole degrees, so that a request gives away no position. */
export function wholeDegrees([west, south, east, north]: Bounds): Bounds {
  return [
    clamp(Math.floor(west), 180),
    clamp(Math.floor(south), 90),
    clamp(Math.floor(east) + (Number.isInteger(east) && east > west ? 0 : 1), 180),
    clamp(Math.floor(north) + (Number.isInteger(north) && north > south ? 0 : 1), 90),
  ];
}

/** The pilot's 1° cell and its eight neighbours: the same box anywhere in the cell. */
export function boxAround({ lat, lon }: LatLon): Bounds {
  const [west, south] = [Math.floor(lon), Math.floor(lat)];
  return wholeDegrees([west - 1, south - 1, west + 2, south + 2]);
}

export function boxOfPoints(points: LatLon[]): Bounds | null {
  const bounds = boundsOf(points);
  return bounds && wholeDegrees(bounds);
}

/** Where a country's stations stand, or all of them. */
export function coverageBox(country: Country | null): Bounds {
  const boxes = Object.values(PROVIDERS)
    .filter((provider) => country === null || provider.country === country)
    .map(({ coverage }) => coverage);
  return boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);
}

export function boxCovers(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function providersIn([west, south, east, north]: Bounds): ProviderId[] {
  return providerIdSchema.options.filter((id) => {
    const { coverage } = PROVIDERS[id];
    return coverage[0] < east && coverage[2] > west && coverage[1] < north && coverage[3] > south;
  });
}
