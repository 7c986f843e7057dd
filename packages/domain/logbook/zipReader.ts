import CRC32 from "crc-32";
import { Inflate, strFromU8 } from "fflate";

import { InputError } from "../errors/inputError";

/** A file that is read in pieces, because a whole logbook does not fit into a phone's memory. */
export type ByteSource = {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
};

export type ZipEntry = { name: string; read: (maxBytes: number) => Promise<Uint8Array> };

/** What the zip format holds without its 64-bit extension. */
export const MAX_ZIP_BYTES = 4_000_000_000;
export const MAX_ZIP_ENTRIES = 65_000;

export const MAX_DIRECTORY_BYTES = 30_000_000;
/** Tracks shrink about tenfold. An archive that promises far more is a bomb. */
const MAX_GROWTH = 200;
export const HARMLESS_BYTES = 100_000_000;
const INFLATE_STEP_BYTES = 16_384;

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const DIRECTORY_SIGNATURE = 0x02014b50;
const DIRECTORY_ROW_BYTES = 46;
const ENTRY_HEADER_BYTES = 30;
const STORED = 0;

type DirectoryRow = {
  name: string;
  method: number;
  crc: number;
  packedBytes: number;
  bytes: number;
  offset: number;
};

export const damagedArchive = () =>
  new InputError("archiveDamaged", "The archive is damaged or incomplete.");
export const archiveTooLarge = () =>
  new InputError("archiveTooLarge", "The archive unpacks to too much data.");
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export async function isZip(source: ByteSource): Promise<boolean> {
  return source.size >= END_BYTES && strFromU8(await source.read(0, 2), true) === "PK";
}

function readExactly(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) throw damagedArchive();
  return source.read(offset, length);
}

// fflate reads a zip either whole, or as a stream by searching the packed bytes for the next
// header, which a large archive contains by chance. The directory says where each entry lies.
async function readDirectory(source: ByteSource): Promise<DirectoryRow[]> {
  const tailBytes = Math.min(source.size, END_BYTES + 0xffff);
  const tail = viewOf(await source.read(source.size - tailBytes, tailBytes));
  let end = tailBytes - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0) throw damagedArchive();
  const count = tail.getUint16(end + 10, true);
  const length = tail.getUint32(end + 12, true);
  if (count > MAX_ZIP_ENTRIES || length > MAX_DIRECTORY_BYTES) throw archiveTooLarge();

  const directory = await readExactly(source, tail.getUint32(end + 16, true), length);
  const view = viewOf(directory);
  const rows: DirectoryRow[] = [];
  for (let at = 0; rows.length < count; ) {
    const nameAt = at + DIRECTORY_ROW_BYTES;
    if (nameAt > length || view.getUint32(at, true) !== DIRECTORY_SIGNATURE) throw damagedArchive();
    const nameEnd = nameAt + view.getUint16(at + 28, true);
    rows.push({
      name: strFromU8(directory.subarray(nameAt, nameEnd)),
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedBytes: view.getUint32(at + 20, true),
      bytes: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return rows;
}

/** Stops as soon as the data outgrows the size that the directory declared. */
function inflate(packed: Uint8Array, declaredBytes: number): Uint8Array {
  const bytes = new Uint8Array(declaredBytes);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
      const next = at + INFLATE_STEP_BYTES;
      stream.push(packed.subarray(at, next), next >= packed.length);
    }
  } catch {
    throw damagedArchive();
  }
  return bytes;
}

async function readEntry(source: ByteSource, row: DirectoryRow, maxBytes: number) {
  if (Math.max(row.bytes, row.packedBytes) > maxBytes) throw archiveTooLarge();
  const header = viewOf(await readExactly(source, row.offset, ENTRY_HEADER_BYTES));
  const skipped = ENTRY_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await readExactly(source, row.offset + skipped, row.packedBytes);
  const bytes = row.method === STORED ? packed : inflate(packed, row.bytes);
  if (CRC32.buf(bytes) !== row.crc) throw damagedArchive();
  return bytes;
}

/** Lists a zip's entries without unpacking any. */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  if (source.size > MAX_ZIP_BYTES) throw archiveTooLarge();
  const rows = await readDirectory(source);
  const total = rows.reduce((sum, row) => sum + Math.max(row.bytes, row.packedBytes), 0);
  if (total > Math.max(HARMLESS_BYTES, source.size * MAX_GROWTH)) throw archiveTooLarge();
  return rows.map((row) => ({
    name: row.name,
    read: (maxBytes) => readEntry(source, row, maxBytes),
  }));
}
