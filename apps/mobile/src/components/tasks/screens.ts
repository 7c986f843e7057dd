import type { Screens } from "@/navigation/screen";

export type TasksRoutes = Record<"Session" | "HikeStart" | "HikeRace" | "Polar", undefined>;

export const tasksScreens: Screens<TasksRoutes> = {
  Session: { page: () => null, path: "session" },
  HikeStart: { page: () => null, path: "hike" },
  HikeRace: { page: () => null, path: "race" },
  Polar: { page: () => null, path: "polar" },
};
