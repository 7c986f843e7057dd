import fc from "fast-check";
import { expect, it } from "vitest";

import { InputError } from "../errors/inputError";
import { anyLayout } from "../testing/layouts";
import { shippedLayout } from "./builtIns";
import { checkLayoutSize, readLayout, writeLayout } from "./layoutFile";

const tile = { type: "vario", x: 0, y: 0, w: 2, h: 2 };
const fileOf = (tiles, version = 1) =>
  JSON.stringify({ format: "glider-layout", version, pages: [{ tiles }] });

it("reads back every layout exactly, unknown tiles and options too", () => {
  fc.assert(
    fc.property(anyLayout, fc.constantFrom(0, 2), (layout, indent) => {
      expect(readLayout(writeLayout(layout, indent))).toEqual(layout);
    }),
  );
});

it("reads version 1 as it was first written", () => {
  const text =
    '{"format":"glider-layout","version":1,"pages":[{"builtIn":"race","tiles":[{"type":"map","x":0,"y":1,"w":4,"h":2,"unit":"kt","options":{"wide":true}}]}]}';
  expect(readLayout(text).pages).toEqual([
    {
      builtIn: "race",
      tiles: [{ type: "map", x: 0, y: 1, w: 4, h: 2, unit: "kt", options: { wide: true } }],
    },
  ]);
});

it.each([
  ["notJson", "", {}],
  ["notJson", fileOf([tile]).slice(0, -9), {}],
  ["notLayout", '{"pages":[]}', {}],
  ["notJson", "[".repeat(200_000), {}],
  ["newer", fileOf([], 2), {}],
  ["invalid", '{"format":"glider-layout","version":1,"pages":[]}', { field: "pages" }],
  ["invalid", fileOf([{ ...tile, w: 1.5 }]), { field: "pages[0].tiles[0].w" }],
  ["offGrid", fileOf([{ ...tile, x: 3 }]), { page: 1, tile: "vario" }],
  ["offGrid", fileOf([{ ...tile, h: 0 }]), { page: 1, tile: "vario" }],
  ["overlap", fileOf([tile, { ...tile, type: "wind", y: 1 }]), { page: 1, tile: "wind" }],
])("refuses a bad file as %s (%#)", (code, text, details) => {
  expect(() => readLayout(text)).toThrow(expect.objectContaining({ code, details }));
});

it("refuses any other text or JSON with a reason", () => {
  const headed = fc
    .jsonValue()
    .map((pages) => JSON.stringify({ format: "glider-layout", version: 1, pages }));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.json(), headed), (text) => {
      expect(() => readLayout(text)).toThrow(InputError);
    }),
  );
});

it("either reads a mangled file as a valid layout or refuses it", () => {
  const text = writeLayout(shippedLayout());
  const patch = fc.oneof(fc.string({ maxLength: 4 }), fc.integer().map(String), fc.json());
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(3), patch, (at, cut, inserted) => {
      let layout = null;
      try {
        layout = readLayout(text.slice(0, at) + inserted + text.slice(at + cut));
      } catch (error) {
        expect(error).toBeInstanceOf(InputError);
      }
      if (layout) expect(writeLayout(readLayout(writeLayout(layout)))).toBe(writeLayout(layout));
    }),
    { numRuns: 500 },
  );
});

it("a file over 1 MB is refused, but a stored layout that large opens", () => {
  const text = fileOf([tile]).padEnd(1_000_001);
  expect(() => checkLayoutSize(text.length)).toThrow(expect.objectContaining({ code: "tooLarge" }));
  expect(readLayout(text).pages).toHaveLength(1);
});
