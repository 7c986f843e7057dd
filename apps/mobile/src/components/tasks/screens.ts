import type { Screens } from "@/navigation/screen";

export type TasksRoutes = { Session: undefined; HikeStart: undefined; Polar: undefined };

export const tasksScreens: Screens<TasksRoutes> = {
  Session: { page: () => null, path: "session" },
  HikeStart: { page: () => null, path: "hike" },
  Polar: { page: () => null, path: "polar" },
};
