// The build for Node would load worker threads at each start of the command.
import { unzlibSync } from "fflate/browser";
import { toUint8Array } from "js-base64";

import { MAX_TASK_BYTES, taskError } from "./taskError";

/** Several times what a QR code holds. Deflate grows at most a thousandfold. */
export const MAX_COMPRESSED_LENGTH = 20_000;
const PREFIX = /XCTSK(Z?):/i;
const BARE_JSON = /^\s*\{/;

export function isXctrackText(text: string): boolean {
  return BARE_JSON.test(text) || PREFIX.test(text);
}

/** A code copied from a chat has the message's other words around it. */
function bodyOf(text: string): { body: string; compressed: boolean } {
  const prefix = BARE_JSON.test(text) ? null : PREFIX.exec(text);
  if (!prefix) return { body: text.trim(), compressed: false };
  const rest = text.slice(prefix.index + prefix[0].length).trim();
  if (prefix[1]) return { body: rest, compressed: true };
  return { body: rest.slice(0, rest.lastIndexOf("}") + 1), compressed: false };
}

function unlessDamaged<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    throw taskError("damaged");
  }
}

/** The JSON inside a task file, an `XCTSK:` code or an `XCTSKZ:` code. */
export function unwrapXctrack(text: string): unknown {
  if (text.length > MAX_TASK_BYTES) throw taskError("tooLarge");
  if (!isXctrackText(text)) throw taskError("notTask");
  const { body, compressed } = bodyOf(text);
  if (compressed && body.length > MAX_COMPRESSED_LENGTH) throw taskError("tooLarge");
  const json = compressed
    ? unlessDamaged(() => new TextDecoder().decode(unzlibSync(toUint8Array(body))))
    : body;
  if (json.length > MAX_TASK_BYTES) throw taskError("tooLarge");
  return unlessDamaged(() => JSON.parse(json));
}

/** The integers of a `z` string. Unlike a polyline's, each is absolute. Empty if it is damaged. */
export function packedIntegers(packed: string): number[] {
  const integers: number[] = [];
  let sum = 0;
  let shift = 0;
  for (const character of packed) {
    const bits = character.charCodeAt(0) - 63;
    if (bits < 0 || bits > 63 || shift > 30) return [];
    sum |= (bits & 31) << shift;
    shift += 5;
    if (bits >= 32) continue;
    integers.push(sum & 1 ? ~(sum >> 1) : sum >> 1);
    sum = 0;
    shift = 0;
  }
  return shift === 0 ? integers : [];
}
