import type { Screens } from "@/navigation/screen";

export type DevicesRoutes = { Devices: undefined };

export const devicesScreens: Screens<DevicesRoutes> = {
  Devices: { page: () => null, path: "devices" },
};
