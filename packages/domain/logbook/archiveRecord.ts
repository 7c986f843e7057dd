import { strFromU8 } from "fflate";
import * as z from "zod";

import { gnssAltitude, pressureAltitude } from "../altitude/references";
import type { Fix } from "../track/fix";
import { flightSchema } from "../track/flight";
import { pilotInputSchema, type StoredSample } from "../tracker/samples";
import { archiveTooLarge, damagedArchive } from "./zipReader";

export const MAX_RECORD_BYTES = 50_000_000;
/** Nearly six days at a fix a second. */
export const MAX_RECORD_SAMPLES = 500_000;
export const MAX_RECORD_INPUTS = 10_000;
export const MAX_RECORD_TEXT = 100_000;
const VALUES_IN_FIX = 9;
/** For the details around the samples, and their text. */
const SPARE_VALUES = 100;
const LATEST_T = Date.UTC(2200, 0);
/** Far beyond any height, speed or error, and safe to square. */
const LARGEST_READING = 1e15;

const text = z.string().max(MAX_RECORD_TEXT);
const time = z.number().min(0).max(LATEST_T);

const recordSchema = z.object({
  flight: flightSchema.extend({
    state: z.enum(["ended", "uploaded"]),
    startedAt: time,
    endedAt: time.nullable(),
    taskId: text.nullable(),
    title: text,
  }),
  glider: text,
  notes: text,
  originalName: text.nullable(),
  samples: z.array(z.unknown()),
});

export type FlightRecord = Omit<z.infer<typeof recordSchema>, "samples"> & {
  /** With an original, only the pilot's inputs. */
  samples: readonly StoredSample[];
};

export function packSample(sample: StoredSample): unknown {
  if (sample.kind !== "fix") return sample;
  const { t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM } = sample;
  return [t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM];
}

function reading(value: unknown): number | null {
  return value === null ? null : between(-LARGEST_READING, LARGEST_READING, value);
}

function between(min: number, max: number, value: unknown): number {
  if (typeof value === "number" && value >= min && value <= max) return value;
  throw damagedArchive();
}

// Checked by hand: a schema for each of millions of fixes would take minutes on a phone.
function unpackFix(row: unknown[]): Fix {
  return {
    kind: "fix",
    t: between(0, LATEST_T, row[0]),
    lat: between(-90, 90, row[1]),
    lon: between(-180, 180, row[2]),
    gnssAlt: gnssAltitude(reading(row[3])),
    baroAlt: pressureAltitude(reading(row[4])),
    speed: reading(row[5]),
    heading: reading(row[6]),
    accuracyM: reading(row[7]),
    altAccuracyM: reading(row[8]),
  };
}

export function orDamaged<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch {
    throw damagedArchive();
  }
}

const [COMMA, OPEN_LIST, OPEN_OBJECT] = [44, 91, 123];

/** Parsed, a text of nothing but `{},` takes twenty times its size, so this counts first. */
function checkValueCount(bytes: Uint8Array): void {
  let nestings = 0;
  let values = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === COMMA) values++;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) nestings++;
  }
  const mostNestings = MAX_RECORD_SAMPLES + SPARE_VALUES;
  if (nestings > mostNestings || values > mostNestings * VALUES_IN_FIX) throw archiveTooLarge();
}

export function readRecord(bytes: Uint8Array): FlightRecord {
  checkValueCount(bytes);
  const { samples: rows, ...rest } = orDamaged(() =>
    recordSchema.parse(JSON.parse(strFromU8(bytes))),
  );
  const inputs = rows.reduce((count: number, row) => count + Number(!Array.isArray(row)), 0);
  if (rows.length > MAX_RECORD_SAMPLES || inputs > MAX_RECORD_INPUTS) throw archiveTooLarge();
  const samples = orDamaged(() =>
    rows.map((row) => (Array.isArray(row) ? unpackFix(row) : pilotInputSchema.parse(row))),
  );
  return { ...rest, samples };
}
