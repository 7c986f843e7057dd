import type { LinkSharingPort } from "@packages/platform/linkSharing";
import { setStringAsync } from "expo-clipboard";

export const linkSharing: LinkSharingPort = {
  share: (url) => setStringAsync(url).then(() => "copied"),
};
