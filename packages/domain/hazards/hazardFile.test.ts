import fc from "fast-check";
import { expect, test } from "vitest";

import { createAirspace } from "../airspace/airspace";
import { InputError } from "../errors/inputError";
import { indexObstacles } from "../obstacle/obstacle";
import { MAX_ENTRIES } from "./fileLimits";
import { readHazardFile, readStoredHazardFile } from "./hazardFile";
import { noticedObstacles } from "./noticeEffects";

const NOTICE = (code, text) =>
  `W0001/26 NOTAMN\nQ) LSAS/Q${code}/V/BO/W/000/100/4624N00702E004\nA) LSAS B) 2602010000 C) 2602282359\nD) FEB 03-05 SR PLUS30-1200\nE) ${text}\nF) GND G) FL100`;
const VALID = [
  [
    "zones",
    "AC R\nAN Zürich\nAA 2026-08-06T05:00Z/NONE\nAL 300m AGL\nAH FL100\nV X=46:24:00 N 007:02:00 E\nV D=-\nDA 2,10,90\nDB 46:25:00 N 007:02:00 E, 46:23:00 N 007:02:00 E\nDP 46:20:00 N 007:00:00 E",
  ],
  ["notices", NOTICE("RTCA", "WI 462000N 0070000E - 463000N 0070000E - 463000N 0071000E")],
  ["notices", NOTICE("RDCA", "LS-D7 RADIUS 2NM CENTRE 462400N 0070200E")],
  ["notices", NOTICE("OBCE", "CABLE 462400N 0070200E 462430N 0070230E 40M AGL 1300M AMSL")],
  ["obstacles", 'type;lat;lon;lat2;lon2;top ft\n"cable";46,5;7,5;46,6;7,6;3.200'],
  [
    "obstacles",
    '{"features":[{"properties":{"height":40},"geometry":{"type":"LineString","coordinates":[[7.5,46.5,900],[7.6,46.6]]}}]}',
  ],
  [
    "obstacles",
    "<kml><Placemark><name>Mast</name><Point><altitudeMode>relativeToGround</altitudeMode><coordinates>7.5,46.5,40</coordinates></Point></Placemark></kml>",
  ],
  ["hotspots", "46.6,7.6,1750,96\n46.7,7.7,1500,40"],
];

function numbersIn(file) {
  const zones = createAirspace([file.zones], [{ ...file, datedAt: 0 }]).within([
    -999, -99, 999, 99,
  ]);
  const spans = indexObstacles([...file.obstacles, ...noticedObstacles(file.notices)])([
    -180, -90, 180, 90,
  ]);
  return [
    ...zones.flatMap(({ zone }) => [...zone.polygon, zone.floor.metres, zone.ceiling.metres]),
    ...spans.flatMap(({ to, obstacle }) => [
      to.lat,
      to.lon,
      obstacle.topM ?? 0,
      obstacle.heightM ?? 0,
    ]),
    ...file.hotspots.flatMap(Object.values),
  ];
}

test.each(VALID)(
  "damaged or arbitrary %s give finite figures or an InputError (%#)",
  (kind, text) => {
    expect(numbersIn(readHazardFile(kind, Buffer.from(text)))).not.toEqual([]);
    const junk = fc.oneof(
      fc.string({ maxLength: 3 }),
      fc.constantFrom("9e999", "-", "\n", "99", "0"),
    );
    const edits = fc.array(fc.tuple(fc.nat(text.length), fc.nat(6), junk), { maxLength: 3 });
    const damaged = edits.map((all) =>
      Buffer.from(
        all.reduce((now, [at, cut, put]) => now.slice(0, at) + put + now.slice(at + cut), text),
      ),
    );
    fc.assert(
      fc.property(fc.oneof({ weight: 5, arbitrary: damaged }, fc.uint8Array()), (bytes) => {
        try {
          return numbersIn(readHazardFile(kind, bytes)).every(Number.isFinite);
        } catch (error) {
          return error instanceof InputError;
        }
      }),
      { numRuns: 200 },
    );
  },
);

test("a file saved in Windows-1252 keeps its names", () => {
  expect(readHazardFile("zones", Buffer.from(VALID[0][1], "latin1")).zones[0].name).toBe("Zürich");
});

test("a file of too many entries is refused, but opens if it is stored already", () => {
  const bytes = Buffer.from(`46,7\n${"\n".repeat(MAX_ENTRIES)}`);
  expect(() => readHazardFile("hotspots", bytes)).toThrow("too many entries");
  expect(readStoredHazardFile("hotspots", bytes).hotspots).toHaveLength(1);
});
