export type BatteryPort = {
  /** From 0 to 1, or null where the device does not say. */
  level: () => Promise<number | null>;
};
