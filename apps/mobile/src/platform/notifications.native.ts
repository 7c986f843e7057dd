import { i18n } from "@packages/i18n/i18n";
import type { NotificationsPort } from "@packages/platform/notifications";
import * as Notifications from "expo-notifications";

import { permissionOf } from "./expoPermission";

const CHANNEL_ID = "alerts";

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores this. */
function ensureChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("alertChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: NotificationsPort = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};

// While the app is open an alert has its own card, so the notification only joins the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});
