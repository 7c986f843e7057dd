import type { ListedStation } from "@packages/domain/wind/stationList";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { joined } from "@/format/joined";
import { stationDistance, stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { cn } from "@/theme/cn";
import { Badge } from "../common/Badge";
import { Text } from "../common/Text";
import { Sparkline } from "./Sparkline";
import { WindArrow } from "./WindArrow";

export const StationRow = memo(function StationRow(props: ListedStation & { now: number }) {
  const { station, distanceM, now } = props;
  const { t } = useTranslation("wind");
  const navigation = useNavigation();
  const format = useFormat();
  const words = stationWording(format, station, now);

  return (
    <Pressable
      role="button"
      testID={windIds.row}
      onPress={() => navigation.navigate("WindStation", { id: station.id })}
      className="mb-2 flex-row items-center gap-2.5 rounded-2xl border border-line bg-surface px-3 py-2 active:opacity-60"
    >
      <WindArrow reading={station} stale={words.stale} size={40} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2} className="leading-5">
          {station.name}
        </Text>
        <Text variant="caption" className="text-[13px] leading-[18px]">
          {joined(stationDistance(format, distanceM), words.height, words.tower, words.hourly)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" className="text-[13px] leading-[18px]">
            {joined(words.direction, words.age)}
          </Text>
          {words.stale && <Badge label={t("stale")} />}
        </View>
      </View>
      {!words.stale && (
        <View className="items-center">
          <Sparkline recent={station.recent} />
          {words.trend && <Text className="font-semibold text-xs">{words.trend}</Text>}
        </View>
      )}
      <View className="min-w-[52px] items-end">
        <Text tabular className={cn("font-bold text-2xl leading-7", words.stale && "text-muted")}>
          {words.mean.value}
        </Text>
        <Text tabular variant="caption" className="text-[13px]">
          {words.gustLine}
        </Text>
      </View>
    </Pressable>
  );
});
