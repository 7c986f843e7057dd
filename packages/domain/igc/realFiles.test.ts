import IGCParser from "igc-parser";
import { describe, expect, it } from "vitest";

import { hasSamples, readSample } from "../testing/samples";
import { sharedFixes, trackRecording } from "../tracker/summary";
import { readIgc } from "./readIgc";
import { writeIgc } from "./writeIgc";

const files = hasSamples ? JSON.parse(String(readSample("igc/expected.json"))).files : {};

const within = (a, b, slack) => (a === null || b === null ? a === b : Math.abs(a - b) <= slack);
const isSameFix = (a, b) =>
  a.t === b.t &&
  within(a.lat, b.lat, 1e-6) &&
  within(a.lon, b.lon, 1e-6) &&
  within(a.baroAlt, b.baroAlt, 0.5) &&
  within(a.gnssAlt, b.gnssAlt, 0.5);
const flightsOf = ({ summary }) =>
  summary.segments.map(({ takeoffT, landingT }) => [takeoffT, landingT]);

describe.skipIf(!hasSamples)("an export reads back as the same fixes and flights", () => {
  it.each(Object.keys(files))("%s", async (name) => {
    const file = await readIgc(readSample(`igc/${name}`));
    const tracked = trackRecording(file.fixes, file.kind);
    const fixes = sharedFixes(tracked);
    const text = writeIgc(fixes, file);
    expect(IGCParser.parse(text).fixes).toHaveLength(fixes.length);

    const again = trackRecording((await readIgc(Buffer.from(text))).fixes, file.kind);
    expect(again.fixes).toHaveLength(fixes.length);
    expect(again.fixes.filter((fix, at) => !isSameFix(fix, fixes[at]))).toEqual([]);
    expect(flightsOf(again)).toEqual(flightsOf(tracked));
  });
});
