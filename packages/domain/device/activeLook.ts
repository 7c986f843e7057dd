import type { Decoded } from "./messages";
import { varioMessage } from "./varios";

// ActiveLook's frames, in both directions: FF, command, format, whole length, query id, data, AA.

const [START, END] = [0xff, 0xaa];
const [BATTERY, ERROR] = [0x05, 0xe2];
const FORMAT = { longLength: 0x10, queryIdSize: 0x0f };
const SHORTEST_FRAME = 5;
/** 512 bytes of data, with the longest header. */
export const MAX_FRAME_BYTES = 533;

const SCREEN = { right: 303, top: 255 };
const MARGIN = { side: 30, above: 25 };
const ROW_HEIGHT = 70;
const LABEL_FONT = { id: 1, height: 24 };
const VALUE_FONT = 3;
const UPRIGHT = 4;
export const BRIGHTEST = 15;
const MOST_CHARACTERS = 20;

export const MOST_GLASSES_ROWS = 3;
export const FLOW = { go: 0x01, stop: 0x02 };

function frame(command: number, data: number[] = [], queryId: number[] = []): number[] {
  const length = SHORTEST_FRAME + queryId.length + data.length;
  return [START, command, queryId.length, length, ...queryId, ...data, END];
}

const bigEndian = (...values: number[]) =>
  values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);

/** The fonts hold only ASCII. */
function ascii(words: string): number[] {
  const plain = words
    .replace(/[−–]/g, "-")
    .replace(/\s/g, " ")
    .replace(/[^ -~]/g, "?");
  return [...plain.slice(0, MOST_CHARACTERS)].map((character) => character.charCodeAt(0));
}

export const activeLook = {
  power: (on: boolean) => frame(0x00, [Number(on)]),
  clear: () => frame(0x01),
  askBattery: (queryId: number) => frame(BATTERY, [], [queryId]),
  brightness: (level: number) => frame(0x10, [level]),
  grey: (level: number) => frame(0x30, [level]),
  fill: (x0: number, y0: number, x1: number, y1: number) => frame(0x34, bigEndian(x0, y0, x1, y1)),
  text: (x: number, y: number, font: number, words: string) =>
    frame(0x37, [...bigEndian(x, y), UPRIGHT, font, BRIGHTEST, ...ascii(words), 0]),
  hold: () => frame(0x39, [0]),
  flush: () => frame(0x39, [1]),
  releaseHolds: () => frame(0x39, [0xff]),
};

/** For a new connection, and after the glasses report a lost command, which may have been a flush. */
export function resetGlasses(): number[] {
  return [...activeLook.releaseHolds(), ...activeLook.power(true), ...activeLook.clear()];
}

export type GlassesRow = { label: string; value: string };

/** One whole screen. The wearer's origin is bottom right, so x runs leftwards and y upwards. */
export function drawGlasses(rows: readonly GlassesRow[]): number[] {
  const left = SCREEN.right - MARGIN.side;
  const texts = rows.slice(0, MOST_GLASSES_ROWS).flatMap(({ label, value }, row) => {
    const top = SCREEN.top - MARGIN.above - row * ROW_HEIGHT;
    return [
      ...activeLook.text(left, top, LABEL_FONT.id, label),
      ...activeLook.text(left, top - LABEL_FONT.height + 4, VALUE_FONT, value),
    ];
  });
  // Older firmware shows a clear at once, which flickers; a black rectangle waits for the flush.
  const erase = [...activeLook.grey(0), ...activeLook.fill(0, 0, SCREEN.right, SCREEN.top)];
  return [...activeLook.hold(), ...erase, ...texts, ...activeLook.flush()];
}

function decodeReply(command: number | undefined, [batteryPercent]: number[]): Decoded {
  if (command === BATTERY) return varioMessage({ batteryPercent });
  return command === ERROR ? "junk" : "ignored";
}

/** Makes a decoder for one connection's replies. FF and AA are not escaped, so it goes by length. */
export function openReplies(): (bytes: Uint8Array) => Decoded[] {
  let reply: number[] = [];
  return (bytes) => {
    const decoded: Decoded[] = [];
    for (const byte of bytes) {
      if (reply.length === 0 && byte !== START) continue;
      if (reply.push(byte) < SHORTEST_FRAME) continue;
      const [, command, format = 0, first = 0, second = 0] = reply;
      const long = Boolean(format & FORMAT.longLength);
      const length = long ? (first << 8) | second : first;
      if (reply.length < length && length <= MAX_FRAME_BYTES) continue;
      const dataAt = (long ? 5 : 4) + (format & FORMAT.queryIdSize);
      const whole = reply.length === length && byte === END;
      decoded.push(whole ? decodeReply(command, reply.slice(dataAt, -1)) : "junk");
      reply = [];
    }
    return decoded;
  };
}
