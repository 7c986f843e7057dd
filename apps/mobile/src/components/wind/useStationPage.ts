import { distanceM } from "@packages/domain/geo/sphere";
import { lastHours, recentReadings } from "@packages/domain/wind/history";
import { boxOfPoints, coverageBox } from "@packages/domain/wind/requestBox";
import { useCallback, useState } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { usePreference } from "@/hooks/usePreference";
import { useRouteParams } from "@/navigation/useRouteParams";
import { useAppSelector } from "@/store/hooks";
import { fetchHistory } from "@/store/wind/windApi";
import { favouritesPreference } from "@/store/wind/windPreferences";
import { usePilotPosition } from "./usePilotPosition";
import { useProviderTroubles } from "./useProviderTroubles";
import { useWind } from "./useWind";

export const SPANS_HOURS = [2, 12, 48] as const;

export function useStationPage() {
  const { id } = useRouteParams<"WindStation">();
  const station = useAppSelector((state) => state.wind.stations[id]);
  // A link can name a station that this device has never heard of.
  const wind = useWind(station ? boxOfPoints([station]) : coverageBox(null));
  const { position } = usePilotPosition();
  const [favourites, setFavourites] = usePreference(favouritesPreference);
  const [hours, setHours] = useState<(typeof SPANS_HOURS)[number]>(2);

  const online = wind.answer?.fault === null;
  const fetched = useLoaded(
    useCallback(
      async () => (station && online ? fetchHistory(station.id) : null),
      [station, online],
    ),
  );
  // Offline, the two hours that came with the station's record are all there is.
  const history = fetched.data ?? (station ? recentReadings(station) : []);
  const isFavourite = favourites.some((each) => each === id);

  return {
    station,
    wind,
    troubles: useProviderTroubles(station ? [station.provider] : [], wind.answer),
    distanceM: station && position ? distanceM(position, station) : null,
    hours,
    setHours,
    historyError: fetched.error,
    reloadHistory: fetched.reload,
    readings: lastHours(history, hours, wind.now),
    lastHour: station ? lastHours(history, 1, Date.parse(station.observedAt)) : [],
    isFavourite,
    toggleFavourite() {
      const others = favourites.filter((each) => each !== id);
      if (station) setFavourites(isFavourite ? others : [...others, station.id]);
    },
  };
}
