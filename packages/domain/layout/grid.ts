import { type Cells, GRID_COLUMNS, GRID_ROWS, type Size } from "./layout";

export function area({ w, h }: Size): number {
  return w * h;
}

export function overlap(a: Cells, b: Cells): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

export function sameCells(a: Cells, b: Cells): boolean {
  return a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;
}

export function isOnGrid({ x, y, w, h }: Cells): boolean {
  return x >= 0 && y >= 0 && w >= 1 && h >= 1 && x + w <= GRID_COLUMNS && y + h <= GRID_ROWS;
}

const snap = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(max, Math.round(value)));

/** Shifted by any fraction of cells, then snapped and held on the grid. */
export function shifted({ x, y, w, h }: Cells, columns: number, rows: number): Cells {
  return { x: snap(x + columns, 0, GRID_COLUMNS - w), y: snap(y + rows, 0, GRID_ROWS - h), w, h };
}

/** Grown or shrunk at the bottom right corner, then snapped and held on the grid. */
export function stretched({ x, y, w, h }: Cells, columns: number, rows: number): Cells {
  return { x, y, w: snap(w + columns, 1, GRID_COLUMNS - x), h: snap(h + rows, 1, GRID_ROWS - y) };
}

export function freeCellCount(taken: readonly Cells[]): number {
  return taken.reduce((free, cells) => free - area(cells), GRID_COLUMNS * GRID_ROWS);
}

/** The largest free rectangle no bigger than `wish`, and of those the nearest to it. */
export function bestRoom(taken: readonly Cells[], wish: Cells, maxArea = area(wish)): Cells | null {
  let best: Cells | null = null;
  let bestScore = 0;
  for (let w = 1; w <= wish.w; w++) {
    for (let h = 1; h <= wish.h && w * h <= maxArea; h++) {
      for (let y = 0; y + h <= GRID_ROWS; y++) {
        for (let x = 0; x + w <= GRID_COLUMNS; x++) {
          const room = { x, y, w, h };
          const score = area(room) + 1 / (2 + Math.hypot(x - wish.x, y - wish.y));
          if (score <= bestScore || taken.some((cells) => overlap(cells, room))) continue;
          best = room;
          bestScore = score;
        }
      }
    }
  }
  return best;
}
