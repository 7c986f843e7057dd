import type { GnssAltitude, PressureAltitude } from "../altitude/references";

/** One position. Whatever its source did not give is null. */
export type Fix = {
  readonly kind: "fix";
  /** Epoch milliseconds, by the receiver's clock. */
  readonly t: number;
  readonly lat: number;
  readonly lon: number;
  readonly gnssAlt: GnssAltitude | null;
  readonly baroAlt: PressureAltitude | null;
  /** The receiver's ground speed in m/s. */
  readonly speed: number | null;
  /** The receiver's track over the ground, in degrees from true north. */
  readonly heading: number | null;
  readonly accuracyM: number | null;
  readonly altAccuracyM: number | null;
};

export type FixMode = "walk" | "fly";
