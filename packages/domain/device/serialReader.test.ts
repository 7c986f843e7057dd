import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { altitudeOfPressure } from "../altitude/atmosphere";
import { hasSamples, readSample } from "../testing/samples";
import { sentence } from "../testing/sentence";
import { decodeFanetFrame } from "./fanet";
import { PROFILES } from "./profiles";
import { readSerial } from "./serialReader";

const read = (text) => readSerial([], Buffer.from(`${text}\r\n`)).decoded;
const near = (value, digits = 1) => expect.closeTo(value, digits);
const kmh = (value) => near(value / 3.6, 3);

const VARIO_LINES = [
  [
    "$XCTRC,2015,8,11,10,56,23,80,48.62825,8.104885,129.4,0.01,322.76,-0.05,,,,997.79,77*66",
    129.5,
    { climbMs: -0.05, batteryPercent: 77 },
  ],
  [
    "$XCTRC,2026,10,15,9,52,20,0,0.000000,0.000000,128.66,0.00,0.0,0.20,,,,997.88,85*7c",
    128.7,
    { climbMs: 0.2, batteryPercent: 85 },
  ],
  ["$LXWP0,N,,119.9,0.16,,,,,,259,,*64", 119.9, { climbMs: 0.16 }],
  ["$LXWP0,Y,222.3,1665.5,1.71,,,,,,239,174,10.1*47", 1665.5, { climbMs: 1.71 }],
  ["$LXWP0,N,,,,,,,,,,,*6d", null, {}],
  [
    "$LK8EX1,98684,99999,-4,28,1100,*02",
    222.2,
    { climbMs: -0.04, temperatureC: 28, batteryPercent: 100 },
  ],
  ["$LK8EX1,93459,676,13,20,999,*2f", 676.4, { climbMs: 0.13, temperatureC: 20 }],
  ["$LK8EX1,99545,149,1,26,5.10*18", 149.2, { climbMs: 0.01, temperatureC: 26, batteryVolts: 5.1 }],
  ["$LK8EX1,99860,99999,9999,25,1000,*12", 122.7, { temperatureC: 25, batteryPercent: 0 }],
  ["$LK8EX1,999999,1500,-50,99,999*2A", 1500, { climbMs: -0.5 }],
  ["$LK8EX1,999999,99999,9999,99,999*3F", null, {}],
  ["PRS 17CBA", 326.3, {}],
  ["_PRS 00017CBA", 326.3, {}],
  ["BAT 1068", null, { batteryVolts: 4.2 }],
  ["TMP 231", null, { temperatureC: 23.1 }],
  ["$BFV,101325,123,23.1,85,0*69", 0, { climbMs: 1.23, temperatureC: 23.1, batteryPercent: 85 }],
  [
    "$BFX,101325,-50,18.5,40,12,3.84*74",
    0,
    { climbMs: -0.5, temperatureC: 18.5, batteryPercent: 40, batteryVolts: 3.84 },
  ],
];

const TRAFFIC_LINES = [
  ["$PFLAU,11,1,2,1,0,,0,,,*7C", { kind: "threat", level: 0, bearingDeg: null, distanceM: null }],
  [
    "$PFLAU,1,0,2,1,3,0,2,0,939*52",
    { level: 3, cause: "aircraft", bearingDeg: 0, aboveM: 0, distanceM: 939, address: null },
  ],
  [
    "$PFLAU,2,1,2,1,3,89,2,4,329,04C002*37",
    { level: 3, bearingDeg: 89, aboveM: 4, distanceM: 329, address: "04C002" },
  ],
  ["$PFLAU,1,0,2,1,1,0,3,0,950*5E", { level: 1, cause: "obstacle", distanceM: 950 }],
  [
    "$PFLAA,0,-1540,-1020,-1126,1,39103C!FJLKN,93,0,33,4.9,8*63",
    {
      kind: "flarm",
      address: "39103C",
      name: "FJLKN",
      northM: -1540,
      eastM: -1020,
      aboveM: -1126,
      trackDeg: 93,
      speedMs: 33,
      climbMs: 4.9,
    },
  ],
  ["$PFLAA,0,13895,,-413,1,39299C!FJKLR,,,,0.0,8*4F", { northM: 13895, eastM: null, aboveM: -413 }],
  ["$PFLAA,3,5,328,4,3,04C002!FAN_04C002,0,,0,0.0,6*61", { level: 3, address: "04C002" }],
  [
    "$PFLAA,0,120,-340,55,2,DD8F12,270,,9,1.8,7,1,0,-71.2*26",
    { address: "DD8F12", trackDeg: 270, climbMs: 1.8 },
  ],
  [
    "$PFLAA,0,80,60,-20,0,3A91C4,,,,,7*6D",
    { northM: 80, eastM: 60, trackDeg: null, speedMs: null, climbMs: null },
  ],
  [
    "$GPRMC,134749.60,A,4857.88170,N,00705.83929,E,35.9,270.6,281224,,,D*61",
    { kind: "receiver", lat: near(48.964695, 6), lon: near(7.097322, 5), altM: null },
  ],
  [
    "$GPGGA,134749.60,4857.88170,N,00705.83929,E,2,25,1.00,1452.0,M,47.2,M,,*63",
    { kind: "receiver", lat: near(48.964695, 6), altM: 1452 },
  ],
  [
    "$FNNGB,11,1FE3,Anna,1,46.68312,7.85210,2450,2.3,36.5,270*61",
    {
      kind: "fanet",
      address: "111FE3",
      name: "Anna",
      lat: 46.68312,
      lon: 7.8521,
      altM: 2450,
      climbMs: 2.3,
      speedMs: kmh(36.5),
      trackDeg: 270,
      onGround: false,
    },
  ],
  [
    "$FNNGB,11,d,,19,47.18261,8.52108,-1000,0.0,0.0,0*0A",
    { address: "11000D", name: null, altM: null, onGround: true },
  ],
  [
    "#FNF 20,C9E,1,0,1,B,601A43330F06B91100008C",
    {
      address: "200C9E",
      lat: near(47.182199, 5),
      lon: near(8.521061, 5),
      altM: 441,
      speedMs: 0,
      climbMs: 0,
      trackDeg: 196.875,
    },
  ],
  [
    "#FNF 11,1FE3,1,0,7,7,861A43310F0611",
    { address: "111FE3", lat: near(47.182606, 5), lon: near(8.521018, 5), onGround: true },
  ],
  [
    "#FNF 11,D,1,0,2,C,536B79747261787820332E30",
    { kind: "name", address: "11000D", name: "Skytraxx 3.0" },
  ],
  [
    "#FNF 1,1,1,0,1,B,536DD0D8C0CDEE9A9C71C0",
    {
      lat: near(-33.450003, 5),
      lon: near(-70.66, 5),
      altM: 3000,
      speedMs: kmh(70),
      climbMs: -1.5,
      trackDeg: 270,
    },
  ],
];

