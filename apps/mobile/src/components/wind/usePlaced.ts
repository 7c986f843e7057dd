import { type Bounds, boundsContain } from "@packages/domain/geo/bounds";
import { type PlacedStation, thinStations } from "@packages/domain/wind/thinning";
import { useMemo } from "react";

import { usePreference } from "@/hooks/usePreference";
import { favouritesPreference } from "@/store/wind/windPreferences";
import type { Wind } from "./useWind";

/** The stations of a box, each with the zoom from which a map has room for it. */
export function usePlaced(
  { stations, now }: Wind,
  box: Bounds | null,
  spacingDp?: number,
): PlacedStation[] {
  const [favourites] = usePreference(favouritesPreference);
  return useMemo(() => {
    const inside = box ? stations.filter((station) => boundsContain(box, station)) : [];
    return thinStations(inside, favourites, now, spacingDp);
  }, [stations, box, favourites, now, spacingDp]);
}
