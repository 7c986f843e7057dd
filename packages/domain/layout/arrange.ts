import { area, bestRoom, freeCellCount, isOnGrid, overlap } from "./grid";
import type { Cells, Layout, Page, Size, Tile } from "./layout";

/**
 * Puts a tile exactly on `target`. Tiles in its way go to the room that it left, or to other free
 * room, and shrink only if they must. A move always succeeds; growing gives null when some tile
 * would be left without a cell. Tiles keep their order.
 */
export function placeTile(tiles: readonly Tile[], index: number, target: Cells): Tile[] | null {
  const from = tiles[index];
  if (!from || !isOnGrid(target)) return null;

  const placed = tiles.map((tile, at) => (at === index ? { ...tile, ...target } : tile));
  const inTheWay = [...placed.entries()]
    .filter(([at, tile]) => at !== index && overlap(tile, target))
    .sort(([, a], [, b]) => area(b) - area(a));
  const taken: Cells[] = placed.filter((tile, at) => at === index || !overlap(tile, target));

  for (const [done, [at, tile]] of inTheWay.entries()) {
    const swapped = { ...tile, x: tile.x + from.x - target.x, y: tile.y + from.y - target.y };
    const stillWaiting = inTheWay.length - done - 1;
    const room = bestRoom(taken, swapped, freeCellCount(taken) - stillWaiting);
    if (!room) return null;
    taken.push(room);
    placed[at] = { ...tile, ...room };
  }
  return placed;
}

/** Adds a tile last, in free room or else in a strip that the largest tile gives up. */
export function addTile(tiles: readonly Tile[], type: string, size: Size): Tile[] | null {
  const room = bestRoom(tiles, { x: 0, y: 0, ...size });
  if (room) return [...tiles, { type, ...room }];

  const [largest] = [...tiles].sort((a, b) => area(b) - area(a));
  if (!largest || area(largest) === 1) return null;
  const { x, y, w, h } = largest;
  const rows = Math.min(size.h, Math.floor(h / 2));
  const columns = Math.min(size.w, rows > 0 ? w : Math.floor(w / 2));
  const shrunk = rows > 0 ? { ...largest, h: h - rows } : { ...largest, w: w - columns };
  const strip =
    rows > 0
      ? { x, y: y + shrunk.h, w: columns, h: rows }
      : { x: x + shrunk.w, y, w: columns, h: 1 };
  return [...tiles.map((tile) => (tile === largest ? shrunk : tile)), { type, ...strip }];
}

/** Replaces a page, or appends it when `index` is past the last. */
export function withPage(layout: Layout, index: number, page: Page): Layout {
  const pages = [...layout.pages];
  pages.splice(index, 1, page);
  return { pages };
}

export function withTiles(layout: Layout, index: number, tiles: Tile[]): Layout {
  return withPage(layout, index, { ...layout.pages[index], tiles });
}

/** The last page stays. */
export function withoutPage(layout: Layout, index: number): Layout {
  const pages = layout.pages.filter((_, at) => at !== index);
  return pages.length > 0 ? { pages } : layout;
}

export function withPageMoved(layout: Layout, from: number, to: number): Layout {
  const pages = [...layout.pages];
  pages.splice(to, 0, ...pages.splice(from, 1));
  return { pages };
}
