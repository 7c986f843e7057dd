import type { SystemPort } from "@packages/platform/system";

let screenLock: WakeLockSentinel | undefined;

export const system: SystemPort = {
  openAppSettings: null,
  openLocationSettings: null,
  isBatteryRestricted: async () => false,
  openBatterySettings: null,

  // A page always does.
  surviveErrors() {},

  async keepScreenOn(on) {
    await screenLock?.release();
    screenLock = on ? await navigator.wakeLock.request("screen") : undefined;
  },
};
