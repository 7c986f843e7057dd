import { SECOND_MS } from "@packages/domain/time/durations";
import type { Fix } from "@packages/domain/track/fix";

const TICK_MS = 200;
/** A longer pause in a file is skipped rather than sat through. */
const MAX_PAUSE_MS = 10 * SECOND_MS;

type Feed = {
  fixes: readonly Fix[];
  speed: () => number;
  onFixes: (fixes: Fix[]) => Promise<void>;
  onEnd: () => void;
};

/** Delivers fixes as a receiver would, at a multiple of their own pace. Returns a function that stops it. */
export function playFixes({ fixes, speed, onFixes, onEnd }: Feed): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(tick);
  let next = 0;
  let creditMs = 0;
  let tickedAt = performance.now();

  function waitBeforeMs(index: number): number {
    const pauseMs = (fixes[index]?.t ?? 0) - (fixes[index - 1]?.t ?? Number.POSITIVE_INFINITY);
    return Math.min(Math.max(pauseMs, 0), MAX_PAUSE_MS);
  }

  async function tick(): Promise<void> {
    const now = performance.now();
    // A phone that falls behind, or was asleep, plays on from where it was.
    creditMs += Math.min(now - tickedAt, SECOND_MS) * speed();
    tickedAt = now;
    const first = next;
    while (next < fixes.length && waitBeforeMs(next) <= creditMs) creditMs -= waitBeforeMs(next++);
    if (next > first) await onFixes(fixes.slice(first, next));
    if (timer === undefined) return;
    if (next < fixes.length) timer = setTimeout(tick, TICK_MS);
    else onEnd();
  }

  return () => {
    clearTimeout(timer);
    timer = undefined;
  };
}
