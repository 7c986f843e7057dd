import { decodeFanetLine, FANET_SENTENCES } from "./fanet";
import { type Fields, hex } from "./fields";
import { FLARM_SENTENCES } from "./flarm";
import type { Decoded } from "./messages";
import { decodeBlueFlyLine, VARIO_SENTENCES } from "./varios";

/** The bytes of a line that has not ended yet; null while skipping one that grew too long. */
export type UnfinishedLine = readonly number[] | null;

export const MAX_LINE_BYTES = 512;
const [LF, CR, DOLLAR, STAR] = [0x0a, 0x0d, 0x24, 0x2a];

const SENTENCES = new Map<string | undefined, (fields: Fields) => Decoded>(
  Object.entries({ ...VARIO_SENTENCES, ...FLARM_SENTENCES, ...FANET_SENTENCES }),
);

const utf8 = new TextDecoder();
const textOf = (bytes: readonly number[]) => utf8.decode(new Uint8Array(bytes));

function decodeSentence(line: readonly number[]): Decoded {
  const starAt = line.lastIndexOf(STAR);
  const body = line.slice(1, starAt);
  const digits = textOf(line.slice(starAt + 1, starAt + 3));
  const checksum = body.reduce((sum, byte) => sum ^ byte, 0);
  if (starAt < 0 || digits.length < 2 || hex(digits) !== checksum) return "junk";
  const fields = textOf(body).split(",");
  return SENTENCES.get(fields[0])?.(fields) ?? "ignored";
}

function decodeLine(line: readonly number[]): Decoded {
  if (line[0] === DOLLAR) return decodeSentence(line);
  const text = textOf(line);
  return text.startsWith("#") ? decodeFanetLine(text) : decodeBlueFlyLine(text);
}

/** Decodes the lines that these bytes complete. Where the stream was cut makes no difference. */
export function readSerial(
  unfinished: UnfinishedLine,
  bytes: Uint8Array,
): { unfinished: UnfinishedLine; decoded: Decoded[] } {
  const decoded: Decoded[] = [];
  let line = unfinished && [...unfinished];
  for (const byte of bytes) {
    // Some devices run two sentences together, so a dollar ends a line too.
    if (byte === LF || byte === CR || byte === DOLLAR) {
      if (line?.length) decoded.push(decodeLine(line));
      line = byte === DOLLAR ? [byte] : [];
    } else if (line && line.push(byte) > MAX_LINE_BYTES) {
      decoded.push("junk");
      line = null;
    }
  }
  return { unfinished: line, decoded };
}
