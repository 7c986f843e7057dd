import { NEARBY_M } from "@packages/domain/airspace/encounter";
import { nominalM } from "@packages/domain/airspace/limit";
import { sight } from "@packages/domain/airspace/outline";
import { sectionOf, type Zone } from "@packages/domain/airspace/zone";
import { boxAround } from "@packages/domain/map/boxIndex";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { useMemo } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { useNow } from "@/hooks/useNow";
import { useInstrument } from "@/instruments/useInstrument";
import { location } from "@/platform/location";
import { HAZARD_FILES, openHazards } from "@/repositories/hazardFileRepository";

export const LISTED_WITHIN_M = 2 * NEARBY_M;

const onlyInforms = (zone: Zone) => Number(sectionOf(zone) === "information");

/** The zones around the pilot, lowest floor first, and information regions last. */
export function useNearbyZones() {
  const clock = useNow(MINUTE_MS);
  const flying = useInstrument(
    ({ tracker }) => tracker.fix && { ...tracker.fix, groundM: tracker.hazards.groundM },
    (a, b) => Math.abs((a?.t ?? 0) - (b?.t ?? 0)) < MINUTE_MS / 6,
  );
  const { data: rough } = useLoaded(location.roughPosition);
  const hazards = useLoaded(openHazards, HAZARD_FILES);
  const airspace = hazards.data?.airspace;
  const place = flying ?? rough;
  const now = flying?.t ?? clock;
  const groundM = flying?.groundM ?? 0;

  const zones = useMemo(() => {
    if (!place || !airspace) return [];
    return airspace
      .within(boxAround(place, LISTED_WITHIN_M))
      .map(({ zone, outline }) => {
        const { inside, edgeM } = sight(outline, place, 0, LISTED_WITHIN_M);
        return { zone, distanceM: inside ? 0 : edgeM };
      })
      .filter(({ distanceM }) => distanceM < Infinity)
      .sort(
        (a, b) =>
          onlyInforms(a.zone) - onlyInforms(b.zone) ||
          nominalM(a.zone.floor, groundM) - nominalM(b.zone.floor, groundM) ||
          a.distanceM - b.distanceM,
      );
  }, [airspace, place, groundM]);

  const emptyBecause =
    airspace && !place
      ? "noPosition"
      : place && airspace?.covers(place)
        ? "noneNearby"
        : "noAirspace";
  const briefed = Boolean(place && airspace?.isBriefed(place, now));
  return { hazards, zones, now, briefed, emptyBecause } as const;
}
