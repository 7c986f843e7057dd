import { distanceM, turnDeg } from "@packages/domain/geo/sphere";
import { SECOND_MS } from "@packages/domain/time/durations";
import type { TrackerState } from "@packages/domain/tracker/tracker";
import { useMemo } from "react";

import { type InstrumentSource, useInstrumentSource } from "@/instruments/source";

/** Less than this is hidden under the puck. */
const UNSEEN = { dp: 3, deg: 3, ms: 5 * SECOND_MS };

function looksTheSame(a: TrackerState, b: TrackerState, metresPerDp: number, trackUp: boolean) {
  if (!a.fix || !b.fix || a.course.progress?.task !== b.course.progress?.task) return false;
  const turnedDeg = trackUp ? turnDeg(a.motion.trackDeg ?? 0, b.motion.trackDeg ?? 0) : 0;
  return (
    Math.abs(b.fix.t - a.fix.t) < UNSEEN.ms &&
    Math.abs(turnedDeg) < UNSEEN.deg &&
    distanceM(a.fix, b.fix) < UNSEEN.dp * metresPerDp
  );
}

/**
 * The instruments, held still until the map would look different. Drawing the map is the costliest
 * work of a fix, and at the usual zoom a second of flight is one dp.
 */
export function useMapSource(metresPerDp: number, trackUp: boolean): InstrumentSource {
  const source = useInstrumentSource();
  return useMemo(() => {
    let held = source.read();
    return {
      ...source,
      read() {
        const now = source.read();
        if (!looksTheSame(held.tracker, now.tracker, metresPerDp, trackUp)) held = now;
        return held;
      },
    };
  }, [source, metresPerDp, trackUp]);
}
