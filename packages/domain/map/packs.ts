import { DAY_MS } from "../time/durations";
import { type Cell, cellName } from "./cell";
import {
  ELEVATION_ZOOM,
  type MapStyle,
  PACK_MIN_ZOOM,
  STYLE_TILESETS,
  TILESETS,
  type TileProvider,
  type Tileset,
} from "./styles";
import { type Tile, tilesOf } from "./tiles";

/** A map in one style, downloaded heights, or heights from an SRTM file. */
export type PackKind = MapStyle | "heights" | "srtm";

/** Least finished first. */
const PACK_STATES = ["downloading", "queued", "failed", "ready"] as const;
export type PackState = (typeof PACK_STATES)[number];

/** A whole download. It stays in use while its successor is downloading, or has failed. */
export type StoredPack = { id: string; bytes: number; storedAt: number; provider: string | null };

export type Pack = Cell & { kind: PackKind; state: PackState; stored: StoredPack | null };

export type OfflineCell = Cell & { packs: Pack[]; bytes: number; state: PackState };

export type PackTile = Tile & { tileset: Tileset };

const REFRESH_AFTER_MS = 30 * DAY_MS;

export const SRTM_FILE = "heights.hgt";

export const isMapStyle = (kind: PackKind): kind is MapStyle => kind in STYLE_TILESETS;

export const packTileFile = ({ tileset, z, x, y }: PackTile) => `${tileset}-${z}-${x}-${y}`;

export const providerKey = ({ origin, token }: TileProvider) => `${origin} ${token}`;

/** Where a pack's next download goes: the same until it is whole, so that a retry carries on. */
export const downloadId = (pack: Pack) =>
  `${cellName(pack)}-${pack.kind}-${pack.stored?.storedAt ?? 0}`;

/** What is in use, and what unfinished downloads have fetched so far. */
export function idsToKeep(packs: readonly Pack[]): string[] {
  return packs.flatMap((pack) => [
    ...(pack.stored ? [pack.stored.id] : []),
    ...(pack.state === "ready" ? [] : [downloadId(pack)]),
  ]);
}

export function packTiles(cell: Cell, kind: PackKind): PackTile[] {
  const of = (tileset: Tileset, minZoom: number) =>
    tilesOf(cell, minZoom, TILESETS[tileset].packZoom).map((tile) => ({ ...tile, tileset }));
  if (isMapStyle(kind)) return STYLE_TILESETS[kind].flatMap((set) => of(set, PACK_MIN_ZOOM));
  return kind === "heights" ? of("elevation", ELEVATION_ZOOM) : [];
}

export function estimateBytes(wanted: readonly (Cell & { kind: PackKind })[]): number {
  return wanted
    .flatMap((pack) => packTiles(pack, pack.kind))
    .reduce((sum, tile) => sum + TILESETS[tile.tileset].typicalBytes, 0);
}

/** What must still be fetched to take a cell offline in a style. */
export function missingPacks(cell: Cell, style: MapStyle, packs: readonly Pack[]) {
  const { latFloor, lonFloor } = cell;
  const own = packs.filter((pack) => cellName(pack) === cellName(cell) && pack.state !== "failed");
  const kinds: PackKind[] = ["heights", style];
  return kinds
    .filter((kind) => !own.some((pack) => pack.kind === kind))
    .map((kind) => ({ latFloor, lonFloor, kind }));
}

/** Whether a style shows here without a connection. The terrain style's pack holds Topo too. */
export function showsOffline({ packs }: OfflineCell, style: MapStyle): boolean {
  const held = packs.flatMap(({ kind, stored }) =>
    stored && isMapStyle(kind) ? STYLE_TILESETS[kind] : [],
  );
  return STYLE_TILESETS[style].every((tileset) => held.includes(tileset));
}

/** A phone finds a map pack's tiles by their address, so a new token calls for a refresh too. */
export function needsRefresh(pack: Pack, provider: TileProvider, now: number): boolean {
  if (pack.state !== "ready" || !pack.stored || pack.kind === "srtm") return false;
  const moved = isMapStyle(pack.kind) && pack.stored.provider !== providerKey(provider);
  return moved || now - pack.stored.storedAt > REFRESH_AFTER_MS;
}

export function offlineCells(packs: Pack[]): OfflineCell[] {
  const cells = new Map<string, OfflineCell>();
  for (const pack of packs) {
    const { latFloor, lonFloor, state } = pack;
    const cell = cells.get(cellName(pack)) ?? { latFloor, lonFloor, packs: [], bytes: 0, state };
    cell.packs.push(pack);
    cell.bytes += pack.stored?.bytes ?? 0;
    if (PACK_STATES.indexOf(state) < PACK_STATES.indexOf(cell.state)) cell.state = state;
    cells.set(cellName(pack), cell);
  }
  return [...cells.values()];
}
