import type { Screens } from "@/navigation/screen";

export type CockpitRoutes = { Cockpit: undefined; LayoutEditor: undefined; Appearance: undefined };

export const cockpitScreens: Screens<CockpitRoutes> = {
  Cockpit: { page: () => null, path: "cockpit" },
  LayoutEditor: { page: () => null, path: "layout" },
  Appearance: { page: () => null, path: "appearance" },
};
