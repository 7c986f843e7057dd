import { InputError } from "../errors/inputError";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import { OWN_NOTE, RECORDER_TYPE } from "./headers";
import { wholeSecond, writeFixLines } from "./writeFixLines";

export type IgcDetails = {
  pilot: string | null;
  glider: string | null;
  kind: RecordingKind;
  practice: boolean;
  /** The recording's number among those of its UTC day, from 1. */
  numberOfDay?: number;
};

/** XXX is the code for a recorder that is not registered and signs nothing. */
const MAKER = "XXX";
const SERIAL = "GLD";
const LONGEST_LINE = 76;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = new Map(
  Object.entries({ ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" }),
);

function plainLetter(letter: string): string {
  const lower = letter.toLowerCase();
  const plain = PLAIN_LETTERS.get(lower) ?? " ";
  return letter === lower ? plain : plain.toUpperCase();
}

function textHeader(name: string, text: string | null): string {
  const printable = (text ?? "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    // The format reserves $ * ! \ ^ and ~.
    .replace(/[^ -}]|[$*!\\^]/g, plainLetter)
    .replace(/ +/g, " ")
    .trim();
  return `${name}:${printable || "NKN"}`.slice(0, LONGEST_LINE).trimEnd();
}

const utcDate = (t: number) => new Date(wholeSecond(t)).toISOString().slice(0, 10);
const twoDigits = (numberOfDay = 1) => String(Math.min(numberOfDay, 99)).padStart(2, "0");

export function igcFileName(firstFixT: number, numberOfDay?: number): string {
  return `${utcDate(firstFixT)}-${MAKER}-${SERIAL}-${twoDigits(numberOfDay)}.IGC`;
}

/** An unsigned IGC file. `fixes` are in time order, as `sharedFixes` gives them. */
export function writeIgc(fixes: readonly Fix[], details: IgcDetails): string {
  const [first] = fixes;
  if (!first) throw new InputError("noFixes", "The recording has no fixes to export.");
  const ddmmyy = utcDate(first.t).slice(2).split("-").reverse().join("");
  const hasGnss = fixes.some((fix) => fix.gnssAlt !== null);
  const hasBaro = fixes.some((fix) => fix.baroAlt !== null);
  const { declaration, lines } = writeFixLines(fixes);
  return [
    `A${MAKER}${SERIAL}`,
    `HFDTEDATE:${ddmmyy},${twoDigits(details.numberOfDay)}`,
    textHeader("HFPLTPILOTINCHARGE", details.pilot),
    "HFCM2CREW2:NIL",
    textHeader("HFGTYGLIDERTYPE", details.glider),
    "HFGIDGLIDERID:NKN",
    "HFDTMGPSDATUM:WGS84",
    "HFRFWFIRMWAREVERSION:NKN",
    "HFRHWHARDWAREVERSION:NKN",
    `HFFTYFRTYPE:${RECORDER_TYPE}`,
    "HFGPSRECEIVER:NKN",
    `HFPRSPRESSALTSENSOR:${hasBaro ? "NKN" : "NIL"}`,
    `HFALGALTGPS:${hasGnss ? "GEO" : "NIL"}`,
    `HFALPALTPRESSURE:${hasBaro ? "ISA" : "NIL"}`,
    ...declaration,
    `${OWN_NOTE}KIND ${details.kind.toUpperCase()}`,
    ...(details.practice ? [`${OWN_NOTE}PRACTICE`] : []),
    lines.join("\r\n"),
    "",
  ].join("\r\n");
}
