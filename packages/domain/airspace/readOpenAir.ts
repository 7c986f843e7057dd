import { InputError } from "../errors/inputError";
import { closed } from "./arc";
import { type Limit, nominalM, readLimit } from "./limit";
import { drawRecord, type Outline } from "./openAirShape";
import {
  type ActiveWindow,
  AIRSPACE_CLASSES,
  type AirspaceClass,
  ALWAYS,
  type Skipped,
  type SkipReason,
  type Zone,
  zoneId,
} from "./zone";

/** Arcs multiply a file's points; all of Europe has about a million. */
export const MAX_POINTS = 4_000_000;
const MAX_NAME_LENGTH = 120;
const RECORD = /^\s*(A[ACFGHLNY]|D[ABCPY]|V)(?=[\s\d]|$)/i;
const OPENING = ["AC", "AN"];

type Draft = Outline & {
  line: number;
  fields: Map<string, string>;
  floor?: Limit | null;
  ceiling?: Limit | null;
  activations: string[];
  drawn: boolean;
  fault: { line: number; reason: SkipReason } | null;
};

function newDraft(line: number): Draft {
  const outline = { points: [], centre: null, clockwise: true };
  return { ...outline, line, fields: new Map(), activations: [], drawn: false, fault: null };
}

function readMoment(text: string, open: number): number {
  if (text === "NONE") return open;
  const [, day, hours, rest] = /^(\d{4}-\d\d-\d\d)T(\d\d)(:\d\d(?::\d\d)?)Z?$/.exec(text) ?? [];
  if (!day) return Number.NaN;
  return Date.parse(`${day}T00${rest}Z`) + Number(hours) * 3_600_000;
}

/** An activation that cannot be read counts as always. */
function readWindows(activations: string[]): readonly ActiveWindow[] {
  if (activations.length === 0) return ALWAYS;
  const windows = activations
    .filter((text) => text !== "NONE")
    .map((text) => {
      const [from = "", to = ""] = text.split("/");
      return { from: readMoment(from, -Infinity), to: readMoment(to, Infinity) };
    });
  return windows.every(({ from, to }) => from < to) ? windows : ALWAYS;
}

function classAndType(fields: Draft["fields"]): [AirspaceClass | null, string | null] {
  const code = fields.get("AC")?.toUpperCase() ?? "";
  const type = fields.get("AY")?.toUpperCase().replace("NONE", "");
  const icaoClass = AIRSPACE_CLASSES.find((option) => option === code) ?? null;
  return [icaoClass, type || (icaoClass || code.startsWith("UNC") ? null : code || null)];
}

function finish(draft: Draft): Zone | Skipped {
  const { fields, floor, ceiling, line } = draft;
  const name = (fields.get("AN") ?? "").slice(0, MAX_NAME_LENGTH);
  if (draft.fault) return { ...draft.fault, name };
  if (!floor || !ceiling) return { line, name, reason: "limit" };
  const comparable = floor.reference === ceiling.reference || ceiling.reference === "surface";
  if (floor.reference === "unlimited" || (comparable && nominalM(floor) > nominalM(ceiling))) {
    return { line, name, reason: "limit" };
  }
  const polygon = closed(draft.points);
  // Two points are a zone too: files give cables that way.
  if (polygon.length < 6) return { line, name, reason: "shape" };

  const [icaoClass, type] = classAndType(fields);
  const radio = [fields.get("AG"), fields.get("AF")].filter(Boolean).join(" ");
  return {
    id: zoneId(name, floor, ceiling, polygon),
    name,
    class: icaoClass,
    type,
    floor,
    ceiling,
    polygon,
    windows: readWindows(draft.activations),
    byNotice: draft.activations.includes("NONE"),
    roughOutline: false,
    remarks: radio ? [radio] : [],
  };
}

function readField(draft: Draft, record: string, value: string): SkipReason | null {
  if (record === "AL" || record === "AH") {
    const limit = readLimit(value);
    draft[record === "AL" ? "floor" : "ceiling"] = limit;
    return limit ? null : "limit";
  }
  if (record === "AA") draft.activations.push(value.toUpperCase().replace(/\s+/g, ""));
  else draft.fields.set(record, value);
  return null;
}

export function readOpenAir(text: string): { zones: Zone[]; skipped: Skipped[] } {
  const zones: Zone[] = [];
  const skipped: Skipped[] = [];
  let draft: Draft | null = null;
  let pointCount = 0;

  function keep(finished: Draft): void {
    const result = finish(finished);
    if ("id" in result) zones.push(result);
    else skipped.push(result);
  }

  const lines = text.split(/\r\n?|\n/);
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] ?? "";
    const head = line.startsWith("DP ") ? "DP" : RECORD.exec(line)?.[0];
    if (!head) continue;
    const record = head === "DP" ? head : head.trim().toUpperCase();
    const comment = line.indexOf("*");
    const value = line.slice(head.length, comment < 0 ? undefined : comment).trim();

    if (OPENING.includes(record) && (!draft || draft.drawn || draft.fields.has(record))) {
      if (draft) keep(draft);
      draft = newDraft(index + 1);
    }
    if (!draft) continue;

    const before = draft.points.length;
    const reason = (record.startsWith("A") ? readField : drawRecord)(draft, record, value);
    if (reason) draft.fault ??= { line: index + 1, reason };
    draft.drawn ||= record.startsWith("D");
    pointCount += (draft.points.length - before) / 2;
    if (pointCount > MAX_POINTS) {
      throw new InputError("tooManyPoints", `The file draws over ${MAX_POINTS} points.`);
    }
  }
  if (!draft) throw new InputError("notOpenAir", "This is not an OpenAir file: it has no zones.");
  keep(draft);
  return { zones, skipped };
}
