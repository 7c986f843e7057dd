import { SECOND_MS } from "@packages/domain/time/durations";
import type { Fix } from "@packages/domain/track/fix";

/** A smaller step back is waited out, which keeps the corrected time. */
const LEAST_STEP_BACK_MS = 30 * SECOND_MS;
/** More than the tracker needs to undo a short run that was stamped ahead. */
const CONFIRMING_FIXES = 5;
/** Old fixes that the system delivers again come all at once; a receiver's keep coming. */
const CONFIRMING_MS = 3 * SECOND_MS;

/**
 * Keeps a recording's times running forward when the receiver's clock is set back. The tracker
 * would otherwise refuse every fix until the clock had caught up.
 */
export function createTimeline(phoneNow: () => number, firstLeadMs: number) {
  let leadMs = firstLeadMs;
  let shiftMs = 0;
  let behind: Fix[] = [];
  let behindSince = 0;

  const now = () => Math.round(phoneNow() + leadMs);
  const shifted = <Timed extends { t: number }>(sample: Timed): Timed =>
    shiftMs === 0 ? sample : { ...sample, t: sample.t + shiftMs };

  function noteBehind(fix: Fix): void {
    if (fix.t <= (behind.at(-1)?.t ?? Number.POSITIVE_INFINITY)) {
      behind = [];
      behindSince = phoneNow();
    }
    behind.push(fix);
  }

  return {
    /** The present by the recording's own times. */
    now,
    shifted,

    /** The tracker has taken a fix of this time. */
    reached(t: number): void {
      leadMs = t - phoneNow();
      behind = [];
    },

    /** What to store and track for a fix: itself, or all since the clock was set back, retimed. */
    place(fix: Fix, lastT = Number.NEGATIVE_INFINITY): Fix[] {
      if (fix.t > lastT) shiftMs = 0;
      if (fix.t + shiftMs > lastT - LEAST_STEP_BACK_MS) return [shifted(fix)];

      noteBehind(fix);
      const [first = fix] = behind;
      const confirmed =
        behind.length >= CONFIRMING_FIXES && phoneNow() - behindSince >= CONFIRMING_MS;
      if (!confirmed) return [shifted(fix)];

      shiftMs = Math.round(Math.max(lastT + SECOND_MS - first.t, now() - fix.t));
      return behind.splice(0).map(shifted);
    },
  };
}
