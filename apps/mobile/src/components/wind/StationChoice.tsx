import { coverageBox } from "@packages/domain/wind/requestBox";
import { listStations } from "@packages/domain/wind/stationList";
import Check from "lucide-react-native/icons/check";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { stationDistance, stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/store/hooks";
import { favouritesPreference } from "@/store/wind/windPreferences";
import { windIds } from "@/testIds/wind";
import { useColors } from "@/theme/theme";
import type { TileOptionsProps } from "../cockpit/tile/definition";
import { Input } from "../common/Input";
import { Row } from "../common/Row";
import { usePilotPosition } from "./usePilotPosition";
import { useWind } from "./useWind";

const MAX_OTHERS = 6;

/** Which station a tile shows: the nearest, or one found among the favourites or by name. */
export function StationChoice({ options, onChange }: TileOptionsProps) {
  const { t } = useTranslation(["wind", "common"]);
  const colors = useColors();
  const format = useFormat();
  const { position: from } = usePilotPosition();
  const favourites = useAppSelector(favouritesPreference.select);
  const { stations, now } = useWind(coverageBox(null));
  const [search, setSearch] = useState("");
  const { stationId, ...otherOptions } = options;

  const choices = useMemo(() => {
    const found = listStations(stations, { from, favourites, search, country: null });
    const others = found.others.filter(
      ({ station }, index) => index < MAX_OTHERS || station.id === stationId,
    );
    return [...found.favourites, ...others];
  }, [stations, from, favourites, search, stationId]);
  const tickIf = (chosen: boolean) =>
    chosen ? <Check size={22} color={colors.accentInk} /> : null;

  return (
    <>
      <Row
        title={t("nearest")}
        trailing={tickIf(!stationId)}
        testID={windIds.tileNearest}
        onPress={() => onChange(otherOptions)}
      />
      <Input
        label={t("common:search")}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
        testID={windIds.search}
      />
      {choices.map(({ station, distanceM }) => (
        <Row
          key={station.id}
          title={station.name}
          detail={joined(
            station.country,
            stationWording(format, station, now).height,
            stationDistance(format, distanceM),
          )}
          trailing={tickIf(station.id === stationId)}
          testID={windIds.tileChoice}
          onPress={() => onChange({ ...otherOptions, stationId: station.id })}
        />
      ))}
    </>
  );
}
