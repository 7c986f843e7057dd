import type { LogbookEntry } from "@packages/domain/logbook/entry";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/common/Badge";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { logbookIds } from "@/testIds/logbook";
import { entryTitle } from "./entryTitle";
import { TrackThumbnail } from "./TrackThumbnail";

type Props = {
  entry: LogbookEntry;
  onOpen: (entry: LogbookEntry) => void;
  onEdit: (entry: LogbookEntry) => void;
};

export const FlightRow = memo(function FlightRow({ entry, onOpen, onEdit }: Props) {
  const { t } = useTranslation("logbook");
  const format = useFormat();
  const { figures, score } = entry;
  const results = [
    figures && `${format.duration(figures.airtimeMs)}\u00a0${t("hours")}`,
    score && format.distance(score.distanceM).text,
    score && t("points", { value: format.number(score.points, 1) }),
  ];

  return (
    <View className="mb-2 flex-row items-center rounded-2xl border border-line bg-surface">
      <Pressable
        role="button"
        testID={logbookIds.row}
        onPress={() => onOpen(entry)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5 active:opacity-60"
      >
        <TrackThumbnail path={figures?.thumbnail} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="shrink">
              {entryTitle(entry, format)}
            </Text>
            {entry.practice && <Badge label={t("practice")} />}
          </View>
          <Text variant="caption" numberOfLines={1}>
            {joined(format.date(entry.startedAt), entry.glider)}
          </Text>
          {entry.recording ? (
            <Text className="font-semibold text-danger text-sm">{t("recording")}</Text>
          ) : (
            <Text tabular className="font-medium text-sm">
              {joined(...results) || " "}
            </Text>
          )}
        </View>
      </Pressable>
      {!entry.recording && (
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          label={t("details.open")}
          testID={logbookIds.rowDetails}
          onPress={() => onEdit(entry)}
        />
      )}
    </View>
  );
});
