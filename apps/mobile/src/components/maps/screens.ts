import type { Screens } from "@/navigation/screen";

export type MapsRoutes = { AirspaceSettings: undefined };

export const mapsScreens: Screens<MapsRoutes> = {
  AirspaceSettings: { page: () => null, path: "airspace" },
};
