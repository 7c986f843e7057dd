import { SECOND_MS } from "../time/durations";

const WINDOW_MS = 30 * SECOND_MS;

/**
 * Turns a sensor's seconds since boot into epoch milliseconds. A reading can only arrive late, so
 * the smallest lag seen is the clocks' true offset; old lags are forgotten, as clocks get set.
 */
export function createUptimeClock(): (uptimeSec: number, arrivedT: number) => number {
  let windowStartT = Number.NEGATIVE_INFINITY;
  let offsetMs = Number.POSITIVE_INFINITY;
  let earlierOffsetMs = Number.POSITIVE_INFINITY;

  return (uptimeSec, arrivedT) => {
    const uptimeMs = uptimeSec * SECOND_MS;
    if (Math.abs(arrivedT - windowStartT) > WINDOW_MS) {
      windowStartT = arrivedT;
      earlierOffsetMs = offsetMs;
      offsetMs = Number.POSITIVE_INFINITY;
    }
    offsetMs = Math.min(offsetMs, arrivedT - uptimeMs);
    return Math.round(uptimeMs + Math.min(offsetMs, earlierOffsetMs));
  };
}
