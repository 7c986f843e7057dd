import { SECOND_MS } from "@packages/domain/time/durations";
import { latestT } from "@packages/domain/tracker/readings";
import type { TrackerState } from "@packages/domain/tracker/tracker";

import { useNow } from "@/hooks/useNow";
import { useIsLive } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { trackerNow } from "@/store/altitude/trackerClock";

/** `useInstrument` for a reading that must expire even when no sample arrives to say so. */
export function useReading<Shown>(select: (tracker: TrackerState, nowT: number) => Shown): Shown {
  const live = useIsLive();
  useNow(SECOND_MS);
  return useInstrument(({ tracker }) =>
    select(tracker, live ? trackerNow(tracker) : latestT(tracker)),
  );
}
