import { sameCells } from "./grid";
import type { Layout, Page, Tile } from "./layout";

function settingsKey({ unit, options = {} }: Tile): string {
  return JSON.stringify([unit, Object.entries(options).sort()]);
}

function tileKey(tile: Tile): string {
  return JSON.stringify([tile.type, tile.x, tile.y, tile.w, tile.h, settingsKey(tile)]);
}

/** A page never changes, and the list of earlier layouts compares each with many others. */
const pageKeys = new WeakMap<Page, string>();

function pageKey(page: Page): string {
  const key = pageKeys.get(page) ?? JSON.stringify([page.builtIn, page.tiles.map(tileKey).sort()]);
  pageKeys.set(page, key);
  return key;
}

export function samePage(a: Page, b: Page): boolean {
  return a === b || pageKey(a) === pageKey(b);
}

export function sameLayout(a: Layout, b: Layout): boolean {
  if (a.pages.length !== b.pages.length) return false;
  return a.pages.every((page, index) => b.pages[index] && samePage(page, b.pages[index]));
}

export type Change =
  | { kind: "added" | "removed" | "moved" | "resized" | "adjusted"; type: string }
  | { kind: "pageAdded" | "pageRemoved" | "pagesReordered" };

/** Pairs items of two lists, by the strictest test first. Pairs come in the order of `after`. */
function pairUp<Item>(before: Item[], after: Item[], tests: ((a: Item, b: Item) => boolean)[]) {
  const unpaired = new Map(before.entries());
  const partners = new Map<number, [index: number, item: Item]>();
  for (const matches of tests) {
    for (const [index, item] of after.entries()) {
      const partner = !partners.has(index) && [...unpaired].find(([, old]) => matches(old, item));
      if (!partner) continue;
      partners.set(index, partner);
      unpaired.delete(partner[0]);
    }
  }
  return {
    pairs: after.flatMap((now, index) => {
      const partner = partners.get(index);
      return partner ? [{ oldIndex: partner[0], old: partner[1], now }] : [];
    }),
    added: after.filter((_, index) => !partners.has(index)),
    removed: [...unpaired.values()],
  };
}

function tileChanges(before: Page, after: Page): Change[] {
  const { pairs, added, removed } = pairUp(before.tiles, after.tiles, [
    (a, b) => a.type === b.type && sameCells(a, b),
    (a, b) => a.type === b.type,
  ]);
  const changes: Change[] = [];
  for (const { type } of added) changes.push({ kind: "added", type });
  for (const { type } of removed) changes.push({ kind: "removed", type });
  const resized: Change[] = [];
  for (const { old, now } of pairs) {
    const { type } = now;
    if (old.w !== now.w || old.h !== now.h) resized.push({ kind: "resized", type });
    else if (!sameCells(old, now)) changes.push({ kind: "moved", type });
    if (settingsKey(old) !== settingsKey(now)) changes.push({ kind: "adjusted", type });
  }
  return [...changes, ...resized];
}

/** What makes `after` differ from `before`, pages first. */
export function changesBetween(before: Layout, after: Layout): Change[] {
  const { pairs, added, removed } = pairUp(before.pages, after.pages, [
    samePage,
    (a, b) => a.builtIn === b.builtIn,
  ]);
  const changes: Change[] = [];
  if (added.length > 0) changes.push({ kind: "pageAdded" });
  if (removed.length > 0) changes.push({ kind: "pageRemoved" });
  if (pairs.some(({ oldIndex }, at) => oldIndex < (pairs[at - 1]?.oldIndex ?? 0))) {
    changes.push({ kind: "pagesReordered" });
  }
  return [...changes, ...pairs.flatMap(({ old, now }) => tileChanges(old, now))];
}
