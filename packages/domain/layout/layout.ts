export const GRID_COLUMNS = 4;
export const GRID_ROWS = 8;
export const MAX_PAGES = 20;

/** In grid cells, from the top left. */
export type Cells = { x: number; y: number; w: number; h: number };
export type Size = Pick<Cells, "w" | "h">;

export type TileOptions = Record<string, string | number | boolean>;

/** `type` and `unit` are plain text, so that a tile from a later release is kept as it is. */
export type Tile = Cells & { type: string; unit?: string; options?: TileOptions };

/** `builtIn` names the built-in screen that the page started from. */
export type Page = { builtIn?: string; tiles: Tile[] };

export type Layout = { pages: Page[] };
