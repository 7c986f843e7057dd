import { SECOND_MS } from "@packages/domain/time/durations";
import type { Fix } from "@packages/domain/track/fix";

import { isAppVisible, watchVisibility } from "@/platform/visibility";

/** Each fix is a tick, so the timer wakes the phone only when one is late. */
const FIX_LATE_MS = 1.3 * SECOND_MS;

const listeners = new Set<() => void>();
const countedFixes = new WeakSet<Fix>();
let timer: ReturnType<typeof setTimeout> | undefined;
let ticks = 0;
let stopWatchingVisibility = () => {};

export const tickCount = () => ticks;

/** One timer serves every reading, and none runs while no reading is on screen. */
function setTimer(ms: number): void {
  clearTimeout(timer);
  if (listeners.size > 0 && isAppVisible()) timer = setTimeout(() => tick(SECOND_MS), ms);
}

function tick(nextInMs: number): void {
  setTimer(nextInMs);
  ticks++;
  for (const listener of listeners) listener();
}

export function fixArrived(fix: Fix | null): void {
  if (!fix || countedFixes.has(fix)) return;
  countedFixes.add(fix);
  tick(FIX_LATE_MS);
}

export function watchSeconds(onTick: () => void): () => void {
  if (listeners.add(onTick).size === 1) {
    stopWatchingVisibility = watchVisibility((visible) =>
      visible ? tick(SECOND_MS) : clearTimeout(timer),
    );
    setTimer(SECOND_MS);
  }
  return () => {
    listeners.delete(onTick);
    if (listeners.size > 0) return;
    stopWatchingVisibility();
    clearTimeout(timer);
  };
}
