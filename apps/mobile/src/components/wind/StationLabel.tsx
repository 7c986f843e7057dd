import type { WindStation } from "@packages/domain/wind/station";
import { NAMED_SPACING_DP } from "@packages/domain/wind/thinning";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { cn } from "@/theme/cn";
import { Text } from "../common/Text";
import { MapMarker } from "../map/MapMarker";

type Props = { station: WindStation; now: number; named?: boolean };

/**
 * The map has no glyphs, so a label is a view that hangs below its arrow. Unnamed, as in flight,
 * a stale station shows no figures, which a glance would take for the present wind.
 */
export function StationLabel({ station, now, named }: Props) {
  const { t } = useTranslation("wind");
  const { stale, figures } = stationWording(useFormat(), station, now);
  return (
    <MapMarker position={station}>
      <View
        pointerEvents="none"
        testID={windIds.mapLabel}
        className={cn("items-center justify-end", named ? "h-[94px]" : "h-[66px]")}
      >
        <View className="flex-row gap-0.5 rounded-md border border-outline bg-surface px-1">
          {(named || !stale) && (
            <Text
              tabular
              allowFontScaling={false}
              className={cn("font-bold text-xs leading-4", stale && "font-medium text-muted")}
            >
              {figures}
            </Text>
          )}
          {stale && (
            <Text
              allowFontScaling={false}
              className={cn(
                "font-medium text-muted",
                named ? "text-[10px]" : "text-xs",
                "leading-4",
              )}
            >
              {t("stale")}
            </Text>
          )}
        </View>
        {named && (
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            className="rounded bg-mapGround px-0.5 font-medium text-[11px] leading-[14px]"
            style={{ maxWidth: NAMED_SPACING_DP }}
          >
            {station.name}
          </Text>
        )}
      </View>
    </MapMarker>
  );
}
