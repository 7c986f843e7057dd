import { strFromU8, strToU8 } from "fflate";
import * as z from "zod";

import { InputError } from "../errors/inputError";
import { MAX_IGC_BYTES } from "../igc/readIgc";
import {
  type FlightRecord,
  MAX_RECORD_BYTES,
  orDamaged,
  packSample,
  readRecord,
} from "./archiveRecord";
import { type ByteSource, damagedArchive, listZip, type ZipEntry } from "./zipReader";
import { createZipWriter } from "./zipWriter";

const VERSION = 1;
const MANIFEST = "logbook.json";
export const MAX_MANIFEST_BYTES = 100_000;
const RECORD_NAME = /(^|\/)flights\/[^./][^/]*\.json$/;
/** macOS adds a hidden twin of every file to the zips that it makes. */
const IGC_NAME = /(^|\/)[^./][^/]*\.igc$/i;

const manifestSchema = z.object({ format: z.literal("glider-logbook"), version: z.int() });

export type ArchivedFlight = Omit<FlightRecord, "originalName"> & {
  original: { name: string; bytes: Uint8Array } | null;
};

/** A zip without our manifest is taken as a bundle of IGC files. */
export type ArchiveItem = { name: string } & (
  | { readFlight: () => Promise<ArchivedFlight> }
  | { readIgcBytes: () => Promise<Uint8Array> }
);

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

async function readFlight(record: ZipEntry, igc: ZipEntry | undefined): Promise<ArchivedFlight> {
  const { originalName, ...rest } = readRecord(await record.read(MAX_RECORD_BYTES));
  if (originalName === null) return { ...rest, original: null };
  if (!igc) throw damagedArchive();
  return {
    ...rest,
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
