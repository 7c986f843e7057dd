import { gnssAltitude, pressureAltitude } from "../altitude/references";
import type { Fix } from "../track/fix";

/** A fix while the file is being read: `t` has its time of day but no date yet, and a 00000 altitude is still 0. */
export type DraftFix = { -readonly [Field in keyof Fix]: Fix[Field] };

/** Where an extension lies in a B line, as offsets; `to` is exclusive. */
type Columns = { from: number; to: number };
export type Extensions = Partial<Record<"LAD" | "LOD" | "FXA" | "GSP" | "TRT", Columns>>;

export const FIX_LINE_LENGTH = 35;
export const UNKNOWN_ACCURACY_M = 999;
/** GSP is written in hundredths of a km/h. */
export const GSP_PER_MS = 360;

/** Any midnight will do. Were times small integers at first, dating would reshape every fix. */
const SOME_MIDNIGHT = Date.UTC(2000, 0);

const ZERO = 48;
const MINUS = 45;
const NORTH = 78;
const SOUTH = 83;
const EAST = 69;
const WEST = 87;
const VALID = 65;
const VOID = 86;

/** Negative if any of them is no digit. One small loop, which the engine can inline at each use. */
function digits(bytes: Uint8Array, from: number, to: number): number {
  let value = 0;
  for (let at = from; at < to; at++) {
    const digit = (bytes[at] ?? 0) ^ ZERO;
    if (digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

function altitude(bytes: Uint8Array, at: number): number | null {
  const negative = bytes[at] === MINUS;
  const metres = digits(bytes, negative ? at + 1 : at, at + 5);
  if (metres < 0) return null;
  return negative ? 0 - metres : metres;
}

function extension(bytes: Uint8Array, start: number, end: number, columns?: Columns): number {
  if (!columns || start + columns.to > end) return -1;
  return digits(bytes, start + columns.from, start + columns.to);
}

/** LAD and LOD continue the thousandths of a minute. */
function finerDigits(bytes: Uint8Array, start: number, end: number, columns?: Columns): number {
  const value = extension(bytes, start, end, columns);
  if (!columns || value <= 0) return 0;
  const width = columns.to - columns.from;
  return value / (width === 1 ? 10 : 10 ** width);
}

/** Reads the B line in `bytes[start..end)`; null if it is malformed. */
export function readFixLine(
  bytes: Uint8Array,
  start: number,
  end: number,
  extensions: Extensions,
): DraftFix | null {
  const hours = digits(bytes, start + 1, start + 3);
  const minutes = digits(bytes, start + 3, start + 5);
  const seconds = digits(bytes, start + 5, start + 7);
  const latDeg = digits(bytes, start + 7, start + 9);
  const latMilliMin = digits(bytes, start + 9, start + 14);
  const lonDeg = digits(bytes, start + 15, start + 18);
  const lonMilliMin = digits(bytes, start + 18, start + 23);
  if ((hours | minutes | seconds | latDeg | latMilliMin | lonDeg | lonMilliMin) < 0) return null;
  // Recorders that round late write 60.000 minutes, which still names one place.
  if (hours > 23 || minutes > 59 || seconds > 59 || latMilliMin > 60_000 || lonMilliMin > 60_000) {
    return null;
  }

  const latSide = bytes[start + 14];
  const lonSide = bytes[start + 23];
  const validity = bytes[start + 24];
  if (latSide !== NORTH && latSide !== SOUTH) return null;
  if (lonSide !== EAST && lonSide !== WEST) return null;
  if (validity !== VALID && validity !== VOID) return null;

  const lat = latDeg + (latMilliMin + finerDigits(bytes, start, end, extensions.LAD)) / 60_000;
  const lon = lonDeg + (lonMilliMin + finerDigits(bytes, start, end, extensions.LOD)) / 60_000;
  if (lat > 90 || lon > 180) return null;

  const baroM = altitude(bytes, start + 25);
  const gnssM = altitude(bytes, start + 30);
  if (baroM === null || gnssM === null) return null;

  const accuracyM = extension(bytes, start, end, extensions.FXA);
  const speed = extension(bytes, start, end, extensions.GSP);
  const heading = extension(bytes, start, end, extensions.TRT);
  return {
    kind: "fix",
    t: SOME_MIDNIGHT + (hours * 3600 + minutes * 60 + seconds) * 1000,
    lat: latSide === SOUTH ? 0 - lat : lat,
    lon: lonSide === WEST ? 0 - lon : lon,
    gnssAlt: validity === VOID && gnssM === 0 ? null : gnssAltitude(gnssM),
    baroAlt: pressureAltitude(baroM),
    speed: speed < 0 ? null : speed / GSP_PER_MS,
    heading: heading < 0 ? null : heading,
    accuracyM: accuracyM > 0 && accuracyM < UNKNOWN_ACCURACY_M ? accuracyM : null,
    altAccuracyM: null,
  };
}

/** Reads an I line. Recorders disagree on the units of GSP and TRT, so only ours are taken. */
export function readExtensions(line: string, writtenByUs: boolean): Extensions {
  const found = new Map<string | undefined, Columns>();
  for (const [, first, last, code] of line.slice(3).matchAll(/(\d\d)(\d\d)(\w{3})/g)) {
    const columns = { from: Number(first) - 1, to: Number(last) };
    if (columns.from >= FIX_LINE_LENGTH && columns.to > columns.from) found.set(code, columns);
  }
  return {
    LAD: found.get("LAD"),
    LOD: found.get("LOD"),
    FXA: found.get("FXA"),
    GSP: writtenByUs ? found.get("GSP") : undefined,
    TRT: writtenByUs ? found.get("TRT") : undefined,
  };
}
