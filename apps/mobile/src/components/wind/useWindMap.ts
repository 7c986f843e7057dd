import { boundsContain, boundsOf } from "@packages/domain/geo/bounds";
import type { LatLon } from "@packages/domain/geo/sphere";
import { coverageBox, providersIn, wholeDegrees } from "@packages/domain/wind/requestBox";
import { stationIdSchema } from "@packages/domain/wind/station";
import { NAMED_SPACING_DP } from "@packages/domain/wind/thinning";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { useAppSelector } from "@/store/hooks";
import { favouritesPreference } from "@/store/wind/windPreferences";
import type { MapCamera, MapPress } from "../map/mapTypes";
import { useFreeCamera } from "../map/useFreeCamera";
import { usePlaced } from "./usePlaced";
import { useProviderTroubles } from "./useProviderTroubles";
import { useWind } from "./useWind";

const LOCAL_ZOOM = 8;
const MAX_LABELS = 60;

/** The pilot, whose position may come late; else the first favourite, or the known stations. */
function useHomeCamera(position: LatLon | null): MapCamera {
  const { stations } = useAppSelector((state) => state.wind);
  const [favourite] = useAppSelector(favouritesPreference.select);
  const [elsewhere] = useState((): MapCamera => {
    const center = favourite && stations[favourite];
    if (center) return { center, zoom: LOCAL_ZOOM };
    return { bounds: wholeDegrees(boundsOf(Object.values(stations)) ?? coverageBox(null)) };
  });
  return position ? { center: position, zoom: LOCAL_ZOOM } : elsewhere;
}

export function useWindMap(position: LatLon | null) {
  const navigation = useNavigation();
  const view = useFreeCamera(useHomeCamera(position));
  const { region } = view;
  const box = useMemo(() => region && wholeDegrees(region.bounds), [region]);
  const wind = useWind(box);
  const placed = usePlaced(wind, box, NAMED_SPACING_DP);
  const inView = region
    ? placed.filter(({ station }) => boundsContain(region.bounds, station))
    : [];

  return {
    view,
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
