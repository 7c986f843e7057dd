import { trueAltM } from "@packages/domain/airspace/heights";
import { pilotOf } from "@packages/domain/hazards/pilot";
import { pointsAhead, slicesAhead } from "@packages/domain/hazards/sideView";
import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { useInstrumentSource } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { openHazards } from "@/repositories/hazardFileRepository";
import { STORED_PACKS } from "@/repositories/packRepository";
import { groundHeights, openTerrain } from "@/repositories/terrainRepository";

/** The ground and the airspace ahead, or why there is none. Undefined until that is known. */
export function useSideView() {
  const { scenery } = useInstrumentSource();
  const tracker = useInstrument(
    (now) => now.tracker,
    (a, b) => a.fix === b.fix,
  );
  const load = useCallback(async () => {
    const pilot = pilotOf(tracker, null);
    if (!pilot) return (await openTerrain()).hasPacks ? "noFix" : "noTerrain";
    const points = pointsAhead(pilot, pilot.trackDeg ?? 0);
    const ground = scenery
      ? points.map(({ lat, lon }) => scenery.groundAltM(lat, lon))
      : await groundHeights(points);
    if (ground.every((metres) => metres === null)) return "noTerrain";
    const { airspace } = scenery ?? (await openHazards());
    const slices = airspace ? slicesAhead(airspace, pilot, ground) : [];
    return { ground, slices, altM: trueAltM(pilot), glideRatio: tracker.vario.glideRatio };
  }, [tracker, scenery]);
  return useLoaded(load, STORED_PACKS).data;
}

export type SideView = Extract<ReturnType<typeof useSideView>, object>;
