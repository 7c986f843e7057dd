import { type SeenTarget, targetsAt } from "@packages/domain/device/traffic";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useMemo } from "react";
import { useStore } from "react-redux";

import type { Format } from "@/format/format";
import { useIsLive } from "@/instruments/source";
import { useReading } from "@/instruments/useReading";
import type { Colors } from "@/theme/theme";

/** Only the nearest are labelled, or a gaggle would hide the map. */
export const MOST_LABELS = 8;

/** The traffic as it stands, read once a second while there is any. A replay has none. */
export function useTargets(): SeenTarget[] {
  const store = useStore<RootState>();
  const live = useIsLive();
  const second = useReading(() => {
    const nowT = Date.now();
    const any = live && targetsAt(store.getState().devices.traffic, nowT).length > 0;
    return any ? Math.ceil(nowT / SECOND_MS) : null;
  });
  return useMemo(
    () => (second === null ? [] : targetsAt(store.getState().devices.traffic, Date.now())),
    [store, second],
  );
}

export function targetColor({ level, dim }: SeenTarget, colors: Colors): string {
  if (level > 0) return level > 1 ? colors.danger : colors.accent;
  return dim ? colors.edge : colors.gnss;
}

/** Relative height, climb, and the age once it matters: +120 m ▲1.5 · 8 s. */
export function targetLabel(
  { aboveM, climbMs, ageMs, dim, level }: SeenTarget,
  format: Format,
): string {
  return [
    "!".repeat(level),
    aboveM !== null && format.altitude(aboveM, { signed: true }).text,
    climbMs && (climbMs > 0 ? "▲" : "▼") + format.vario(Math.abs(climbMs), { signed: false }).value,
    dim && format.age(ageMs),
  ]
    .filter(Boolean)
    .join(" ");
}
