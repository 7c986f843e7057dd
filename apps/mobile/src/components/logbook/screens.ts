import type { Screens } from "@/navigation/screen";
import { TotalsPage } from "./TotalsPage";

export type LogbookRoutes = { LogbookTotals: undefined };

export const logbookScreens: Screens<LogbookRoutes> = {
  LogbookTotals: { page: TotalsPage, path: "totals" },
};
