import { expect, test } from "vitest";

import { missingPacks, offlineCells, type Pack, type PackKind, showsOffline } from "./packs";
import { mapStyleSchema } from "./styles";

const CELL = { latFloor: 46, lonFloor: 7 };
const STORED = { id: "pack", bytes: 1, storedAt: 0, provider: null };

const ready = (kind: PackKind): Pack => ({ ...CELL, kind, state: "ready", stored: STORED });
const offlineStyles = (...packs: Pack[]) =>
  offlineCells(packs).flatMap((cell) =>
    mapStyleSchema.options.filter((style) => showsOffline(cell, style)),
  );

test("a cell is offline only in the styles whose tiles it holds", () => {
  expect(offlineStyles(ready("topographic"), ready("heights"))).toEqual(["topographic"]);
  expect(offlineStyles(ready("terrain"))).toEqual(["topographic", "terrain"]);
  expect(offlineStyles(ready("srtm"))).toEqual([]);
});

test("a failed refresh leaves a cell offline, and a failed first download does not", () => {
  expect(offlineStyles({ ...ready("dark"), state: "failed" })).toEqual(["dark"]);
  expect(offlineStyles({ ...ready("dark"), state: "failed", stored: null })).toEqual([]);
});

test("a second style needs no second download of the heights", () => {
  const packs = [ready("heights"), ready("dark")];
  expect(missingPacks(CELL, "satellite", packs)).toEqual([{ ...CELL, kind: "satellite" }]);
  expect(missingPacks({ ...CELL, lonFloor: 8 }, "dark", packs)).toHaveLength(2);
});
