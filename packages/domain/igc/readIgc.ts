import { gnssAltitude } from "../altitude/references";
import { InputError } from "../errors/inputError";
import { loadGeoid } from "../geo/geoid";
import { textOf } from "../text/textOf";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import { dateFixes } from "./fixDates";
import {
  type DraftFix,
  type Extensions,
  FIX_LINE_LENGTH,
  readExtensions,
  readFixLine,
} from "./fixLine";
import { blankHeaders, type IgcHeaders, readHeaderLine, readOwnNote } from "./headers";
import { clearMissingAltitudes } from "./zeroAltitudes";

export const MAX_IGC_BYTES = 50_000_000;

type IgcErrorCode = "tooLarge" | "notIgc" | "noFixes" | "noDate";

export type IgcFile = {
  /** The UTC date in the header, as YYYY-MM-DD. */
  date: string;
  pilot: string | null;
  glider: string | null;
  site: string | null;
  /** From our own L lines; any other file is an ordinary flight. */
  kind: RecordingKind;
  practice: boolean;
  /** It has a G line. Whether that is valid, only the recorder's maker can tell. */
  signed: boolean;
  /** Every well-formed fix in file order. The tracker judges the doubtful ones. */
  fixes: Fix[];
  /** B lines that were malformed. */
  skippedLines: number;
};

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const FIX_RECORD = 66;
const SIGNATURE_RECORD = 71;
const HEADER_RECORD = 72;
const EXTENSION_RECORD = 73;
const NOTE_RECORD = 76;
const MAKER_LETTER = 88;
export const LONGEST_TEXT_LINE = 300;
/** Real files have a few dozen header lines; this bounds the text decoded from a hostile one. */
export const MOST_TEXT_LINES = 5000;
/** Over 200 m, the geoid changes by a few centimetres at most. */
const SAME_GEOID_DEG = 0.002;

function lineText(bytes: Uint8Array, start: number, end: number): string {
  return textOf(bytes.subarray(start, Math.min(end, start + LONGEST_TEXT_LINE)));
}

function lineEnd(bytes: Uint8Array, from: number): number {
  let at = from;
  while (at < bytes.length && bytes[at] !== CARRIAGE_RETURN && bytes[at] !== LINE_FEED) at++;
  return at;
}

function readLines(bytes: Uint8Array): [IgcHeaders, DraftFix[], skippedLines: number] {
  const headers = blankHeaders();
  const fixes: DraftFix[] = [];
  let extensions: Extensions = readExtensions("", false);
  let skippedLines = 0;
  let textLines = 0;

  const length = bytes.length;
  for (let start = 0, end = 0; start < length; start = end + 1) {
    const record = bytes[start] ?? 0;
    end = start;
    // Blank lines, indentation and a byte-order mark come before the record's letter.
    if (record <= SPACE || record > 127) continue;

    if (record === FIX_RECORD) {
      // A well-formed line has no line break among its fixed fields.
      end = lineEnd(bytes, start + FIX_LINE_LENGTH);
      const fix = readFixLine(bytes, start, end, extensions);
      if (fix) {
        // A receiver without a position writes zeros and V.
        if (fix.lat !== 0 || fix.lon !== 0 || fix.gnssAlt !== null) fixes.push(fix);
        continue;
      }
    }

    end = lineEnd(bytes, start);
    if (record === FIX_RECORD) {
      skippedLines++;
    } else if (record === SIGNATURE_RECORD) {
      headers.signed = true;
    } else if (record === HEADER_RECORD && textLines++ < MOST_TEXT_LINES) {
      readHeaderLine(headers, lineText(bytes, start, end));
    } else if (record === EXTENSION_RECORD && textLines++ < MOST_TEXT_LINES) {
      extensions = readExtensions(lineText(bytes, start, end), headers.writtenByUs);
    } else if (record === NOTE_RECORD && headers.writtenByUs && bytes[start + 1] === MAKER_LETTER) {
      if (textLines++ < MOST_TEXT_LINES) readOwnNote(headers, lineText(bytes, start, end));
    }
  }
  return [headers, fixes, skippedLines];
}

function refuse(code: IgcErrorCode, message: string): never {
  throw new InputError(code, message);
}

export function checkIgcSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IGC_BYTES) refuse("tooLarge", "The file is over 50 MB.");
}

/** Reads leniently. Asynchronous because ellipsoid heights need the geoid grid to be loaded. */
export async function readIgc(bytes: Uint8Array): Promise<IgcFile> {
  checkIgcSize(bytes.length);
  const [headers, fixes, skippedLines] = readLines(bytes);
  const { date, pilot, glider, site, kind, practice, signed } = headers;
  if (fixes.length === 0) {
    if (date === null) refuse("notIgc", "This is not an IGC file: it has no date and no fixes.");
    refuse("noFixes", "The IGC file has no fixes (B lines).");
  }
  if (date === null) refuse("noDate", "The IGC file has no valid date (HFDTE line).");

  dateFixes(fixes, Date.parse(date));
  clearMissingAltitudes(fixes);
  if (headers.ellipsoidHeights) await convertToGeoid(fixes);
  return { date, pilot, glider, site, kind, practice, signed, fixes, skippedLines };
}

async function convertToGeoid(fixes: DraftFix[]): Promise<void> {
  const ellipsoidToGnssAltitude = await loadGeoid();
  // The tracker knows a copied column by its equal values, which the conversion would hide.
  const copied = fixes.every((fix) => Object.is(fix.baroAlt, fix.gnssAlt));
  let [lat, lon, shiftM] = [Number.POSITIVE_INFINITY, 0, 0];
  for (const fix of fixes) {
    if (Math.abs(fix.lat - lat) + Math.abs(fix.lon - lon) > SAME_GEOID_DEG) {
      ({ lat, lon } = fix);
      shiftM = ellipsoidToGnssAltitude(lat, lon, 0) ?? 0;
    }
    if (fix.gnssAlt !== null) fix.gnssAlt = gnssAltitude(fix.gnssAlt + shiftM);
    if (copied) fix.baroAlt = null;
  }
}
