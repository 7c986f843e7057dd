import type { Screens } from "@/navigation/screen";

export type LogbookRoutes = { LogbookTotals: undefined };

export const logbookScreens: Screens<LogbookRoutes> = {
  LogbookTotals: { page: () => null, path: "totals" },
};
