import type { Permission } from "./permission";

export type NotificationsPort = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<void>;
  /** A later notification with the same id replaces the earlier one. */
  show: (notification: { id: string; title: string; body: string }) => Promise<void>;
};
