import type { Screens } from "@/navigation/screen";
import { ChapterPage } from "./ChapterPage";
import { ManualPage } from "./ManualPage";

export type ManualRoutes = { Manual: undefined; ManualChapter: { id: string } };

export const manualScreens: Screens<ManualRoutes> = {
  Manual: { page: ManualPage, path: "manual" },
  ManualChapter: { page: ChapterPage, path: "manual/:id" },
};
