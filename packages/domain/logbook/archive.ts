import { strFromU8, strToU8 } from "fflate";
import * as z from "zod";

import { gnssAltitude, pressureAltitude } from "../altitude/references";
import { InputError } from "../errors/inputError";
import { MAX_IGC_BYTES } from "../igc/readIgc";
import type { Fix } from "../track/fix";
import { flightSchema } from "../track/flight";
import { pilotInputSchema, type StoredSample } from "../tracker/samples";
import { type ByteSource, damagedArchive, listZip, type ZipEntry } from "./zipReader";
import { createZipWriter } from "./zipWriter";

const VERSION = 1;
const MANIFEST = "logbook.json";
const MAX_MANIFEST_BYTES = 100_000;
const MAX_RECORD_BYTES = 100_000_000;
const RECORD_NAME = /(^|\/)flights\/[^./][^/]*\.json$/;
/** macOS adds a hidden twin of every file to the zips that it makes. */
const IGC_NAME = /(^|\/)[^./][^/]*\.igc$/i;
const LATEST_T = Date.UTC(2200, 0);

const manifestSchema = z.object({ format: z.literal("glider-logbook"), version: z.int() });

const recordSchema = z.object({
  flight: flightSchema.extend({ state: z.enum(["ended", "uploaded"]) }),
  glider: z.string(),
  notes: z.string(),
  originalName: z.string().nullable(),
  samples: z.array(z.unknown()),
});

export type ArchivedFlight = Omit<z.infer<typeof recordSchema>, "originalName" | "samples"> & {
  /** With an original, only the pilot's inputs. */
  samples: readonly StoredSample[];
  original: { name: string; bytes: Uint8Array } | null;
};

/** A zip without our manifest is taken as a bundle of IGC files. */
export type ArchiveItem = { name: string } & (
  | { readFlight: () => Promise<ArchivedFlight> }
  | { readIgcBytes: () => Promise<Uint8Array> }
);

function packSample(sample: StoredSample): unknown {
  if (sample.kind !== "fix") return sample;
  const { t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM } = sample;
  return [t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM];
}

function reading(value: unknown): number | null {
  if (value === null || typeof value === "number") return value;
  throw damagedArchive();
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

const jsonBytes = (value: unknown) => strToU8(JSON.stringify(value));

/** Passes the archive to `append` piece by piece, as flights are added. */
export function createArchiveWriter(append: (part: Uint8Array) => void) {
  const zip = createZipWriter(append);
  zip.add(MANIFEST, jsonBytes({ format: "glider-logbook", version: VERSION }));
  return {
    add({ samples, original, ...rest }: ArchivedFlight): void {
      const { id, startedAt } = rest.flight;
      const path = `flights/${new Date(startedAt).toISOString().slice(0, 10)}-${id}`;
      const originalName = original?.name ?? null;
      zip.add(
        `${path}.json`,
        jsonBytes({ ...rest, originalName, samples: samples.map(packSample) }),
      );
      if (original) zip.add(`${path}.igc`, original.bytes);
    },
    end: zip.end,
  };
}

function orDamaged<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch {
    throw damagedArchive();
  }
}

async function readFlight(record: ZipEntry, igc: ZipEntry | undefined): Promise<ArchivedFlight> {
  const text = strFromU8(await record.read(MAX_RECORD_BYTES));
  const {
    originalName,
    samples: rows,
    ...rest
  } = orDamaged(() => recordSchema.parse(JSON.parse(text)));
  const samples = orDamaged(() =>
    rows.map((row) => (Array.isArray(row) ? unpackFix(row) : pilotInputSchema.parse(row))),
  );
  if (originalName === null) return { ...rest, samples, original: null };
  if (!igc) throw damagedArchive();
  return {
    ...rest,
    samples,
    original: { name: originalName, bytes: await igc.read(MAX_IGC_BYTES) },
  };
}

const baseName = ({ name }: ZipEntry) => name.slice(name.lastIndexOf("/") + 1);

async function itemsOf(entries: ZipEntry[]): Promise<ArchiveItem[]> {
  const manifest = entries.find((entry) => baseName(entry) === MANIFEST);
  if (!manifest) {
    return entries
      .filter(({ name }) => IGC_NAME.test(name))
      .map((entry) => ({ name: baseName(entry), readIgcBytes: () => entry.read(MAX_IGC_BYTES) }));
  }
  const text = strFromU8(await manifest.read(MAX_MANIFEST_BYTES));
  if (orDamaged(() => manifestSchema.parse(JSON.parse(text))).version > VERSION) {
    throw new InputError("archiveNewer", "A newer version of Glider made this archive.");
  }
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  return entries
    .filter(({ name }) => RECORD_NAME.test(name))
    .map((entry) => ({
      name: baseName(entry),
      readFlight: () => readFlight(entry, byName.get(entry.name.replace(/json$/, "igc"))),
    }));
}

/** Lists an archive's flights. Each is unpacked when asked for, so a damaged one costs no other. */
export async function listArchive(source: ByteSource): Promise<ArchiveItem[]> {
  const items = await itemsOf(await listZip(source));
  if (items.length === 0) throw new InputError("archiveEmpty", "The archive holds no flights.");
  return items;
}
