import type { LinkSharingPort } from "@packages/platform/linkSharing";
import { Share } from "react-native";

export const linkSharing: LinkSharingPort = {
  share: (url) => Share.share({ message: url }).then(() => "shared"),
};
