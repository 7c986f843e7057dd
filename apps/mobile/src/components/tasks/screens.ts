import type { Screens } from "@/navigation/screen";
import { HikeRacePage } from "../hike/HikeRacePage";
import { HikeStartPage } from "../hike/HikeStartPage";
import { SessionPage } from "../session/SessionPage";
import { PolarPage } from "./PolarPage";
import { TaskDetailPage } from "./TaskDetailPage";
import { TaskEditPage } from "./TaskEditPage";
import { TaskImportPage } from "./TaskImportPage";

export type TasksRoutes = Record<"Session" | "HikeStart" | "HikeRace" | "Polar", undefined> & {
  /**
   * `text` is anything that could be pasted, or the address of a file that opened the app.
   * With `toFly`, the pilot is choosing a task, and saving one chooses it.
   */
  TaskImport: { text?: string; toFly?: boolean } | undefined;
  TaskDetail: { id: string };
  TaskEdit: { id?: string } | undefined;
};

export const tasksScreens: Screens<TasksRoutes> = {
  Session: { page: SessionPage, path: "session", noSwipeBack: true },
  HikeStart: { page: HikeStartPage, path: "hike" },
  HikeRace: { page: HikeRacePage, path: "race" },
  Polar: { page: PolarPage, path: "polar" },
  TaskImport: { page: TaskImportPage, path: "task-import" },
  TaskDetail: { page: TaskDetailPage, path: "task/:id" },
  TaskEdit: { page: TaskEditPage, path: "task-edit" },
};
