import { indexAt, type TimeSpan } from "./timeline";

export type LinePoint = { readonly t: number; readonly metres: number };

/**
 * What a chart `columns` wide draws of one height: each column's lowest and highest value, in
 * unbroken pieces. A piece ends where the value has been missing for longer than `gapMs`.
 */
export function altitudeLine<Item extends { readonly t: number }>(
  items: readonly Item[],
  heightOf: (item: Item) => number | null,
  window: TimeSpan,
  columns: number,
  gapMs: number,
): LinePoint[][] {
  const pieces: LinePoint[][] = [];
  const columnMs = (window.end - window.start) / columns;
  let columnEnd = Number.NEGATIVE_INFINITY;
  let previousT = Number.NEGATIVE_INFINITY;
  let low: LinePoint | null = null;
  let high: LinePoint | null = null;

  function closeColumn(): void {
    if (!low || !high) return;
    const inOrder = low.t < high.t ? [low, high] : [high, low];
    pieces[pieces.length - 1]?.push(...new Set(inOrder));
  }

  // One item beyond each end carries the line to the chart's edges.
  const end = Math.min(indexAt(items, window.end) + 2, items.length);
  for (let index = Math.max(indexAt(items, window.start), 0); index < end; index++) {
    const item = items[index];
    const metres = item ? heightOf(item) : null;
    if (!item || metres === null) continue;
    const { t } = item;
    const broken = t - previousT > gapMs;
    previousT = t;
    if (!low || !high || broken || t >= columnEnd) {
      closeColumn();
      if (broken) pieces.push([]);
      columnEnd = t + columnMs;
      low = { t, metres };
      high = low;
    } else if (metres < low.metres) low = { t, metres };
    else if (metres > high.metres) high = { t, metres };
  }
  closeColumn();
  return pieces;
}
