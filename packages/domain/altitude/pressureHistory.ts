import { MINUTE_MS } from "../time/durations";
import { altitudeOfPressure } from "./atmosphere";
import { continuesPressure, type PressureSample } from "./pressureSample";
import type { PressureAltitude } from "./references";

export type PressureHistory = {
  add(sample: PressureSample): void;
  /** The pressure altitude at a fix's own moment; null if no reading was taken near it. */
  altitudeAt(t: number): PressureAltitude | null;
};

/** Deeper than the longest that Android holds back a batch of fixes. */
const DEPTH_MS = 20 * MINUTE_MS;
const SPACING_MS = 150;
const CAPACITY = DEPTH_MS / SPACING_MS;
/** iOS reads about once a second, so the nearest reading may be that old. */
const REACH_MS = 2500;

export function createPressureHistory(): PressureHistory {
  let samples: PressureSample[] = [];
  let last: PressureSample | null = null;

  function firstIndexAfter(t: number): number {
    let low = 0;
    let high = samples.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((samples[middle]?.t ?? t) > t) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  return {
    add(sample) {
      if (altitudeOfPressure(sample.hpa) === null || !continuesPressure(last, sample)) return;
      if (last && sample.t < last.t) samples = samples.slice(0, firstIndexAfter(sample.t));
      last = sample;
      const newest = samples.at(-1);
      if (newest && sample.t - newest.t < SPACING_MS) return;
      if (samples.length >= CAPACITY * 1.25) samples = samples.slice(-CAPACITY);
      samples.push(sample);
    },

    altitudeAt(t) {
      const index = firstIndexAfter(t);
      const [before, after] = [samples[index - 1], samples[index]].map((sample) =>
        sample && Math.abs(sample.t - t) <= REACH_MS ? sample : undefined,
      );
      if (before && after && before.source === after.source) {
        const share = (t - before.t) / (after.t - before.t);
        return altitudeOfPressure(before.hpa + share * (after.hpa - before.hpa));
      }
      const only = before ?? after;
      return only ? altitudeOfPressure(only.hpa) : null;
    },
  };
}
