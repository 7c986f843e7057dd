import { SECOND_MS } from "@packages/domain/time/durations";
import { useCallback, useRef } from "react";

import { usePolling } from "../live/usePolling";

const REFRESH_EVERY_MS = 30 * SECOND_MS;

/** Keeps a list that `useLoaded` reads from the server up to date while its page is in view. */
export function useRefresh(reload: () => void): void {
  // The first poll comes as the page opens, when the list is loading anyway.
  const isFirst = useRef(true);
  usePolling(
    useCallback(async () => {
      if (!isFirst.current) reload();
      isFirst.current = false;
    }, [reload]),
    REFRESH_EVERY_MS,
  );
}
