import { boundsContain, boundsOf } from "@packages/domain/geo/bounds";
import type { LatLon } from "@packages/domain/geo/sphere";
import { coverageBox, providersIn, wholeDegrees } from "@packages/domain/wind/requestBox";
import { stationIdSchema } from "@packages/domain/wind/station";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { useAppSelector } from "@/store/hooks";
import { favouritesPreference } from "@/store/wind/windPreferences";
import type { MapCamera, MapPress, MapRegion } from "../map/mapTypes";
import { usePlaced } from "./usePlaced";
import { useProviderTroubles } from "./useProviderTroubles";
import { useWind } from "./useWind";

const LOCAL_ZOOM = 8;
const MAX_LABELS = 60;

/** Opens on the pilot, else on the first favourite, else on the stations that are known. */
function useFirstCamera(position: LatLon | null): MapCamera {
  const { stations } = useAppSelector((state) => state.wind);
  const [favourite] = useAppSelector(favouritesPreference.select);
  const [camera] = useState((): MapCamera => {
    const center = position ?? (favourite && stations[favourite]);
    if (center) return { center, zoom: LOCAL_ZOOM };
    return { bounds: wholeDegrees(boundsOf(Object.values(stations)) ?? coverageBox(null)) };
  });
  return camera;
}

export function useWindMap(position: LatLon | null) {
  const navigation = useNavigation();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const box = useMemo(() => region && wholeDegrees(region.bounds), [region]);
  const wind = useWind(box);
  const placed = usePlaced(wind, box);
  const inView = region
    ? placed.filter(({ station }) => boundsContain(region.bounds, station))
    : [];

  return {
    camera: useFirstCamera(position),
    setRegion,
    wind,
    troubles: useProviderTroubles(box ? providersIn(box) : [], wind.answer),
    placed,
    inView: inView.map(({ station }) => station),
    labelled: inView
      .filter(({ minZoom }) => region && minZoom <= region.zoom)
      .slice(0, MAX_LABELS)
      .map(({ station }) => station),
    openStation({ feature }: MapPress) {
      const id = stationIdSchema.safeParse(feature?.properties?.id).data;
      if (id) navigation.navigate("WindStation", { id });
    },
  };
}
