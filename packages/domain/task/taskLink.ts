import { isXctrackText } from "./xctrackCode";

const TASK_CODE = /^([a-z]{4}|[0-9a-f]{16})$/i;
const SHARED_PAGE = /^https?:\/\/tools\.xcontest\.org\/xctsk\/load\?(?:.*&)?taskCode=(\w+)/i;
const OWN_LINK = /^(?:https?|glider):[^?]*\/task-import\?(?:.*&)?text=([^&#]*)/i;
const ESCAPED_CODE = /^XCTSK(:%7B|:\{%22|Z:)/i;
const LINK_AMONG_WORDS = /(?:https?|glider):\/\/\S*[^\s.,;!?)"'>]/i;

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** A link is often copied with the message that it came in. */
function withoutWords(text: string): string {
  if (!/\s/.test(text) || isXctrackText(text)) return text;
  return LINK_AMONG_WORDS.exec(text)?.[0] ?? text;
}

/** What a pilot pasted, scanned or opened: the task itself, or the address that holds it. */
export function resolveTaskLink(given: string): { text: string } | { url: string } {
  const trimmed = withoutWords(given.trim());
  const carried = OWN_LINK.exec(trimmed)?.[1];
  const text = carried === undefined ? trimmed : unescaped(carried);
  const code = TASK_CODE.test(text) ? text : SHARED_PAGE.exec(text)?.[1];
  if (code) return { url: `https://tools.xcontest.org/api/xctsk/load/${code.toLowerCase()}` };
  if (/^https?:\/\/\S+$/i.test(text)) return { url: text };
  // The system escapes a code that opens the app as a link.
  return { text: ESCAPED_CODE.test(text) ? unescaped(text) : text };
}
