import { type Cells, GRID_COLUMNS, GRID_ROWS } from "@packages/domain/layout/layout";

import type { Box } from "./tile/useTile";

export const TILE_GAP = 5;

export type Rect = Box & { left: number; top: number };

/** The step from one cell to the next. The grid stretches to fill any box. */
export function cellPitch({ width, height }: Box, gap = TILE_GAP): Box {
  return { width: (width + gap) / GRID_COLUMNS, height: (height + gap) / GRID_ROWS };
}

export function rectOf({ x, y, w, h }: Cells, grid: Box, gap = TILE_GAP): Rect {
  const pitch = cellPitch(grid, gap);
  const left = Math.round(x * pitch.width);
  const top = Math.round(y * pitch.height);
  return {
    left,
    top,
    width: Math.round((x + w) * pitch.width) - left - gap,
    height: Math.round((y + h) * pitch.height) - top - gap,
  };
}
