import { describe, expect, it } from "vitest";

import { readIgc } from "../igc/readIgc";
import { hasSamples, readSample } from "../testing/samples";
import { trackRecording } from "./summary";

const files = hasSamples ? JSON.parse(String(readSample("igc/expected.json"))).files : {};

/** Where the raw extremes are not what a pilot should be shown. */
const CORRECTED = {
  // Two fixes read 2,760 m above their neighbours.
  g02: { gnssAlt: { min: 186, max: 2875 } },
  // After 15 s its positions wander, and then leap by thousands of kilometres each minute.
  g12: { baroAlt: { min: 1912, max: 1934 }, gnssAlt: { min: 2070, max: 2096 } },
  g20: { baroAlt: null },
  // The file declares ellipsoid heights.
  g23: { gnssAlt: { min: expect.closeTo(1076, 0), max: expect.closeTo(3802, 0) } },
};
const SOURCES = {
  g02: { baro: "absent", gnss: "ok" },
  g20: { baro: "duplicated", gnss: "ok" },
  g27: { baro: "ok", gnss: "absent" },
};

describe.skipIf(!hasSamples)("real flights", () => {
  it.each(Object.entries(files))("%s", async (name, expected) => {
    const id = name.slice(0, 3);
    const { summary } = trackRecording((await readIgc(readSample(`igc/${name}`))).fixes, "flight");

    const times = summary.segments.flatMap(({ takeoffT, landingT, landed }) =>
      landed ? [takeoffT, landingT] : [takeoffT],
    );
    expect(times).toHaveLength(expected.guardedRule.length);
    for (const [index, { time }] of expected.guardedRule.entries()) {
      expect(Math.abs(times[index] - Date.parse(time))).toBeLessThanOrEqual(10_000);
    }
    expect(summary.segments.filter(({ groundTravel }) => groundTravel)).toEqual([]);
    expect(summary).toMatchObject({
      baroAlt: expected.baroAlt,
      gnssAlt: expected.gnssAlt,
      sources: SOURCES[id] ?? {},
      ...CORRECTED[id],
    });
  });
});
