import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { joined } from "@/format/joined";
import { stationDistance, stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { DirectionChart, SpeedChart } from "./HistoryCharts";
import { Credit } from "./Sources";
import { SPANS_HOURS, useStationPage } from "./useStationPage";
import { WindArrow } from "./WindArrow";
import { WindRose } from "./WindRose";
import { NoWind, WindBanner } from "./WindStatus";

export function StationPage() {
  const { t } = useTranslation(["wind", "common"]);
  const colors = useColors();
  const format = useFormat();
  const page = useStationPage();
  const { station, wind, troubles, readings, hours, isFavourite } = page;
  if (!station) {
    return (
      <Page title={t("title")}>
        <NoWind wind={wind} troubles={troubles} />
      </Page>
    );
  }

  const words = stationWording(format, station, wind.now);
  const chart = { readings, hours, now: wind.now };
  return (
    <Page
      testID={windIds.station}
      title={station.name}
      subtitle={joined(
        station.country,
        words.height,
        words.tower,
        stationDistance(format, page.distanceM),
      )}
      actions={
        <Pressable
          role="button"
          aria-label={t(isFavourite ? "removeFavourite" : "addFavourite")}
          testID={windIds.favourite}
          onPress={page.toggleFavourite}
          className="p-3.5 active:opacity-50"
        >
          <Star size={24} color={colors.ink} fill={isFavourite ? colors.accent : "none"} />
        </Pressable>
      }
    >
      <WindBanner wind={wind} troubles={troubles} />
      <Card className="gap-2">
        <View className="flex-row items-center gap-3">
          <WindArrow reading={station} stale={words.stale} size={64} />
          {(["mean", "gust"] as const).map((figure) => (
            <View key={figure} className="flex-1">
              <Text variant="label">{t(figure)}</Text>
              <View className="flex-row flex-wrap items-baseline gap-x-1">
                <Text tabular className={cn("font-bold text-4xl", words.stale && "text-muted")}>
                  {words[figure].value}
                </Text>
                <Text variant="caption">{words[figure].unit}</Text>
              </View>
            </View>
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text>
            {joined(words.direction, words.trend, t("ago", { age: words.age }), words.hourly)}
          </Text>
          {words.stale && <Badge label={t("stale")} />}
        </View>
      </Card>

      <Segmented
        choices={SPANS_HOURS}
        value={hours}
        onChange={page.setHours}
        labelOf={(value) => t("common:span.hours", { value })}
        testID={windIds.span}
      />
      {page.historyError ? <Pending error={page.historyError} reload={page.reloadHistory} /> : null}
      {readings.length === 0 ? (
        <Text className="text-center text-muted">{t("noReadings")}</Text>
      ) : (
        <>
          <SpeedChart {...chart} />
          <DirectionChart {...chart} />
        </>
      )}
      {page.lastHour.length > 0 && (
        <Section title={t("rose", { time: format.time(Date.parse(station.observedAt)) })}>
          <WindRose readings={page.lastHour} />
        </Section>
      )}
      <Credit
        provider={station.provider}
        detail={joined(
          format.dateTime(Date.parse(station.observedAt)),
          t("gustWindow", { value: station.gustWindowMin }),
        )}
      />
    </Page>
  );
}
