import { InputError } from "../errors/inputError";
import type { LatLon } from "../geo/sphere";
import {
  FLIGHT_LEVEL_M,
  type Limit,
  NAUTICAL_MILE_M,
  readLimit,
  SURFACE,
  UNLIMITED,
} from "./limit";
import { positionsIn } from "./noticeArea";
import { type Effort, scheduleWindows } from "./noticeSchedule";
import type { ActiveWindow, Skipped } from "./zone";

export type Notice = {
  id: string;
  fir: string;
  /** The id of the notice that this one replaces or cancels. */
  ends: string | null;
  /** Subject and state, such as RRCA. */
  code: string;
  centre: LatLon;
  radiusM: number;
  floor: Limit;
  ceiling: Limit;
  schedule: string | null;
  windows: ActiveWindow[];
  text: string;
};

export const CANCELLATION = "XXCN";

export const MAX_NOTICES = 10_000;
const ID = String.raw`[A-Z]\d{4}/\d\d`;
const HEADER = new RegExp(String.raw`^\(?(?:[A-Z]{4}-)?(${ID})(?: NOTAM(?:([RC]) (${ID})|\w?)|$)`);
const FOOTER = /^(CREATED:|SOURCE:)/;
const PART = /(END )?PART \d{1,3} OF \d{1,3}/g;
const ITEM = /(?:^|\s)([QABCD]\)|DU ?:|AU ?:)/;
const LAST_LIMITS = /\sF\) ?([^()]{1,30}?)\sG\) ?([^()\n]{1,30})/g;

/** YYMMDDhhmm, YYYY-MM-DD hh:mm, or DD MM YYYY hh:mm. */
function readTime(text: string): number {
  const iso = text
    .replace(/^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)/, "20$1-$2-$3 $4:$5")
    .replace(/^(\d\d) (\d\d) (\d{4})/, "$3-$2-$1");
  const [, day, clock] = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d)/.exec(iso) ?? [];
  return day ? Date.parse(`${day}T${clock}:00Z`) : Number.NaN;
}

function itemsOf(head: string): Map<string, string> {
  const pieces = head.split(ITEM);
  const items = new Map<string, string>();
  for (let at = 1; at < pieces.length; at += 2) {
    const label = pieces[at]?.replace(/\W/g, "").replace("DU", "B").replace("AU", "C") ?? "";
    items.set(label, pieces[at + 1]?.replace(/\s+/g, " ").trim() ?? "");
  }
  return items;
}

/** The Q line's limits are rounded outwards, in hundreds of feet. */
function roughLimit(hundreds: string | undefined, open: Limit): Limit {
  const level = Number(hundreds);
  return level > 0 && level < 999 ? { reference: "sea", metres: level * FLIGHT_LEVEL_M } : open;
}

type Block = { header: RegExpExecArray; line: number; lines: string[] };

function readNotice({ header, line, lines }: Block, effort: Effort): Notice | Skipped {
  const body = lines.join("\n");
  const [, id = "", action, ends = null] = header;
  const textAt = `${body} E)`.search(/\sE\)/);
  const items = itemsOf(body.slice(0, textAt));
  const freeText = body.slice(textAt + 3);
  const limits = [...freeText.matchAll(LAST_LIMITS)].at(-1);

  const [fir = "", code = "", , , , lower, upper, area = ""] =
    items.get("Q")?.replaceAll(" ", "").split("/") ?? [];
  const [centre] = positionsIn(area);
  if (!centre) return { line, name: id, reason: "position" };

  const from = readTime(items.get("B") ?? "");
  if (Number.isNaN(from)) return { line, name: id, reason: "time" };
  const end = items.get("C") ?? "";
  const statedTo = readTime(end) > from ? readTime(end) : Infinity;
  const schedule = items.get("D") || null;
  // An estimated end holds until the notice is replaced. A list of dates ends with its last date.
  const dated = schedule !== null && /(^|[ -])\d\d?\b/.test(schedule);
  const validity = { from, to: end.endsWith("EST") && !dated ? Infinity : statedTo };

  return {
    id,
    fir,
    ends,
    code: action === "C" ? CANCELLATION : code.slice(1),
    centre,
    radiusM: (Number(/[EW](\d{3})$/.exec(area)?.[1]) || 5) * NAUTICAL_MILE_M,
    floor: readLimit(limits?.[1] ?? "") ?? roughLimit(lower, SURFACE),
    ceiling: readLimit(limits?.[2] ?? "") ?? roughLimit(upper, UNLIMITED),
    schedule,
    windows: (schedule && scheduleWindows(schedule, validity, centre, effort)) || [validity],
    text: freeText.slice(0, limits?.index).trim(),
  };
}

export function readNotices(text: string): { notices: Notice[]; skipped: Skipped[] } {
  const blocks: Block[] = [];
  text.split(/\r\n?|\n/).forEach((raw, index) => {
    const line = raw.toUpperCase().replace(/\s+/g, " ").trim();
    const header = HEADER.exec(line);
    if (header) blocks.push({ header, line: index + 1, lines: [] });
    if (line && !FOOTER.test(line)) blocks.at(-1)?.lines.push(line.replace(PART, ""));
  });
  if (blocks.length === 0) throw new InputError("notNotices", "The text holds no NOTAM.");
  if (blocks.length > MAX_NOTICES) {
    throw new InputError("tooManyPoints", `The text holds over ${MAX_NOTICES} notices.`);
  }

  const effort = { steps: 0 };
  const read = blocks.map((block) => readNotice(block, effort));
  return {
    notices: read.filter((result) => "id" in result),
    skipped: read.filter((result) => "reason" in result),
  };
}
