import { i18n } from "@packages/i18n/i18n";
import type { LockScreenPort } from "@packages/platform/lockScreen";
import * as Notifications from "expo-notifications";

const ID = "flight";

let channelMade = false;

/** Android's ongoing notification. Its own channel is silent, since every update would sound. */
export const lockScreen: LockScreenPort = {
  async show({ title, figures }) {
    if (!channelMade) {
      await Notifications.setNotificationChannelAsync(ID, {
        name: i18n.t("live:lock.channel"),
        importance: Notifications.AndroidImportance.DEFAULT,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        sound: null,
        enableVibrate: false,
      });
      channelMade = true;
    }
    const body = figures.map(({ label, value }) => `${label} ${value}`).join(" · ");
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { title, body, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: ID },
    });
  },

  hide: () => Notifications.dismissNotificationAsync(ID),
};
