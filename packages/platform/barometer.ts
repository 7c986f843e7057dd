import type { PressureSample } from "@packages/domain/altitude/pressureSample";

export type BarometerAccess = "granted" | "denied" | "unavailable";

export type BarometerPort = {
  /** Asks for the permission where one is needed, then delivers readings until `stop`. Never rejects. */
  start(onSample: (sample: PressureSample) => void): Promise<BarometerAccess>;
  stop(): void;
};
