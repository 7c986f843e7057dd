import { useSyncExternalStore } from "react";

import { useAppVisible } from "@/hooks/useAppVisible";
import { compass } from "@/platform/compass";
import { useIsLive } from "./source";
import { useInstrument } from "./useInstrument";

/** Finer turns cannot be seen on a puck, and each would cost a render. */
const STEP_DEG = 3;

const listeners = new Set<() => void>();
let stopCompass: (() => void) | undefined;
let headingDeg: number | null = null;

/** Android has one heading watch, so all pucks share it. */
function subscribe(onChange: () => void): () => void {
  listeners.add(onChange);
  stopCompass ??= compass.watch((deg) => {
    headingDeg = Math.round(deg / STEP_DEG) * STEP_DEG;
    for (const listener of listeners) listener();
  });
  return () => {
    listeners.delete(onChange);
    if (listeners.size > 0) return;
    stopCompass?.();
    stopCompass = undefined;
    headingDeg = null;
  };
}

const rest = () => () => {};

/** Null without a compass, and in a practice flight or a replay, where the phone is not flying. */
export function useCompass(): number | null {
  const live = useIsLive();
  const visible = useAppVisible();
  const real = useInstrument(({ flight }) => flight?.origin === "recorded");
  const wanted = live && visible && real;
  return useSyncExternalStore(wanted ? subscribe : rest, () => (wanted ? headingDeg : null));
}
