import type { BarometerPort } from "@packages/platform/barometer";

/** No browser gives access to a pressure sensor. */
export const barometer: BarometerPort = {
  start: () => Promise.resolve("unavailable"),
  stop: () => {},
};
