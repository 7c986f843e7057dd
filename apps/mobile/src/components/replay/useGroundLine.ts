import type { ReplayTrack } from "@packages/domain/replay/replayTrack";
import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { STORED_PACKS } from "@/repositories/packRepository";
import { groundHeights } from "@/repositories/terrainRepository";

export type GroundLine = { heights: { t: number; metres: number | null }[]; gapMs: number };

const MOST_POINTS = 3000;

/** The terrain under the track, where a downloaded cell covers it. */
export function useGroundLine({ fixes, gapMs }: ReplayTrack): GroundLine | undefined {
  const load = useCallback(async () => {
    const stride = Math.ceil(fixes.length / MOST_POINTS);
    const points = fixes.filter((_, index) => index % stride === 0);
    const metres = await groundHeights(points);
    const heights = points.map(({ t }, index) => ({ t, metres: metres[index] ?? null }));
    return { heights, gapMs: gapMs * stride };
  }, [fixes, gapMs]);
  return useLoaded(load, STORED_PACKS).data;
}
