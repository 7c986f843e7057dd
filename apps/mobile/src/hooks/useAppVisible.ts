import { useSyncExternalStore } from "react";

import { isAppVisible, watchVisibility } from "@/platform/visibility";

export function useAppVisible(): boolean {
  return useSyncExternalStore(watchVisibility, isAppVisible);
}
