import { isFresh, latestT } from "@packages/domain/tracker/readings";
import type { TrackerState } from "@packages/domain/tracker/tracker";
import { useMemo } from "react";

import { trackerNow } from "@/store/altitude/trackerClock";
import { fixArrived, tickCount, watchSeconds } from "./seconds";
import { type InstrumentSource, useInstrumentSource } from "./source";
import { useSelection } from "./useInstrument";

function timed({ live, read, subscribe }: InstrumentSource) {
  let last: { tracker: TrackerState; nowT: number; ticks: number } | null = null;
  return {
    read() {
      const { tracker } = read();
      const ticks = tickCount();
      if (last?.tracker !== tracker || last.ticks !== ticks) {
        last = { tracker, nowT: live ? trackerNow(tracker) : latestT(tracker), ticks };
      }
      return last;
    },
    subscribe(onChange: () => void) {
      if (!live) return subscribe(onChange);
      const stopSeconds = watchSeconds(onChange);
      const stopSource = subscribe(() => {
        fixArrived(read().tracker.fix);
        onChange();
      });
      return () => {
        stopSource();
        stopSeconds();
      };
    },
  };
}

/** `useInstrument` for what must expire, or count on, even when no sample arrives to say so. */
export function useReading<Shown>(select: (tracker: TrackerState, nowT: number) => Shown): Shown {
  const source = useInstrumentSource();
  const ticking = useMemo(() => timed(source), [source]);
  return useSelection(ticking, ({ tracker, nowT }) => select(tracker, nowT));
}

export function hasFreshFix(tracker: TrackerState, nowT: number): boolean {
  return tracker.fix !== null && isFresh(tracker, tracker.fix.t, nowT);
}
