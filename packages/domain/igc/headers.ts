import { RECORDING_KINDS, type RecordingKind } from "../track/recordingKind";

export type IgcHeaders = {
  /** The UTC date of the first fix, as YYYY-MM-DD. */
  date: string | null;
  pilot: string | null;
  glider: string | null;
  site: string | null;
  ellipsoidHeights: boolean;
  writtenByUs: boolean;
  kind: RecordingKind;
  practice: boolean;
  signed: boolean;
};

export const RECORDER_TYPE = "Glider Flight Tracking";
/** Starts the L lines that carry what a re-import needs. */
export const OWN_NOTE = "LXXXGLIDER1 ";

export function blankHeaders(): IgcHeaders {
  return {
    date: null,
    pilot: null,
    glider: null,
    site: null,
    ellipsoidHeights: false,
    writtenByUs: false,
    kind: "flight",
    practice: false,
    signed: false,
  };
}

function readDate(text: string): string | null {
  const [, day, month, year] = /^\D*(\d\d)(\d\d)(\d\d)(?!\d)/.exec(text) ?? [];
  const date = `${Number(year) < 80 ? 20 : 19}${year}-${month}-${day}`;
  // Parsing alone would turn 31 June into 1 July.
  return new Date(date).getUTCDate() === Number(day) ? date : null;
}

function readName(text: string): string | null {
  const name = text
    .slice(text.indexOf(":") + 1)
    .replace(/[\s_]+/g, " ")
    .trim();
  return /^(|NKN|NIL|\?|not set|unknown)$/i.test(name) ? null : name;
}

/** Takes in one H line, whatever its origin letter. The first value of each kind counts. */
export function readHeaderLine(headers: IgcHeaders, line: string): void {
  const text = line.slice(5);
  switch (line.slice(2, 5).toUpperCase()) {
    case "DTE":
      headers.date ??= readDate(text);
      break;
    case "PLT":
      headers.pilot ??= readName(text);
      break;
    case "GTY":
      headers.glider ??= readName(text);
      break;
    case "SIT":
      headers.site ??= readName(text);
      break;
    case "ALG":
      headers.ellipsoidHeights = /ELL/i.test(text);
      break;
    case "FTY":
      headers.writtenByUs = text.includes(RECORDER_TYPE);
      break;
  }
}

export function readOwnNote(headers: IgcHeaders, line: string): void {
  if (!line.startsWith(OWN_NOTE)) return;
  const [name, value] = line.slice(OWN_NOTE.length).trim().split(" ");
  if (name === "PRACTICE") headers.practice = true;
  if (name === "KIND") {
    headers.kind = RECORDING_KINDS.find((kind) => kind.toUpperCase() === value) ?? headers.kind;
  }
}
