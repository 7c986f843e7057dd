import type { Analysis } from "@packages/domain/analysis/analyse";
import type { TimeSpan } from "@packages/domain/replay/timeline";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Segmented } from "@/components/common/Segmented";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { replayIds } from "@/testIds/replay";
import { utcPreference } from "./preferences";

const LISTS = ["thermals", "glides"] as const;
const ROWS_AT_FIRST = 12;

type Column = { title: string; cells: string[] };

/** Each thermal or glide. Pressing one shows it. */
export function PhaseTable({
  analysis,
  onShow,
}: {
  analysis: Analysis;
  onShow: (span: TimeSpan) => void;
}) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const [utc] = usePreference(utcPreference);
  const [list, setList] = useState<(typeof LISTS)[number]>("thermals");
  const [all, setAll] = useState(false);
  const { thermals, glides } = analysis;
  const spans: TimeSpan[] = analysis[list];

  const figures: Column[] =
    list === "thermals"
      ? [
          {
            title: t("column.gain"),
            cells: thermals.map(({ gainM }) => format.altitude(gainM).text),
          },
          {
            title: t("colouring.climb"),
            cells: thermals.map(({ climbMs }) => format.vario(climbMs).text),
          },
          { title: t("column.turn"), cells: thermals.map(({ turn }) => t(`turn.${turn}`)) },
          {
            title: t("column.drift"),
            cells: thermals.map(
              ({ drift }) =>
                `${format.compassPoint(drift.towardDeg)}\n${format.speed(drift.speedMs).text}`,
            ),
          },
        ]
      : [
          {
            title: t("column.distance"),
            cells: glides.map(({ distanceM }) => format.distance(distanceM).text),
          },
          {
            title: t("colouring.height"),
            cells: glides.map(
              ({ heightChangeM }) => format.altitude(heightChangeM, { signed: true }).text,
            ),
          },
          { title: t("column.ratio"), cells: glides.map(({ ratio }) => format.number(ratio, 1)) },
          {
            title: t("colouring.speed"),
            cells: glides.map(({ speedMs }) => format.speed(speedMs).text),
          },
        ];
  const times = spans.map(
    ({ start, end }) => `${format.time(start, { utc })}\n${format.age(end - start)}`,
  );
  const columns = [{ title: t("column.time"), cells: times }, ...figures];

  return (
    <View className="gap-2">
      <Segmented
        choices={LISTS}
        value={list}
        labelOf={(name) => t(`list.${name}`)}
        onChange={setList}
        testID={replayIds.list}
      />
      <Card className="px-2 py-1">
        <View className="flex-row py-2">
          {spans.length === 0 ? (
            <Text variant="caption" className="px-2">
              {t("list.none")}
            </Text>
          ) : (
            columns.map(({ title }) => (
              <Text key={title} variant="label" className="flex-1 text-center text-[11px]">
                {title}
              </Text>
            ))
          )}
        </View>
        {(all ? spans : spans.slice(0, ROWS_AT_FIRST)).map((span, row) => (
          <Pressable
            key={span.start}
            role="button"
            onPress={() => onShow(span)}
            testID={replayIds.listRow}
            className="min-h-12 flex-row items-center border-line border-t active:opacity-60"
          >
            {columns.map(({ title, cells }) => (
              <Text key={title} tabular className="flex-1 text-center font-medium text-sm">
                {cells[row]}
              </Text>
            ))}
          </Pressable>
        ))}
        {!all && spans.length > ROWS_AT_FIRST && (
          <Button
            variant="quiet"
            label={t("list.all", { number: spans.length })}
            onPress={() => setAll(true)}
          />
        )}
      </Card>
    </View>
  );
}
