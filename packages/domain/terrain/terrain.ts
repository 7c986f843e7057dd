import type { LatLon } from "../geo/sphere";
import { type Pack, packTileFile, SRTM_FILE } from "../map/packs";
import { ELEVATION_ZOOM } from "../map/styles";
import { tilePosition } from "../map/tiles";
import { type HeightGrid, interpolate, readSrtm, readTerrainRgb } from "./heightGrid";

export type Terrain = {
  hasPacks: boolean;
  /** Metres above sea level. Null without a pack, over a void, and before `load` has been there. */
  heightAt: (point: LatLon) => number | null;
  /** Whether a pack holds this place, and its file is not in memory yet. */
  isDue: (point: LatLon) => boolean;
  /** Brings the ground under these points into memory. Null if it is there already. */
  load: (points: readonly LatLon[]) => Promise<void> | null;
  /** For any number of points: loads as it goes. */
  heightsAlong: (points: readonly LatLon[]) => Promise<(number | null)[]>;
};

type ReadFile = (packId: string, file: string) => Promise<Uint8Array | null>;

/** One file of a pack, and a place in it as shares of its width and height. */
type Spot = { key: string; packId: string; file: string; across: number; down: number };

/** Four 1-second SRTM cells, which meet at a corner, and some tiles. */
const MAX_LOADED_BYTES = 110_000_000;

const cellKey = (latFloor: number, lonFloor: number) => latFloor * 360 + lonFloor;

function spotIn(packId: string, kind: Pack["kind"], point: LatLon): Spot {
  if (kind === "srtm") {
    const across = point.lon - Math.floor(point.lon);
    const down = Math.floor(point.lat) + 1 - point.lat;
    return { key: packId, packId, file: SRTM_FILE, across, down };
  }
  const { x, y } = tilePosition(point, ELEVATION_ZOOM);
  const tile = { z: ELEVATION_ZOOM, x: Math.floor(x), y: Math.floor(y) };
  const file = packTileFile({ tileset: "elevation", ...tile });
  return { key: packId + file, packId, file, across: x % 1, down: y % 1 };
}

/** SRTM samples lie on the cell's edges; a tile's lie in the middle of its pixels. */
function heightIn(grid: HeightGrid, { file, across, down }: Spot): number | null {
  const { side } = grid;
  return file === SRTM_FILE
    ? interpolate(grid, across * (side - 1), down * (side - 1))
    : interpolate(grid, across * side - 0.5, down * side - 0.5);
}

/** The ground as the stored packs know it. Where a cell has two, one fills the other's voids. */
export function createTerrain(packs: readonly Pack[], readFile: ReadFile): Terrain {
  const byCell = new Map<number, { id: string; kind: Pack["kind"] }[]>();
  for (const { latFloor, lonFloor, kind, stored } of packs) {
    if (!stored || (kind !== "heights" && kind !== "srtm")) continue;
    const key = cellKey(latFloor, lonFloor);
    byCell.set(key, [...(byCell.get(key) ?? []), { id: stored.id, kind }]);
  }

  const grids = new Map<string, HeightGrid | null>();
  const reading = new Map<string, Promise<void>>();
  let loadedBytes = 0;

  function spotsAt(point: LatLon): Spot[] {
    const here = byCell.get(cellKey(Math.floor(point.lat), Math.floor(point.lon)));
    return here?.map(({ id, kind }) => spotIn(id, kind, point)) ?? [];
  }

  function keep(key: string, grid: HeightGrid | null): void {
    loadedBytes += grid?.bytes ?? 0;
    for (const [oldKey, old] of grids) {
      if (loadedBytes <= MAX_LOADED_BYTES) break;
      loadedBytes -= old?.bytes ?? 0;
      grids.delete(oldKey);
    }
    grids.set(key, grid);
    reading.delete(key);
  }

  function read({ key, packId, file }: Spot): Promise<void> {
    const done =
      reading.get(key) ??
      readFile(packId, file)
        .then((bytes) => bytes && (file === SRTM_FILE ? readSrtm : readTerrainRgb)(bytes))
        // A damaged file is unknown ground.
        .catch(() => null)
        .then((grid) => keep(key, grid));
    reading.set(key, done);
    return done;
  }

  function heightAt(point: LatLon): number | null {
    for (const spot of spotsAt(point)) {
      const grid = grids.get(spot.key);
      const metres = grid ? heightIn(grid, spot) : null;
      if (metres !== null) return metres;
    }
    return null;
  }

  const isMissing = ({ key }: Spot) => !grids.has(key);

  function load(points: readonly LatLon[]): Promise<void> | null {
    const missing = points.flatMap(spotsAt).filter(isMissing);
    return missing.length === 0 ? null : Promise.all(missing.map(read)).then(() => {});
  }

  async function heightsAlong(points: readonly LatLon[]): Promise<(number | null)[]> {
    const heights: (number | null)[] = [];
    for (const point of points) {
      const known = heightAt(point);
      const loading = known === null && load([point]);
      if (loading) await loading;
      heights.push(loading ? heightAt(point) : known);
    }
    return heights;
  }

  return {
    hasPacks: byCell.size > 0,
    heightAt,
    isDue: (point) => spotsAt(point).some(isMissing),
    load,
    heightsAlong,
  };
}
