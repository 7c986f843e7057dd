import fc from "fast-check";
import { expect, it } from "vitest";

import { InputError } from "../errors/inputError";
import { openReplay } from "../replay/openReplay";
import { scriptedTrack } from "../testing/scriptedTrack";
import { runToEnd } from "../time/slices";
import { summarySchema } from "../tracker/summarySchema";
import { MAX_RECORD_SAMPLES, packSample, readRecord } from "./archiveRecord";

const fixes = scriptedTrack([{ sec: 20, kmh: 36, climbMs: -1 }]);
const { t } = fixes[0];
const RECORD = {
  flight: {
    id: "00000000-0000-4000-8000-000000000001",
    kind: "flight",
    origin: "recorded",
    state: "ended",
    startedAt: t,
    endedAt: t,
    taskId: null,
    title: "",
  },
  glider: "",
  notes: "",
  originalName: null,
  samples: [
    { kind: "qnh", t, hpa: 1020, origin: "manual" },
    ...fixes.map(packSample),
    { kind: "segmentMark", t, takeoffT: t, mark: "flight" },
  ],
};

const read = (text) => readRecord(new TextEncoder().encode(text));
const placesIn = (value, path = []) =>
  value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => [[...path, key], ...placesIn(value[key], [...path, key])])
    : [];

function changed(changes) {
  const record = structuredClone(RECORD);
  for (const [path, value] of changes) {
    const parent = path.slice(0, -1).reduce((within, key) => within?.[key], record);
    if (parent && typeof parent === "object") parent[path.at(-1)] = value;
  }
  return JSON.stringify(record);
}

it("gives an InputError or a flight that can be listed and replayed, whatever the text", () => {
  const value = fc.oneof(fc.jsonValue(), fc.double(), fc.constantFrom(1e300, -1, null));
  const places = placesIn(RECORD);
  const place = fc.oneof(fc.constantFrom(...places), fc.constantFrom(...places.slice(0, 12)));
  const changes = fc.array(fc.tuple(place, value), { maxLength: 2 });
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json(), { arbitrary: changes.map(changed), weight: 8 }),
      (text) => {
        let record;
        try {
          record = read(text);
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
          return;
        }
        expect(new Date(record.flight.startedAt).getTime()).not.toBeNaN();
        summarySchema.parse(runToEnd(openReplay(record.samples, "flight")).recording.summary);
      },
    ),
    { numRuns: 400 },
  );
});

it("refuses a date that no calendar holds", () => {
  expect(() => read(changed([[["flight", "startedAt"], 1e300]]))).toThrow("damaged");
});

it("refuses a flood of values without parsing it", () => {
  expect(() => read("{".repeat(2 * MAX_RECORD_SAMPLES))).toThrow("too much data");
});
