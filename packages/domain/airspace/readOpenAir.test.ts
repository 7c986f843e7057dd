import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { InputError } from "../errors/inputError";
import { distanceM } from "../geo/sphere";
import { readHazardFile } from "../hazards/hazardFile";
import { hasSamples, readSample } from "../testing/samples";
import { readLimit } from "./limit";
import { readOpenAir } from "./readOpenAir";
import { isActive } from "./zone";

const zone = (extra = "", shape = "V X=46:00:00 N 007:00:00 E\nDC 1") =>
  `AC D\nAN Test\nAL GND\nAH FL100\n${extra}\n${shape}\n`;
const only = (text) => readOpenAir(text).zones[0];

test.each([
  ["GND AMSL", "surface", 0],
  ["10000 ft", "sea", 3048],
  ["1500m AMSL", "sea", 1500],
  ["1000MSL", "sea", 304.8],
  ["300M AGL", "ground", 300],
  ["1000ft GND", "ground", 304.8],
  ["fl 065", "standard", 1981.2],
  ["UNLIM", "unlimited", 0],
])("the limit %s keeps its reference", (text, reference, metres) => {
  expect(readLimit(text)).toEqual({ reference, metres: expect.closeTo(metres) });
});

test("a bad zone is listed by line and its neighbours are kept", () => {
  const { zones, skipped } = readOpenAir(zone() + zone("", "DP 46:99:00 N 007:00:00 E") + zone());
  expect(zones).toHaveLength(2);
  expect(skipped).toEqual([{ line: 13, name: "Test", reason: "position" }]);
});

test.each([
  ["+", 1],
  ["-", -1],
])("an arc with D=%s bulges to its own side", (direction, side) => {
  const arcs = ["DB 46:01:00N 007:00:00E, 45:59:00N 007:00:00E", "DA 1,0,180"];
  for (const record of arcs) {
    const { polygon } = only(zone("", `V D=${direction}\nV X=46:00.000N 007:00.000E\n${record}`));
    const middle = 2 * Math.floor(polygon.length / 4);
    const point = { lon: polygon[middle], lat: polygon[middle + 1] };
    expect(Math.sign(point.lon - 7)).toBe(side);
    expect(distanceM(point, { lat: 46, lon: 7 })).toBeCloseTo(1852, -1);
  }
});

test("activation follows AA, and an unreadable one counts as active", () => {
  const activeAt = (extra, time) => isActive(only(zone(extra)), Date.parse(time));
  const day = "AA 2026-08-06T05:00Z/2026-08-06T24:00Z";
  expect(activeAt(day, "2026-08-06T23:59Z")).toBe(true);
  expect(activeAt(day, "2026-08-07T00:00Z")).toBe(false);
  expect(activeAt("AA NONE", "2026-08-06T12:00Z")).toBe(false);
  expect(activeAt("AA NONE/2026-01-01T00:00Z", "2020-01-01T00:00Z")).toBe(true);
  expect(activeAt("AA weekdays", "2026-08-06T12:00Z")).toBe(true);
});

test.each(["zones", "notices", "obstacles", "hotspots"])(
  "damaged %s give finite numbers or an InputError",
  (kind) => {
    const pieces = [
      ...zone("AA NONE").split("\n"),
      ...["DP 46:00:00 N 007:00:00 E", "DB 46:00:00N 7:00:00E,46:00:00N 7:00:00E", "DA 1,2,3"],
      ...[
        "A0001/26 NOTAMN",
        "Q) LSAS/QRRCA/V/BO/W/000/148/4624N00702E004",
        "B) 2601010000",
        "D) SR-SS",
      ],
      ...["lat,lon,height", "46,7,30", '{"features":[null]}', "<kml><Placemark/></kml>", "<"],
    ];
    const lines = fc.array(
      fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...pieces) }, fc.string()),
      { maxLength: 25, size: "max" },
    );
    fc.assert(
      fc.property(lines, (chosen) => {
        try {
          const { zones, obstacles, hotspots } = readHazardFile(
            kind,
            Buffer.from(chosen.join("\n")),
          );
          const points = [...obstacles.flatMap((obstacle) => obstacle.points), ...hotspots];
          return [
            ...zones.flatMap(({ polygon }) => polygon),
            ...points.map(({ lat, lon }) => lat + lon),
          ].every(Number.isFinite);
        } catch (error) {
          return error instanceof InputError;
        }
      }),
    );
  },
);

describe.skipIf(!hasSamples)("real files", () => {
  test("every zone is read", () => {
    const { files } = JSON.parse(readSample("airspace/expected.json").toString());
    for (const [name, expected] of Object.entries(files)) {
      const { zones, skipped } = readHazardFile("zones", readSample(`airspace/${name}`));
      expect(skipped).toEqual([]);
      expect(zones).toHaveLength(expected.zones);
      expect(zones.filter((read) => read.class === "D")).toHaveLength(expected.byAC.D);
    }
  });
});
