import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppVisible } from "@/hooks/useAppVisible";

/** Calls `poll`, which must be stable and never reject, for as long as the page can be seen. */
export function usePolling(poll: (signal: AbortSignal) => Promise<void>, pauseMs: number): void {
  const visible = useAppVisible();
  const focused = useIsFocused();

  useEffect(() => {
    if (!visible || !focused) return;
    const left = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    async function again() {
      await poll(left.signal);
      if (!left.signal.aborted) timer = setTimeout(again, pauseMs);
    }
    void again();
    return () => {
      left.abort();
      clearTimeout(timer);
    };
  }, [poll, pauseMs, visible, focused]);
}
