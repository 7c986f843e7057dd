import type { Screens } from "@/navigation/screen";

export type AltitudeRoutes = { VarioSound: undefined };

export const altitudeScreens: Screens<AltitudeRoutes> = {
  VarioSound: { page: () => null, path: "vario-sound" },
};
