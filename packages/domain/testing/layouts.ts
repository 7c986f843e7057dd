import fc from "fast-check";

import {
  addTile,
  placeTile,
  withoutPage,
  withPage,
  withPageMoved,
  withTiles,
} from "../layout/arrange";
import { BUILT_IN_IDS, builtInPage, shippedLayout } from "../layout/builtIns";
import { shifted, stretched } from "../layout/grid";
import { type Layout, MAX_PAGES, type Tile } from "../layout/layout";

const KINDS = [
  "move",
  "resize",
  "add",
  "remove",
  "adjust",
  "addPage",
  "removePage",
  "movePage",
] as const;

/** Anything that the editor can do, aimed at whichever page and tile there are. */
export const anyEdit = fc.record({
  kind: fc.constantFrom(...KINDS),
  page: fc.nat(30),
  tile: fc.nat(40),
  dx: fc.integer({ min: -4, max: 4 }),
  dy: fc.integer({ min: -8, max: 8 }),
});

type Edit = typeof anyEdit extends fc.Arbitrary<infer Value> ? Value : never;

function editedTiles(tiles: Tile[], { kind, tile: pick, dx, dy }: Edit): Tile[] | null {
  if (kind === "add")
    return addTile(tiles, "fromTheFuture", { w: 1 + (pick % 4), h: 1 + (pick % 3) });
  const index = pick % tiles.length;
  const tile = tiles[index];
  if (!tile) return null;
  if (kind === "move") return placeTile(tiles, index, shifted(tile, dx, dy));
  if (kind === "resize") return placeTile(tiles, index, stretched(tile, dx, dy));
  const others = tiles.filter((other) => other !== tile);
  return kind === "remove"
    ? others
    : [...others, { ...tile, unit: "kt", options: { dx, up: dy > 0 } }];
}

export function applyEdit(layout: Layout, edit: Edit): Layout {
  const count = layout.pages.length;
  const index = edit.page % count;
  if (edit.kind === "removePage") return withoutPage(layout, index);
  if (edit.kind === "movePage") return withPageMoved(layout, index, edit.tile % count);
  if (edit.kind === "addPage") {
    const id = BUILT_IN_IDS[edit.tile % 11];
    return count < MAX_PAGES
      ? withPage(layout, count, id ? builtInPage(id) : { tiles: [] })
      : layout;
  }
  const tiles = editedTiles(layout.pages[index]?.tiles ?? [], edit);
  return tiles ? withTiles(layout, index, tiles) : layout;
}

export const anyLayout = fc
  .array(anyEdit, { maxLength: 12 })
  .map((edits) => edits.reduce(applyEdit, shippedLayout()));
