type Timed = { readonly t: number };

export type TimeSpan = { readonly start: number; readonly end: number };

/** The last of `items`, which are in time order, at or before `t`; -1 if there is none. */
export function indexAt(items: readonly Timed[], t: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle]?.t ?? t) <= t) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function itemsWithin<Item extends Timed>(items: readonly Item[], span: TimeSpan): Item[] {
  const before = indexAt(items, span.start);
  return items.slice(
    items[before]?.t === span.start ? before : before + 1,
    indexAt(items, span.end) + 1,
  );
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

const SHORTEST_WINDOW_MS = 60_000;

/** A part of `whole` that is `lengthMs` long where it can be, with `t` at `share` of its length. */
export function windowAt(whole: TimeSpan, lengthMs: number, t: number, share = 0.5): TimeSpan {
  const length = Math.min(Math.max(lengthMs, SHORTEST_WINDOW_MS), whole.end - whole.start);
  const start = clamp(t - share * length, whole.start, whole.end - length);
  return { start, end: start + length };
}
