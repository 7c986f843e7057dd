import CRC32 from "crc-32";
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
export const MAX_TILE_SIDE = 1024;
const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;
/** "IEND" */
const LAST_CHUNK = 0x49454e44;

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

/** The decoder checks nothing, and would turn a damaged or cut-off tile into wrong ground. */
function isWholePng(png: Uint8Array): boolean {
  const view = viewOf(png);
  for (let at = PNG_SIGNATURE_BYTES; at + CHUNK_FRAME_BYTES <= png.length; ) {
    const next = at + CHUNK_FRAME_BYTES + view.getUint32(at);
    if (next > png.length || CRC32.buf(png.subarray(at + 4, next - 4)) !== view.getInt32(next - 4))
      break;
    if (view.getUint32(at + 4) === LAST_CHUNK) return true;
    at = next;
  }
  return false;
}

const notTile = () => new InputError("notTerrainTile", "This is not a whole terrain-RGB tile.");

function pixelsOf(png: Uint8Array): ArrayBuffer {
  try {
    return UPNG.toRGBA8(UPNG.decode(new Uint8Array(png).buffer))[0] ?? new ArrayBuffer(0);
  } catch {
    throw notTile();
  }
}

export function readTerrainRgb(png: Uint8Array): HeightGrid {
  const header = viewOf(png);
  const side = png.length > 32 && isWholePng(png) ? header.getUint32(16) : 0;
  if (side < 2 || side > MAX_TILE_SIDE || header.getUint32(20) !== side) {
    throw notTile();
  }
  const rgba = pixelsOf(png);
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
