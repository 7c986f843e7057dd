import type { LinkingOptions } from "@react-navigation/native";
import { addEventListener, getLinkingURL } from "expo-linking";

import type { Routes } from "./routes";
import { SCREENS } from "./screens";
import { asAppLink } from "./taskLinks";

export const linking: LinkingOptions<Routes> = {
  prefixes: ["glider://"],
  // A browser ignores these two and reads its address bar.
  getInitialURL: () => {
    const url = getLinkingURL();
    return url && asAppLink(url);
  },
  subscribe: (open) => {
    const subscription = addEventListener("url", ({ url }) => open(asAppLink(url)));
    return () => subscription.remove();
  },
  config: {
    path: "app",
    initialRouteName: "Home",
    screens: {
      Home: {
        screens: {
          fly: "",
          flights: "flights",
          tasks: "tasks",
          maps: "maps",
          settings: "settings",
        },
      },
      ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
    },
  },
};
