import type { Screens } from "@/navigation/screen";

export type ManualRoutes = { Manual: undefined };

export const manualScreens: Screens<ManualRoutes> = {
  Manual: { page: () => null, path: "manual" },
};
