import { boundsContain } from "@packages/domain/geo/bounds";
import type { LatLon } from "@packages/domain/geo/sphere";
import { PROVIDERS } from "@packages/domain/wind/providers";
import { boxAround, coverageBox, providersIn } from "@packages/domain/wind/requestBox";
import { COUNTRIES, type Country } from "@packages/domain/wind/station";
import { type ListedStation, listStations } from "@packages/domain/wind/stationList";
import { useDeferredValue, useMemo, useState } from "react";

import { usePreference } from "@/hooks/usePreference";
import { favouritesPreference } from "@/store/wind/windPreferences";
import { useProviderTroubles } from "./useProviderTroubles";
import { useWind } from "./useWind";

type Scope = "near" | "all" | Country;
type Heading = "favourites" | "nearest" | "stations";
export type ListItem = Heading | ListedStation;

const section = (heading: Heading, rows: ListedStation[]): ListItem[] =>
  rows.length > 0 ? [heading, ...rows] : [];

export function useWindList(position: LatLon | null, locating: boolean, typed: string) {
  const [favourites] = usePreference(favouritesPreference);
  const [chosen, setScope] = useState<Scope>("near");
  const search = useDeferredValue(typed.trim());

  // A search looks beyond the neighbourhood, and without a position there is none.
  const nearby = position && !search ? position : null;
  const scopes: Scope[] = nearby ? ["near", "all", ...COUNTRIES] : ["all", ...COUNTRIES];
  const scope = scopes.includes(chosen) ? chosen : "all";
  const country = COUNTRIES.find((each) => each === scope) ?? null;
  const box = useMemo(
    () => (nearby && scope === "near" ? boxAround(nearby) : coverageBox(country)),
    [nearby, scope, country],
  );

  // A position that is on its way spares the download of four countries.
  const wind = useWind(locating && chosen === "near" && !search ? null : box);
  const providers = providersIn(box).filter((id) => !country || PROVIDERS[id].country === country);
  const troubles = useProviderTroubles(providers, wind.answer);

  const listed = useMemo(() => {
    const inScope = wind.stations.filter(
      (station) => boundsContain(box, station) || favourites.includes(station.id),
    );
    const found = listStations(inScope, { from: position, favourites, search, country });
    return {
      items: [
        ...section("favourites", found.favourites),
        ...section(position ? "nearest" : "stations", found.others),
      ],
      noMatch: search !== "" && inScope.length > 0,
      shown: [...found.favourites, ...found.others].map(({ station }) => station),
    };
  }, [wind.stations, box, position, favourites, search, country]);

  return { wind, troubles, scopes, scope, setScope, ...listed };
}