test.each(VARIO_LINES)(
  "%s is a pressure altitude of %d m and nothing from GNSS",
  (line, metres, values) => {
    const [{ hpa, ...rest }] = read(line);
    expect(hpa === null ? null : altitudeOfPressure(hpa)).toEqual(
      metres === null ? null : near(metres, 0.8),
    );
    const nothing = { climbMs: null, temperatureC: null, batteryPercent: null, batteryVolts: null };
    expect(rest).toEqual({ kind: "vario", ...nothing, ...values });
  },
);

test.each(TRAFFIC_LINES)("%s", (line, message) => {
  expect(read(line)).toMatchObject([message]);
});

test.each([
  [
    "a wrong checksum",
    "$XCTRC,2015,1,5,16,34,33,36,46.947508,7.453117,540.32,12.35,270.4,2.78,,,,964.93,98*67",
  ],
  ["no checksum", "$LK8EX1,98684,99999,-4,28,1100,"],
  ["a cut pressure", "PRS 17C"],
  ["a short payload", "#FNF 20,C9E,1,0,1,B,601A43330F06B911"],
  ["an endless line", "x".repeat(5000)],
])("%s is dropped and counted once, and the next line is read", (_what, line) => {
  expect(read(`${line}\r\nPRS 17CBA`)).toMatchObject(["junk", { hpa: 974.66 }]);
});

test.each(["$GPRMC,,V,,,,,,,,,,N*53", "BFV 9", "SET 1 2", "#FNR OK", sentence("constructor")])(
  "%s is sound but of no use",
  (line) => expect(read(line)).toEqual(["ignored"]),
);

test("a receiver's pressure altitude is read in feet, and is no vario's", () => {
  const [{ kind, hpa }] = read("$PGRMZ,4395,f,3*20");
  expect([kind, altitudeOfPressure(hpa)]).toEqual(["receiverPressure", near(1339.6)]);
});

test("sentences run together are both read, as is a name with commas and accents", () => {
  const neighbour = sentence("FNNGB,11,1,Zoë, B,1,46.5,7.9,2450,2.3,36.5,270");
  expect(read(`$LXWP0,N,,119.9,0.16,,,,,,259,,*64xx${neighbour}`)).toMatchObject([
    { climbMs: 0.16 },
    { name: "Zoë, B", altM: 2450 },
  ]);
});

test("binary values: pressure, and FANET frames with and without an extended header", () => {
  const pressure = PROFILES.find(({ characteristic }) => characteristic.startsWith("00002a6d"));
  expect(pressure.open()(Buffer.from("BEB60D00", "hex"))).toMatchObject([{ hpa: 898.75 }]);
  const name = { kind: "name", address: "062817", name: "Sky" };
  expect(decodeFanetFrame(Buffer.from("42061728536B79", "hex"))).toEqual(name);
  expect(decodeFanetFrame(Buffer.from("C20617283001020304050607536B79", "hex"))).toEqual(name);
});

test("where the bytes are cut never changes the result", () => {
  const lines = [...VARIO_LINES, ...TRAFFIC_LINES].map(([line]) => Buffer.from(`${line}\r\n`));
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...lines) },
    fc.uint8Array({ maxLength: 700, size: "max" }),
  );
  fc.assert(
    fc.property(
      fc.array(piece),
      fc.infiniteStream(fc.integer({ min: 1, max: 40 })),
      (pieces, sizes) => {
        const bytes = Buffer.concat(pieces);
        const decode = PROFILES[0].open();
        const decoded = [];
        for (let at = 0; at < bytes.length; ) {
          const size = sizes.next().value;
          decoded.push(...decode(bytes.subarray(at, at + size)));
          at += size;
        }
        expect(decoded).toEqual(readSerial([], bytes).decoded);
      },
    ),
  );
});

describe.skipIf(!hasSamples)("recordings", () => {
  const decodedOf = (name) => readSerial([], readSample(`devices/${name}`)).decoded;

  test("every published vario line is read", () => {
    expect(decodedOf("vario-lines.nmea").map(({ kind }) => kind)).toEqual(Array(11).fill("vario"));
  });

  test("FANET lines give positions and names, and other frames are no junk", () => {
    expect(new Set(decodedOf("fanet-fnf-lines.txt").map((each) => each.kind ?? each))).toEqual(
      new Set(["fanet", "name", "ignored"]),
    );
  });

  test("a FLARM flight gives its targets", () => {
    expect(
      decodedOf("flarm-rl-traffic.nmea").filter(({ kind }) => kind === "flarm").length,
    ).toBeGreaterThan(1900);
  });
});
