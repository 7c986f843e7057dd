import { cellName } from "@packages/domain/map/cell";
import {
  estimateBytes,
  isMapStyle,
  missingPacks,
  needsRefresh,
  type OfflineCell,
  type Pack,
  showsOffline,
} from "@packages/domain/map/packs";
import type { MapStyle } from "@packages/domain/map/styles";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import { useAppSelector } from "@/store/hooks";
import { tileProviderPreference } from "@/store/maps/mapsPreferences";
import { cellDeleted, packsRequested } from "@/store/maps/mapsSlice";
import { mapsIds } from "@/testIds/maps";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { Text } from "../common/Text";
import { megabytes } from "./megabytes";

export function CellCard({ cell, style }: { cell: OfflineCell; style: MapStyle }) {
  const { t } = useTranslation(["maps", "common"]);
  const format = useFormat();
  const dispatch = useDispatch();
  const now = useNow(MINUTE_MS);
  const [provider] = usePreference(tileProviderPreference);
  const percent = useAppSelector(({ maps }) => (cell.state === "downloading" ? maps.percent : 0));
  const failed = cell.packs.filter(({ state }) => state === "failed");
  const old = cell.packs.filter((pack) => provider && needsRefresh(pack, provider, now));
  const lacksStyle =
    provider !== null &&
    !showsOffline(cell, style) &&
    cell.packs.every(({ kind }) => kind !== style);
  const missing = missingPacks(cell, style, cell.packs);

  function describe({ kind, state, stored }: Pack): string {
    return joined(
      isMapStyle(kind) ? t(`style.${kind}`) : t("heights"),
      stored && megabytes(stored.bytes),
      stored && t("age", { age: format.age(now - stored.storedAt) }),
      state === "downloading" ? `${percent} %` : state !== "ready" && t(`state.${state}`),
    );
  }

  return (
    <Card className="gap-1" testID={mapsIds.cell}>
      <View className="flex-row items-center justify-between">
        <Text variant="strong">{cellName(cell)}</Text>
        <Badge label={t(`state.${cell.state}`)} accent={cell.state !== "ready"} />
      </View>
      {cell.packs.map((pack) => (
        <Text key={pack.kind} variant="caption" tabular>
          {describe(pack)}
        </Text>
      ))}
      {lacksStyle && (
        <View className="gap-2 pb-1">
          <Text className="font-medium text-accentInk text-sm">
            {joined(t(`style.${style}`), t("notDownloaded"))}
          </Text>
          <Button
            label={t("download", { size: megabytes(estimateBytes(missing)) })}
            testID={mapsIds.addStyle}
            onPress={() => dispatch(packsRequested(missing))}
          />
        </View>
      )}
      {failed.length > 0 && <Text className="text-danger text-sm">{t("failedHint")}</Text>}
      <View className="flex-row flex-wrap justify-end gap-3 pt-1">
        <DeleteButton testID={mapsIds.delete} onDelete={() => dispatch(cellDeleted(cell))} />
        {old.length > 0 && (
          <Button
            label={t("refresh")}
            testID={mapsIds.refresh}
            onPress={() => dispatch(packsRequested(old))}
          />
        )}
        {failed.length > 0 && (
          <Button
            label={t("common:retry")}
            testID={mapsIds.retry}
            onPress={() => dispatch(packsRequested(failed))}
          />
        )}
      </View>
    </Card>
  );
}
