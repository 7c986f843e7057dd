import { useState } from "react";

import { MAX_ZOOM } from "./cameraStop";
import type { MapCamera, MapRegion } from "./mapTypes";

export type FreeCamera = ReturnType<typeof useFreeCamera>;

/** Follows `home` until the user moves the map, and then stays where they put it. */
export function useFreeCamera(home: MapCamera) {
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [chosen, setChosen] = useState<MapCamera | null>(null);
  return {
    camera: chosen ?? home,
    region,
    moved: chosen !== null,
    onRegionChange(shown: MapRegion) {
      setRegion(shown);
      if (shown.byUser) setChosen({ center: shown.center });
    },
    zoomBy(step: number) {
      if (!region) return;
      const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.round(region.zoom) + step));
      setChosen({ center: region.center, zoom });
    },
    goHome: () => setChosen(null),
  };
}
