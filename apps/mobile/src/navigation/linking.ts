import type { LinkingOptions } from "@react-navigation/native";

import type { Routes } from "./routes";
import { SCREENS } from "./screens";

export const linking: LinkingOptions<Routes> = {
  prefixes: ["glider://"],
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
