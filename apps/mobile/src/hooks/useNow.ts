import { useEffect, useState } from "react";

import { useAppVisible } from "./useAppVisible";

/** The clock, for ages and countdowns on screen. It rests while the screen is off. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  const visible = useAppVisible();

  useEffect(() => {
    if (!visible) return;
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, visible]);

  return now;
}
