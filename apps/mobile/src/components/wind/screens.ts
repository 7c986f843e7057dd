import type { Screens } from "@/navigation/screen";

export type WindRoutes = { Weather: undefined; WindSettings: undefined };

export const windScreens: Screens<WindRoutes> = {
  Weather: { page: () => null, path: "weather" },
  WindSettings: { page: () => null, path: "wind-warning" },
};
