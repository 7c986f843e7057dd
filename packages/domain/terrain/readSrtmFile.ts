import { InputError } from "../errors/inputError";
import { listZip } from "../logbook/zipReader";
import { type Cell, cellNamedIn } from "../map/cell";
import { MAX_SRTM_BYTES, readSrtm } from "./heightGrid";

/** An .hgt file, bare or zipped as it is handed out. Only its name says where it lies. */
export async function readSrtmFile(
  name: string,
  file: Uint8Array,
): Promise<{ cell: Cell; bytes: Uint8Array }> {
  const source = {
    size: file.length,
    read: async (at: number, length: number) => file.subarray(at, at + length),
  };
  const entries = /\.zip$/i.test(name) ? await listZip(source) : [];
  const entry = entries.find((candidate) => /(^|\/)[^./]+\.hgt$/i.test(candidate.name));
  const cell = cellNamedIn(entry?.name ?? name);
  if (!cell)
    throw new InputError("notSrtm", "The file's name must give its corner, as N46E007.hgt does.");
  const bytes = entry ? await entry.read(MAX_SRTM_BYTES) : file;
  readSrtm(bytes);
  return { cell, bytes };
}
