import { Platform } from "react-native";

/** The server that this build talks to until the pilot names another; empty for none. */
export const BUILT_IN_SERVER =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === "web" ? window.location.origin : "");
