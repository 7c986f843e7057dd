/** One barometer reading. It is not stored, and moves only the displayed vario and altimeter. */
export type PressureSample = {
  readonly kind: "pressure";
  /** Epoch milliseconds. */
  readonly t: number;
  readonly hpa: number;
  /** "phone", or an external instrument's name. */
  readonly source: string;
};

export const PHONE_BAROMETER = "phone";

/** An instrument that falls silent for this long gives way to another barometer. */
const TAKEOVER_MS = 2000;

/** Whether `sample` follows `last` in the one stream used: an instrument outranks the phone. */
export function continuesPressure(last: PressureSample | null, sample: PressureSample): boolean {
  if (last === null) return true;
  const elapsedMs = sample.t - last.t;
  // A clock that was set back must not silence the barometer until it catches up.
  if (Math.abs(elapsedMs) > TAKEOVER_MS) return true;
  return elapsedMs > 0 && (sample.source === last.source || last.source === PHONE_BAROMETER);
}
