import type { WindLayer } from "@packages/domain/analysis/windProfile";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Section";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { useColors } from "@/theme/theme";

/** A light wind leaves the bars short. */
const FULL_BAR_MS = 7;

export function WindProfile({ layers }: { layers: WindLayer[] }) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const colors = useColors();
  const fullMs = Math.max(FULL_BAR_MS, ...layers.map(({ speedMs }) => speedMs));
  if (layers.length === 0) return null;

  return (
    <Section title={t("section.wind")}>
      <Card className="gap-2 p-3">
        {layers.map(({ heightM, speedMs, fromDeg }) => (
          <View key={heightM} className="flex-row items-center gap-2">
            <Text tabular variant="caption" className="min-w-16 text-right">
              {format.altitude(heightM).text}
            </Text>
            <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
              <ArrowDown size={18} color={colors.ink} />
            </View>
            <View className="flex-1">
              <View
                className="h-2 rounded-full bg-accent"
                style={{ width: `${(100 * speedMs) / fullMs}%` }}
              />
            </View>
            <Text tabular className="min-w-24 text-right font-semibold text-sm">
              {`${format.speed(speedMs).text} ${format.compassPoint(fromDeg)}`}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
