import type { Screens } from "@/navigation/screen";
import { AccountPage } from "../account/AccountPage";
import { FollowPage } from "./FollowPage";
import { LiveSettingsPage } from "./LiveSettingsPage";
import { PublicFlightsPage } from "./PublicFlightsPage";

export type LiveRoutes = {
  Account: undefined;
  LiveSettings: undefined;
  PublicFlights: undefined;
  Follow: { token: string; server?: string };
};

export const liveScreens: Screens<LiveRoutes> = {
  Account: { page: AccountPage, path: "account" },
  LiveSettings: { page: LiveSettingsPage, path: "live" },
  PublicFlights: { page: PublicFlightsPage, path: "public", needsNoStorage: true },
  Follow: { page: FollowPage, path: "follow/:token", needsNoStorage: true, noSwipeBack: true },
};
