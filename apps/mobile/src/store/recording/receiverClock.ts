import { MINUTE_MS } from "@packages/domain/time/durations";

const DELAYS_KEPT = 10;
/** A fix takes up to this long to arrive, so a smaller difference says nothing about the clocks. */
const USUAL_DELAY_MS = 1500;
/** Longer than Android holds back a batch of fixes. */
const BACKGROUND_DELAY_MS = 20 * MINUTE_MS;

/** Pressure is timed by the phone and fixes by the receiver, and a phone's clock can be far out. */
export function createReceiverClock() {
  let delaysMs: number[] = [];

  function phoneAheadMs(): number {
    // The first position can be an old one from the system's cache.
    const leastMs = delaysMs.length < 2 ? 0 : Math.min(...delaysMs);
    return Math.abs(leastMs) > USUAL_DELAY_MS ? leastMs : 0;
  }

  return {
    phoneAheadMs,

    /** A fix that may have been held back counts only if that cannot explain its delay. */
    noteDelay(delayMs: number, prompt: boolean): void {
      const lateMs = delayMs - phoneAheadMs();
      if (!prompt && lateMs > -USUAL_DELAY_MS && lateMs < BACKGROUND_DELAY_MS) return;
      delaysMs = [...delaysMs.slice(1 - DELAYS_KEPT), delayMs];
    },
  };
}
