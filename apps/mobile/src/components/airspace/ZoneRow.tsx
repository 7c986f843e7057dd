import { comingWindow, isActive, sectionOf, type Zone } from "@packages/domain/airspace/zone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDispatch } from "react-redux";

import { gapMeasure, limitText } from "@/format/airspaceWords";
import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { silencedZonesPreference, zoneColoringPreference } from "@/store/maps/mapsPreferences";
import { zoneSilenced } from "@/store/maps/mapsSlice";
import { airspaceIds } from "@/testIds/maps";
import { zoneColor } from "@/theme/airspace";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";

type Props = { zone: Zone; distanceM: number; now: number; briefed: boolean };

export function ZoneRow({ zone, distanceM, now, briefed }: Props) {
  const { t } = useTranslation("airspace");
  const format = useFormat();
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  const [coloring] = usePreference(zoneColoringPreference);
  const [silenced] = usePreference(silencedZonesPreference);
  const silent = (silenced[zone.id] ?? 0) > now;
  const active = isActive(zone, now);
  const color = zoneColor(zone, coloring);

  function activation(): string {
    const window = comingWindow(zone, now);
    if (!active && zone.byNotice && !briefed) return t("activationUnknown");
    if (!window) return t("inactive");
    if (!active) return t("activeFrom", { time: format.dateTime(window.from) });
    return window.to === Infinity
      ? t("active")
      : t("activeUntil", { time: format.dateTime(window.to) });
  }

  const kind = zone.class ? t("class", { class: zone.class }) : t(`section.${sectionOf(zone)}`);
  const details = joined(kind, activation(), zone.roughOutline && t("approximate"));
  const limits = `${limitText(zone.floor, format)} – ${limitText(zone.ceiling, format)}`;
  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-expanded={open}
        testID={airspaceIds.zone}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={() => setOpen(!open)}
      >
        <View
          className="h-10 w-4 rounded border-2"
          style={{ borderColor: color, backgroundColor: active ? color : undefined }}
        />
        <View className="flex-1">
          <Text variant="strong">{zone.name}</Text>
          <Text tabular>{limits}</Text>
          <Text variant="caption">{details}</Text>
        </View>
        <View className="items-end gap-1">
          <Text variant="strong" tabular>
            {gapMeasure(distanceM, format).text}
          </Text>
          {silent && <Badge label={t("silenced")} />}
        </View>
      </Pressable>
      {open &&
        zone.remarks.map((remark) => (
          <Text key={remark} variant="caption" className="px-3 pb-2">
            {remark}
          </Text>
        ))}
      {open && (
        <View className="px-3 pb-3">
          <SwitchRow
            title={t("silenceFor")}
            value={silent}
            testID={airspaceIds.silence}
            onChange={(value) => dispatch(zoneSilenced({ id: zone.id, silent: value }))}
          />
        </View>
      )}
    </Card>
  );
}
