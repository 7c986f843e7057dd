import * as z from "zod";
import { toDotPath } from "zod/v4/core";

import { InputError } from "../errors/inputError";
import { isOnGrid, overlap } from "./grid";
import { GRID_COLUMNS, GRID_ROWS, type Layout, MAX_PAGES } from "./layout";

const FORMAT = "glider-layout";
const VERSION = 1;
export const MAX_LAYOUT_BYTES = 1_000_000;

export const LAYOUT_FAULTS = [
  "tooLarge",
  "notJson",
  "notLayout",
  "newer",
  "invalid",
  "offGrid",
  "overlap",
] as const;

const word = z.string().min(1).max(100);

const tileSchema = z.object({
  type: word,
  x: z.int(),
  y: z.int(),
  w: z.int(),
  h: z.int(),
  unit: word.optional(),
  options: z.record(word, z.union([z.string().max(500), z.number(), z.boolean()])).optional(),
});

const pageSchema = z.object({
  builtIn: word.optional(),
  tiles: z.array(tileSchema).max(GRID_COLUMNS * GRID_ROWS),
});

const layoutSchema = z.object({ pages: z.array(pageSchema).min(1).max(MAX_PAGES) });
const headSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

function fault(
  code: (typeof LAYOUT_FAULTS)[number],
  message: string,
  details?: InputError["details"],
): InputError {
  return new InputError(code, message, details);
}

function checkGrid({ pages }: Layout): void {
  for (const [pageIndex, { tiles }] of pages.entries()) {
    for (const [index, tile] of tiles.entries()) {
      const where = { page: pageIndex + 1, tile: tile.type };
      const subject = `Tile ${where.tile} on page ${where.page}`;
      if (!isOnGrid(tile)) throw fault("offGrid", `${subject} is off the grid.`, where);
      if (tiles.slice(0, index).some((earlier) => overlap(earlier, tile))) {
        throw fault("overlap", `${subject} overlaps another.`, where);
      }
    }
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw fault("notJson", "The file is cut short or is not valid JSON.");
  }
}

/** For a file alone: a stored layout may have been edited past the limit, and must still open. */
export function checkLayoutSize(sizeBytes: number): void {
  if (sizeBytes > MAX_LAYOUT_BYTES) throw fault("tooLarge", "A layout file is at most 1 MB.");
}

/** Reads an exported file or a stored layout, which are the same text. Throws `InputError`. */
export function readLayout(text: string): Layout {
  const json = jsonOf(text);
  const head = headSchema.safeParse(json);
  if (!head.success) throw fault("notLayout", "This is not a Glider layout file.");
  if (head.data.version > VERSION) throw fault("newer", "A newer Glider made this layout.");

  const layout = layoutSchema.safeParse(json);
  if (!layout.success) {
    const field = toDotPath(layout.error.issues[0]?.path ?? []);
    throw fault("invalid", `The layout has a wrong or missing value at ${field}.`, { field });
  }
  checkGrid(layout.data);
  return layout.data;
}

export function writeLayout({ pages }: Layout, indent = 0): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, pages }, null, indent);
}
