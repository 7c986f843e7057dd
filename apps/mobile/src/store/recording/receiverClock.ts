const DELAYS_KEPT = 10;
/** A fix takes up to this long to arrive, so a smaller difference says nothing about the clocks. */
const USUAL_DELAY_MS = 1500;

/** Pressure is timed by the phone and fixes by the receiver, and a phone's clock can be far out. */
export function createReceiverClock() {
  let delaysMs: number[] = [];
  return {
    noteDelay(delayMs: number): void {
      delaysMs = [...delaysMs.slice(1 - DELAYS_KEPT), delayMs];
    },

    phoneAheadMs(): number {
      // The first position can be an old one from the system's cache.
      const leastMs = delaysMs.length < 2 ? 0 : Math.min(...delaysMs);
      return Math.abs(leastMs) > USUAL_DELAY_MS ? leastMs : 0;
    },
  };
}
