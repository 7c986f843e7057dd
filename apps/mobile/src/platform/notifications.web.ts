import type { NotificationsPort } from "@packages/platform/notifications";

const supported = "Notification" in globalThis;

export const notifications: NotificationsPort = {
  async permission() {
    if (!supported) return "denied";
    return Notification.permission === "default" ? "unasked" : Notification.permission;
  },

  async requestPermission() {
    if (supported) await Notification.requestPermission();
  },

  async show({ id, title, body }) {
    if (supported && Notification.permission === "granted")
      new Notification(title, { body, tag: id });
  },
};
