import { SECOND_MS } from "@packages/domain/time/durations";
import { isFresh, latestT } from "@packages/domain/tracker/readings";
import type { TrackerState } from "@packages/domain/tracker/tracker";
import { useMemo } from "react";

import { isAppVisible, watchVisibility } from "@/platform/visibility";
import { trackerNow } from "@/store/altitude/trackerClock";
import { type InstrumentSource, useInstrumentSource } from "./source";
import { useSelection } from "./useInstrument";

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let ticks = 0;
let stopWatchingVisibility = () => {};

function tick(): void {
  ticks++;
  for (const listener of listeners) listener();
}

/** One timer serves every reading, and none runs while no reading is on screen. */
function setTimer(): void {
  if (listeners.size > 0 && isAppVisible()) timer ??= setInterval(tick, SECOND_MS);
  else {
    clearInterval(timer);
    timer = undefined;
  }
}

function watchSeconds(onTick: () => void): () => void {
  if (listeners.size === 0) {
    stopWatchingVisibility = watchVisibility((visible) => {
      setTimer();
      if (visible) tick();
    });
  }
  listeners.add(onTick);
  setTimer();
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) stopWatchingVisibility();
    setTimer();
  };
}

function timed({ live, read, subscribe }: InstrumentSource) {
  let last: { tracker: TrackerState; nowT: number; ticks: number } | null = null;
  return {
    read() {
      const { tracker } = read();
      if (last?.tracker !== tracker || last.ticks !== ticks) {
        last = { tracker, nowT: live ? trackerNow(tracker) : latestT(tracker), ticks };
      }
      return last;
    },
    subscribe(onChange: () => void) {
      const stops = live ? [subscribe(onChange), watchSeconds(onChange)] : [subscribe(onChange)];
      return () => {
        for (const stop of stops) stop();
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
