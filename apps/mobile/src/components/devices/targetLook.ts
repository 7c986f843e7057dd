import type { Patch } from "@packages/domain/device/blips";
import type { SeenTarget } from "@packages/domain/device/traffic";
import { SECOND_MS } from "@packages/domain/time/durations";

import type { Format } from "@/format/format";
import type { Colors } from "@/theme/theme";
import { widthEms } from "../cockpit/tile/fitText";

/** Only the nearest are labelled, or a gaggle would hide the map. */
export const MOST_LABELS = 8;
/** Labels keep off the pilot's own marker. */
export const PUCK: Patch = { x: 0, y: 0, width: 40, height: 36 };
/** FLARM reports each second, so a younger position is the present one. */
const AGE_FROM_MS = 2 * SECOND_MS;

export function labelSize(text: string, fontSize: number): Pick<Patch, "width" | "height"> {
  return { width: widthEms(text) * fontSize, height: fontSize + 4 };
}

export function targetColor({ level, dim }: SeenTarget, colors: Colors): string {
  if (level > 0) return level > 1 ? colors.danger : colors.accent;
  return dim ? colors.edge : colors.gnss;
}

/** Relative height, climb, and age: +120 m ▲1.5 · 8 s. */
export function targetLabel({ aboveM, climbMs, ageMs, level }: SeenTarget, format: Format): string {
  return [
    "!".repeat(level),
    aboveM !== null && format.altitude(aboveM, { signed: true }).text,
    climbMs && (climbMs > 0 ? "▲" : "▼") + format.vario(Math.abs(climbMs), { signed: false }).value,
    ageMs >= AGE_FROM_MS && `· ${format.age(ageMs)}`,
  ]
    .filter(Boolean)
    .join(" ");
}
