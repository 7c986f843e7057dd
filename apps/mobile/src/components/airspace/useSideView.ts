import { trueAltM } from "@packages/domain/airspace/heights";
import { pilotOf } from "@packages/domain/hazards/pilot";
import { pointsAhead, slicesAhead } from "@packages/domain/hazards/sideView";
import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { useInstrument } from "@/instruments/useInstrument";
import { openHazards } from "@/repositories/hazardFileRepository";
import { STORED_PACKS } from "@/repositories/packRepository";
import { groundHeights } from "@/repositories/terrainRepository";

/** The ground and the airspace ahead. Null without terrain, and undefined until that is known. */
export function useSideView() {
  const tracker = useInstrument(
    (now) => now.tracker,
    (a, b) => a.fix === b.fix,
  );
  const load = useCallback(async () => {
    const pilot = pilotOf(tracker, null);
    if (!pilot) return null;
    const ground = await groundHeights(pointsAhead(pilot, pilot.trackDeg ?? 0));
    if (ground.every((metres) => metres === null)) return null;
    const { airspace } = await openHazards();
    const slices = airspace ? slicesAhead(airspace, pilot, ground) : [];
    return { ground, slices, altM: trueAltM(pilot), glideRatio: tracker.vario.glideRatio };
  }, [tracker]);
  return useLoaded(load, STORED_PACKS).data;
}

export type SideView = NonNullable<ReturnType<typeof useSideView>>;
