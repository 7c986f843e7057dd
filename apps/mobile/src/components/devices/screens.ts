import type { Screens } from "@/navigation/screen";
import { DevicesPage } from "./DevicesPage";

export type DevicesRoutes = { Devices: undefined };

export const devicesScreens: Screens<DevicesRoutes> = {
  Devices: { page: DevicesPage, path: "devices" },
};
