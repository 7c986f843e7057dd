import type { Page } from "@packages/domain/layout/layout";
import { createContext, useContext } from "react";

export type PageSetting = {
  page: Page;
  /** Absent on a fixed screen or in a picture. */
  index?: number;
  turnPage?: () => void;
};

export const PageContext = createContext<PageSetting>({ page: { tiles: [] } });

export function usePage(): PageSetting {
  return useContext(PageContext);
}

/** What button tiles do in the cockpit. Null wherever else they are drawn. */
export const CockpitControlsContext = createContext<{
  openMenu: () => void;
  lock: () => void;
} | null>(null);
