import type { LockScreenPort } from "@packages/platform/lockScreen";

/** A page cannot draw on a lock screen. */
export const lockScreen: LockScreenPort = { show: async () => {}, hide: async () => {} };
