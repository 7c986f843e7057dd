import type { Screens } from "@/navigation/screen";

export type ReplayRoutes = { Replay: { flightId: string } };

export const replayScreens: Screens<ReplayRoutes> = {
  Replay: { page: () => null, path: "replay/:flightId" },
};
