import type { Limit } from "./limit";

export type ZoneId = `${string}|${string}`;

export const AIRSPACE_CLASSES = ["A", "B", "C", "D", "E", "F", "G"] as const;
export type AirspaceClass = (typeof AIRSPACE_CLASSES)[number];

/** Epoch milliseconds; an open end is infinite. */
export type ActiveWindow = { readonly from: number; readonly to: number };

export const ALWAYS: readonly ActiveWindow[] = [{ from: -Infinity, to: Infinity }];

/** Longitude and latitude in turn. The last point repeats the first. */
export type Ring = readonly number[];

export type Zone = {
  readonly id: ZoneId;
  readonly name: string;
  readonly class: AirspaceClass | null;
  /** OpenAir's code, such as CTR, or Q for danger. */
  readonly type: string | null;
  readonly floor: Limit;
  readonly ceiling: Limit;
  readonly polygon: Ring;
  readonly windows: readonly ActiveWindow[];
  /** Inactive until a notice says otherwise. */
  readonly byNotice: boolean;
  /** The outline is only a circle that encloses the area. */
  readonly roughOutline: boolean;
  /** The radio frequency, or the words of the notices that apply. */
  readonly remarks: readonly string[];
};

/** Something that a reader left out, and why. */
export type Skipped = { line: number; name: string; reason: SkipReason };
export type SkipReason = "position" | "shape" | "limit" | "time";

const SECTION_TYPES = [
  ["prohibited", "P GP OFR"],
  ["restricted", "R TRA TSA TFR MTA N"],
  ["danger", "Q"],
  ["control", "CTR ATZ MATZ"],
  ["terminal", "TMA CTA AWY LTA"],
  ["radio", "RMZ TMZ"],
  ["sport", "GSEC ASRA W"],
  ["information", "FIR FIS UIR"],
] as const;
export type Section = (typeof SECTION_TYPES)[number][0] | "other";

const SECTION_BY_TYPE = new Map<string | null, Section>(
  SECTION_TYPES.flatMap(([section, types]) => types.split(" ").map((type) => [type, section])),
);

/** Sections that restrict a pilot whatever class of air they lie in. */
const BINDING: Section[] = ["prohibited", "restricted", "danger", "radio"];

export function sectionOf({ type }: Pick<Zone, "type">): Section {
  return SECTION_BY_TYPE.get(type) ?? "other";
}

export function isActive({ windows }: Pick<Zone, "windows">, t: number): boolean {
  return windows.some(({ from, to }) => t >= from && t < to);
}

/** The window that is open at `t`, or else the next. */
export function comingWindow({ windows }: Zone, t: number): ActiveWindow | undefined {
  return windows.filter(({ to }) => to > t).sort((a, b) => a.from - b.from)[0];
}

/** Visual flight needs no clearance in classes E and G, nor in a sector set aside for gliders. */
export function canWarn(zone: Zone, warnInOpenAir: boolean): boolean {
  const section = sectionOf(zone);
  if (section === "information") return false;
  const open = zone.class === "E" || zone.class === "G" || (zone.type === "GSEC" && !zone.class);
  return warnInOpenAir || !open || BINDING.includes(section);
}

/** The same for the same zone in any file, so that silencing outlasts a restart. */
export function zoneId(name: string, floor: Limit, ceiling: Limit, polygon: Ring): ZoneId {
  const limits = [floor, ceiling].map(({ reference, metres }) => reference + Math.round(metres));
  const shape = polygon.reduce((sum, degrees) => sum + degrees, 0).toFixed(5);
  return `${name}|${limits.join("|")}|${shape}`;
}
