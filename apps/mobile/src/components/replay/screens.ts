import type { Screens } from "@/navigation/screen";
import { ReplayPage } from "./ReplayPage";

export type ReplayRoutes = { Replay: { flightId: string } };

export const replayScreens: Screens<ReplayRoutes> = {
  Replay: { page: ReplayPage, path: "replay/:flightId", noSwipeBack: true },
};
