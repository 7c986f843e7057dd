import type { LatLon } from "@packages/domain/geo/sphere";
import { STRENGTHS } from "@packages/domain/wind/conditions";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joined } from "@/format/joined";
import { windSpeed } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { WIND_ARROW_COLOR, WIND_COLORS } from "@/theme/wind";
import { Banner } from "../common/Banner";
import { Text } from "../common/Text";
import { HereDot } from "../map/HereDot";
import { MapButtons } from "../map/MapButtons";
import { MapView } from "../map/MapView";
import { SourcesLine } from "./Sources";
import { StationLayer } from "./StationLayer";
import { useWindMap } from "./useWindMap";
import { WindBanner } from "./WindStatus";

function Legend() {
  const { t } = useTranslation("wind");
  const format = useFormat();
  return (
    <View className="shrink items-center gap-0.5 px-4 pt-1.5 pb-1">
      <View className="flex-row overflow-hidden rounded-md">
        {STRENGTHS.map(({ name }, index) => (
          <Text
            key={name}
            className="w-10 text-center font-semibold text-xs leading-5"
            style={{ backgroundColor: WIND_COLORS[name], color: WIND_ARROW_COLOR }}
          >
            {`${windSpeed(format, STRENGTHS[index - 1]?.belowKmh ?? 0).value}+`}
          </Text>
        ))}
      </View>
      <Text variant="caption" className="text-xs">
        {joined(`${t("mean")}/${t("gust")}`, format.unitLabel(format.units.speed), t("arrowHint"))}
      </Text>
    </View>
  );
}

export function WindMap({ position }: { position: LatLon | null }) {
  const { t } = useTranslation("wind");
  const map = useWindMap(position);
  const { wind, troubles, inView } = map;
  const isEmpty = wind.answer?.fault === null && inView.length === 0;

  return (
    <>
      <View className="mt-2 flex-1">
        <MapView
          testID={windIds.map}
          camera={map.view.camera}
          onRegionChange={map.view.onRegionChange}
          onPress={map.openStation}
        >
          <StationLayer
            named
            pressable
            placed={map.placed}
            labelled={map.labelled}
            now={wind.now}
          />
          {position && <HereDot {...position} />}
        </MapView>
        <MapButtons view={map.view} homeIcon={LocateFixed} homeLabel={t("recentre")} />
        <View pointerEvents="none" className="absolute top-0 left-0 w-full max-w-sm gap-2 p-2">
          <WindBanner wind={wind} troubles={troubles} />
          {isEmpty && <Banner text={t("noStations")} />}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-center">
        <Legend />
        <SourcesLine stations={inView} wind={wind} troubles={troubles} />
      </View>
    </>
  );
}
