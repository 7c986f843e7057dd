import { type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import type { Cell } from "./cell";

export type Tile = { z: number; x: number; y: number };

/** In tiles from the map's north-west corner; the fraction is the place within the tile. */
export function tilePosition({ lat, lon }: LatLon, z: number): { x: number; y: number } {
  const tiles = 2 ** z;
  return {
    x: (tiles * (lon + 180)) / 360,
    y: (tiles * (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI)) / 2,
  };
}

function tileRange({ latFloor, lonFloor }: Cell, z: number) {
  const northWest = tilePosition({ lat: latFloor + 1, lon: lonFloor }, z);
  const southEast = tilePosition({ lat: latFloor, lon: lonFloor + 1 }, z);
  return {
    left: Math.floor(northWest.x),
    top: Math.floor(northWest.y),
    right: Math.ceil(southEast.x) - 1,
    bottom: Math.floor(southEast.y),
  };
}

export function tilesOf(cell: Cell, minZoom: number, maxZoom: number): Tile[] {
  const tiles: Tile[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const { left, top, right, bottom } = tileRange(cell, z);
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function cellTouches(cell: Cell, { z, x, y }: Tile): boolean {
  const { left, top, right, bottom } = tileRange(cell, z);
  return x >= left && x <= right && y >= top && y <= bottom;
}
