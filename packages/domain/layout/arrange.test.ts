import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { anyLayout } from "../testing/layouts";
import { METRIC_UNITS } from "../units/units";
import { addTile, placeTile, withPageMoved, withTiles } from "./arrange";
import { BUILT_IN_IDS, builtInPage, shippedLayout } from "./builtIns";
import { changesBetween } from "./compare";
import { freeCellCount, shifted } from "./grid";
import { readLayout, writeLayout } from "./layoutFile";
import { ringSpacing } from "./rangeRings";

const thermal = builtInPage("thermal").tiles;
const VARIO = 2;
const cellsOf = (tiles, type) => {
  const { x, y, w, h } = tiles.find((tile) => tile.type === type);
  return [x, y, w, h];
};
const expectValid = (tiles) =>
  expect(readLayout(writeLayout({ pages: [{ tiles }] })).pages).toEqual([{ tiles }]);
const singles = Array.from({ length: 32 }, (_, cell) => ({
  type: "clock",
  x: cell % 4,
  y: cell >> 2,
  w: 1,
  h: 1,
}));

describe("a drop on a full page", () => {
  it("swaps with the tiles there, which keep their sizes and order", () => {
    const tiles = placeTile(thermal, VARIO, { x: 2, y: 1, w: 2, h: 2 });
    expect(["vario", "speed", "glide", "wind"].map((type) => cellsOf(tiles, type))).toEqual([
      [2, 1, 2, 2],
      [0, 1, 1, 1],
      [1, 1, 1, 1],
      [0, 2, 2, 1],
    ]);
  });

  it("shrinks a larger tile no more than it must", () => {
    const tiles = placeTile(thermal, VARIO, { x: 0, y: 2, w: 2, h: 2 });
    expect(cellsOf(tiles, "radar")).toEqual([0, 4, 4, 3]);
  });

  it("always lands exactly, and loses no tile", () => {
    const shift = fc.double({ min: -9, max: 9, noNaN: true });
    fc.assert(
      fc.property(anyLayout, fc.nat(), shift, shift, ({ pages: [{ tiles }] }, pick, dx, dy) => {
        fc.pre(tiles.length > 0);
        const index = pick % tiles.length;
        const target = shifted(tiles[index], dx, dy);
        const placed = placeTile(tiles, index, target);
        expect(placed[index]).toMatchObject(target);
        expect(placed.map(({ type }) => type)).toEqual(tiles.map(({ type }) => type));
        expectValid(placed);
      }),
      { numRuns: 300 },
    );
  });
});

it("adds to a full page at the cost of its largest tile", () => {
  const tiles = addTile(thermal, "clock", { w: 2, h: 1 });
  expect(cellsOf(tiles, "radar")).toEqual([0, 3, 4, 3]);
  expect(cellsOf(tiles, "clock")).toEqual([0, 6, 2, 1]);
});

it("refuses to grow or add only when a tile would have no cell", () => {
  expect(placeTile(singles, 0, { x: 0, y: 0, w: 2, h: 1 })).toBeNull();
  expect(addTile(singles, "vario", { w: 1, h: 1 })).toBeNull();
  expectValid(placeTile(singles.slice(0, 31), 0, { x: 0, y: 0, w: 2, h: 1 }));
});

describe("the built-in screens", () => {
  it.each(BUILT_IN_IDS)("%s fills the grid and has a menu", (id) => {
    const { tiles } = builtInPage(id);
    expectValid(tiles);
    expect(freeCellCount(tiles)).toBe(0);
    expect(tiles.map(({ type }) => type)).toContain("menu");
  });

  it("are ten different sets of tiles, which nothing can damage", () => {
    const sets = BUILT_IN_IDS.map((id) =>
      String(
        builtInPage(id)
          .tiles.map(({ type }) => type)
          .sort(),
      ),
    );
    expect(new Set(sets).size).toBe(10);
    builtInPage("thermal").tiles[0].x = 3;
    expect(builtInPage("thermal").tiles[0].x).toBe(0);
  });
});

it("says what changed between two layouts", () => {
  const shipped = shippedLayout();
  const changesOf = (tiles) => changesBetween(shipped, withTiles(shipped, 0, tiles));
  expect(changesOf([...thermal].reverse())).toEqual([]);
  expect(changesOf(addTile(thermal, "clock", { w: 2, h: 1 }))).toEqual([
    { kind: "added", type: "clock" },
    { kind: "resized", type: "radar" },
  ]);
  expect(changesOf([{ ...thermal[1], unit: "ft", x: 0 }, ...thermal.slice(2)])).toEqual([
    { kind: "removed", type: "baroAlt" },
    { kind: "moved", type: "gnssAlt" },
    { kind: "adjusted", type: "gnssAlt" },
  ]);
  expect(changesBetween(shipped, withPageMoved(shipped, 0, 2))).toEqual([
    { kind: "pagesReordered" },
  ]);
  expect(changesBetween(shipped, { pages: shipped.pages.slice(1) })).toEqual([
    { kind: "pageRemoved" },
  ]);
});

it("spaces range rings by a round number of the pilot's units", () => {
  expect(ringSpacing(137, METRIC_UNITS)).toEqual({ spacingM: 100, unit: "m" });
  expect(ringSpacing(2200, METRIC_UNITS)).toEqual({ spacingM: 2000, unit: "km" });
  expect(ringSpacing(170, { ...METRIC_UNITS, altitude: "ft" }).spacingM).toBeCloseTo(152.4);
});
