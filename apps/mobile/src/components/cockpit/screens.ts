import type { Screens } from "@/navigation/screen";
import { LayoutEditorPage } from "../layout/LayoutEditorPage";
import { PageListPage } from "../layout/PageListPage";
import { CockpitPage } from "./CockpitPage";
import { AppearancePage } from "./marker/AppearancePage";

export type CockpitRoutes = Record<
  "Cockpit" | "LayoutEditor" | "LayoutPageList" | "Appearance",
  undefined
>;

export const cockpitScreens: Screens<CockpitRoutes> = {
  Cockpit: { page: CockpitPage, path: "cockpit", noSwipeBack: true },
  LayoutEditor: { page: LayoutEditorPage, path: "layout", noSwipeBack: true },
  LayoutPageList: { page: PageListPage, path: "layout/pages" },
  Appearance: { page: AppearancePage, path: "appearance", noSwipeBack: true },
};
