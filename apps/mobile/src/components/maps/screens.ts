import type { Screens } from "@/navigation/screen";
import { AirspaceSettingsPage } from "../airspace/AirspaceSettingsPage";

export type MapsRoutes = { AirspaceSettings: undefined };

export const mapsScreens: Screens<MapsRoutes> = {
  AirspaceSettings: { page: AirspaceSettingsPage, path: "airspace" },
};
