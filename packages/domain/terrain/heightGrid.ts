import UPNG from "upng-js";

import { InputError } from "../errors/inputError";

/** A square of heights above sea level, north row first. A void is NaN. */
export type HeightGrid = {
  side: number;
  bytes: number;
  metresAt: (column: number, row: number) => number;
};

const SRTM_SIDES = [1201, 3601];
export const MAX_SRTM_BYTES = 2 * 3601 ** 2;
/** Deeper than any land: both formats write their voids below this. */
const LOWEST_LAND_M = -1000;
const MAX_TILE_SIDE = 1024;
const PNG_MAGIC = 0x89504e47;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const landOrVoid = (metres: number) => (metres < LOWEST_LAND_M ? Number.NaN : metres);

export function readSrtm(bytes: Uint8Array): HeightGrid {
  const side = SRTM_SIDES.find((candidate) => 2 * candidate ** 2 === bytes.length);
  if (!side) throw new InputError("notSrtm", "This is not a whole SRTM .hgt file.");
  const view = viewOf(bytes);
  return {
    side,
    bytes: bytes.length,
    metresAt: (column, row) => landOrVoid(view.getInt16(2 * (row * side + column))),
  };
}

export function readTerrainRgb(png: Uint8Array): HeightGrid {
  const header = viewOf(png);
  const side = png.length > 32 && header.getUint32(0) === PNG_MAGIC ? header.getUint32(16) : 0;
  if (side < 2 || side > MAX_TILE_SIDE || header.getUint32(20) !== side) {
    throw new InputError("notTerrainTile", "This is not a terrain-RGB tile.");
  }
  const [rgba = new ArrayBuffer(0)] = UPNG.toRGBA8(UPNG.decode(new Uint8Array(png).buffer));
  const view = new DataView(rgba);
  return {
    side,
    bytes: rgba.byteLength,
    metresAt(column, row) {
      const pixel = view.getUint32(4 * (row * side + column));
      return (pixel & 0xff) === 0 ? Number.NaN : landOrVoid((pixel >>> 8) / 10 - 10_000);
    },
  };
}

/** Between the four samples around a place. Null if a void has any share in it. */
export function interpolate(grid: HeightGrid, column: number, row: number): number | null {
  const last = grid.side - 1;
  const x = Math.max(0, Math.min(last, column));
  const y = Math.max(0, Math.min(last, row));
  const along = (at: number) => {
    const west = grid.metresAt(Math.floor(x), at);
    return west + (grid.metresAt(Math.ceil(x), at) - west) * (x % 1);
  };
  const north = along(Math.floor(y));
  const metres = north + (along(Math.ceil(y)) - north) * (y % 1);
  return Number.isNaN(metres) ? null : metres;
}
