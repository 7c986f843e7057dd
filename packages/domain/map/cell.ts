import type { Bounds } from "../geo/bounds";
import type { LatLon } from "../geo/sphere";

/** One degree by one, known by its south-west corner. */
export type Cell = { readonly latFloor: number; readonly lonFloor: number };

const CELL_NAME = /([NS])(\d{2})_?([EW])(\d{3})/i;
/** Web Mercator, and so every map tile, ends just beyond. */
const MAX_LAT = 85;

export function cellAt({ lat, lon }: LatLon): Cell {
  return { latFloor: Math.floor(lat), lonFloor: Math.floor(lon) };
}

export function isOnMap({ latFloor, lonFloor }: Cell): boolean {
  return latFloor >= -MAX_LAT && latFloor < MAX_LAT && lonFloor >= -180 && lonFloor < 180;
}

export function cellBounds({ latFloor, lonFloor }: Cell): Bounds {
  return [lonFloor, latFloor, lonFloor + 1, latFloor + 1];
}

/** N46E007, as SRTM names its files. */
export function cellName({ latFloor, lonFloor }: Cell): string {
  const lat = String(Math.abs(latFloor)).padStart(2, "0");
  const lon = String(Math.abs(lonFloor)).padStart(3, "0");
  return `${latFloor < 0 ? "S" : "N"}${lat}${lonFloor < 0 ? "W" : "E"}${lon}`;
}

/** The cell whose name appears in the text. */
export function cellNamedIn(text: string): Cell | null {
  const [, northSouth, lat, eastWest, lon] = CELL_NAME.exec(text.toUpperCase()) ?? [];
  const cell = {
    latFloor: northSouth === "S" ? 0 - Number(lat) : Number(lat),
    lonFloor: eastWest === "W" ? 0 - Number(lon) : Number(lon),
  };
  return isOnMap(cell) ? cell : null;
}

export function cellsIn([west, south, east, north]: Bounds): Cell[] {
  const cells: Cell[] = [];
  for (let latFloor = Math.floor(south); latFloor < north; latFloor++) {
    for (let lonFloor = Math.floor(west); lonFloor < east; lonFloor++) {
      cells.push({ latFloor, lonFloor });
    }
  }
  return cells.filter(isOnMap);
}
