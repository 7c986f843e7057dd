import type { Screens } from "@/navigation/screen";
import { VarioSoundPage } from "./VarioSoundPage";

export type AltitudeRoutes = { VarioSound: undefined };

export const altitudeScreens: Screens<AltitudeRoutes> = {
  VarioSound: { page: VarioSoundPage, path: "vario-sound" },
};
