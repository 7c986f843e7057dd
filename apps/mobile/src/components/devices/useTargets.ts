import { type SeenTarget, targetsAt } from "@packages/domain/device/traffic";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useMemo } from "react";
import { useStore } from "react-redux";

import { useInstrumentSource } from "@/instruments/source";
import { useReading } from "@/instruments/useReading";

/** The traffic as it stands, read once a second while there is any. A replay has none. */
export function useTargets(): SeenTarget[] {
  const store = useStore<RootState>();
  const { live, scenery } = useInstrumentSource();
  const second = useReading(() => {
    const nowT = Date.now();
    const any = live && targetsAt(store.getState().devices.traffic, nowT).length > 0;
    return any ? Math.ceil(nowT / SECOND_MS) : null;
  });
  return useMemo(
    () =>
      second === null
        ? (scenery?.targets ?? [])
        : targetsAt(store.getState().devices.traffic, Date.now()),
    [store, second, scenery],
  );
}
