import type { Screens } from "@/navigation/screen";

export type LiveRoutes = {
  Account: undefined;
  LiveSettings: undefined;
  PublicFlights: undefined;
  Follow: { token: string };
};

export const liveScreens: Screens<LiveRoutes> = {
  Account: { page: () => null, path: "account" },
  LiveSettings: { page: () => null, path: "live" },
  PublicFlights: { page: () => null, path: "public" },
  Follow: { page: () => null, path: "follow/:token" },
};
