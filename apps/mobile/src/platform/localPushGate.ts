import type { Push, PushGate } from "@packages/platform/pushGate";

import { notifications } from "./notifications";

const listeners = new Set<(push: Push) => void>();
const delivered = new Set<string>();

/** Uses no push vendor. The messenger's socket feeds it, so a closed app receives nothing. */
export const localPushGate: PushGate & { deliver: (push: Push) => void } = {
  async register() {
    if ((await notifications.permission()) === "unasked") await notifications.requestPermission();
    return "local";
  },

  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  deliver(push) {
    // A message comes again when the phone could not store it.
    if (delivered.has(push.id)) return;
    delivered.add(push.id);
    for (const listener of listeners) listener(push);
  },
};
