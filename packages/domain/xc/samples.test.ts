import { describe, expect, it } from "vitest";

import { readIgc } from "../igc/readIgc";
import { itemsWithin } from "../replay/timeline";
import { hasSamples, readSample } from "../testing/samples";
import { runToEnd } from "../time/slices";
import { trackRecording } from "../tracker/summary";
import { scoreFlights } from "./scoreFlights";
import { scoreRecording } from "./scoreRecording";

const files = hasSamples ? JSON.parse(String(readSample("igc/expected.json"))).files : {};
const usable = Object.entries(files).filter(([, { xcontest }]) => xcontest.usable);
/** The peer scores the time before these takeoffs too, and in g11 the walk between two flights. */
const OTHER_FLIGHTS = /^g1[13]/;

describe.skipIf(!hasSamples)("the sample files' scores", () => {
  it.each(usable)("%s", async (name, { xcontest, peerFlights }) => {
    const recording = trackRecording((await readIgc(readSample(`igc/${name}`))).fixes, "flight");
    const windows = peerFlights.map(({ launch, landing }) =>
      itemsWithin(recording.fixes, { start: Date.parse(launch), end: Date.parse(landing) }),
    );
    const { points } = runToEnd(
      OTHER_FLIGHTS.test(name) ? scoreFlights(windows) : scoreRecording(recording),
    );
    expect(Math.abs(points - xcontest.score)).toBeLessThanOrEqual(
      Math.max(0.05, xcontest.score / 100),
    );
  });
});
