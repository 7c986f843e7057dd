import fc from "fast-check";
import { zipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { InputError } from "../errors/inputError";
import { cellAt, cellName, cellNamedIn } from "../map/cell";
import { needsRefresh, packTiles, providerKey } from "../map/packs";
import { hasSamples, readSample } from "../testing/samples";
import { writePng } from "../testing/writePng";
import { DAY_MS } from "../time/durations";
import { readSrtm, readTerrainRgb } from "./heightGrid";
import { readSrtmFile } from "./readSrtmFile";
import { createTerrain } from "./terrain";

const CELL = { latFloor: 46, lonFloor: 7 };
const pack = (cell, kind) => ({ ...cell, kind, state: "ready", stored: { id: kind } });

test("cells are named by their south-west corner", () => {
  expect(cellName(cellAt({ lat: 40.4, lon: -3.7 }))).toBe("N40W004");
  expect(cellNamedIn("s01w004.SRTMGL1.hgt")).toEqual({ latFloor: -1, lonFloor: -4 });
});

test("a cell's packs hold the tiles that cover it", () => {
  expect(packTiles(CELL, "heights")).toHaveLength(63);
  expect(packTiles(CELL, "dark").filter(({ z }) => z === 12)).toHaveLength(234);
});

test("a pack wants a refresh after 30 days", () => {
  const provider = { origin: "http://localhost", token: "pk" };
  const old = { ...pack(CELL, "dark"), stored: { storedAt: 0, provider: providerKey(provider) } };
  expect([29, 31].map((days) => needsRefresh(old, provider, days * DAY_MS))).toEqual([false, true]);
});

test("a void, a damaged file and a place without a pack are unknown", async () => {
  const file = Buffer.alloc(2 * 1201 ** 2, Buffer.from([0x03, 0xe8]));
  file.writeInt16BE(-32768, 2 * (600 * 1201 + 600));
  const packs = [pack(CELL, "srtm"), pack({ latFloor: 47, lonFloor: 7 }, "heights")];
  const terrain = createTerrain(packs, async () => file);
  const places = [46.2, 46.5001, 47.5, 48.5].map((lat) => ({ lat, lon: 7.5 }));
  expect(await terrain.heightsAlong(places)).toEqual([1000, null, null, null]);
});

const damaged = (whole) =>
  fc.oneof(
    fc.uint8Array(),
    fc.nat(whole.length).map((length) => whole.subarray(0, length)),
    fc
      .tuple(fc.nat(whole.length - 1), fc.nat(255))
      .map(([at, byte]) => Uint8Array.from(whole).fill(byte, at, at + 1)),
  );

test("a damaged tile gives its own heights or an InputError", () => {
  const png = writePng(8, (x, y) => [1, 157, x * y, 255]);
  const heights = (grid) => Array.from({ length: 64 }, (_, at) => grid.metresAt(at % 8, at >> 3));
  const whole = heights(readTerrainRgb(png));
  fc.assert(
    fc.property(damaged(png), (bytes) => {
      try {
        return `${heights(readTerrainRgb(bytes))}` === `${whole}`;
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    { numRuns: 300 },
  );
});

test("a damaged SRTM zip gives a whole cell or an InputError", async () => {
  const zip = zipSync({ "N46E007.hgt": new Uint8Array(2 * 1201 ** 2) });
  await fc.assert(
    fc.asyncProperty(damaged(zip), (bytes) =>
      readSrtmFile("N46E007.hgt.zip", bytes).then(
        (read) => read.bytes.length === 2 * 1201 ** 2,
        (error) => error instanceof InputError,
      ),
    ),
    { numRuns: 25 },
  );
});

describe.skipIf(!hasSamples)("real terrain", () => {
  const expected = () => JSON.parse(readSample("terrain/expected.json").toString());

  test("terrain-RGB tiles", async () => {
    for (const { tile, pixel, metres, lat, lon } of expected().rgb) {
      const png = readSample(`terrain/rgb/${tile}.png`);
      expect(readTerrainRgb(png).metresAt(...pixel)).toBeCloseTo(metres);
      if (!tile.startsWith("11/")) continue;
      const name = `elevation-${tile.replaceAll("/", "-")}`;
      const terrain = createTerrain([pack(cellAt({ lat, lon }), "heights")], async (_, file) =>
        file === name ? png : null,
      );
      const [between] = await terrain.heightsAlong([{ lat, lon }]);
      expect(Math.abs(between - metres)).toBeLessThan(15);
    }
  });

  test("a zipped SRTM cell", async () => {
    const { file, samples, voids, side } = expected().hgt;
    const { cell, bytes } = await readSrtmFile(file, readSample(`terrain/${file}`));
    const terrain = createTerrain([pack(cell, "srtm")], async () => bytes);
    expect(await terrain.heightsAlong(samples)).toEqual(
      samples.map(({ metres }) => expect.closeTo(metres)),
    );
    const { metresAt } = readSrtm(bytes);
    let unknown = 0;
    for (let at = 0; at < side ** 2; at++)
      unknown += Number(Number.isNaN(metresAt(at % side, Math.floor(at / side))));
    expect(unknown).toBe(voids);
  });
});
