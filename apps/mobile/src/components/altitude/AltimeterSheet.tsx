import type { AltitudeSource } from "@packages/domain/altitude/sourceRules";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { altitudeIds } from "@/testIds/altitude";
import { cn } from "@/theme/cn";
import { QnhForm } from "./QnhForm";
import { type SourceFacts, useAltimeter } from "./useAltimeter";

export function AltimeterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["altitude", "common"]);
  const { baro, gnss, difference, hasBaro, qnh, refusal } = useAltimeter();
  return (
    <Sheet title={t("title")} onClose={onClose} testID={altitudeIds.sheet}>
      <View className="flex-row gap-2">
        <SourceCard source="baro" facts={baro} />
        <SourceCard source="gnss" facts={gnss} />
      </View>
      <View className="gap-0.5 px-1">
        <View className="flex-row justify-between gap-3">
          <Text variant="strong">{t("difference")}</Text>
          <Text variant="strong" tabular testID={altitudeIds.difference}>
            {difference}
          </Text>
        </View>
        <Text variant="caption">{t("whyTheyDiffer")}</Text>
      </View>
      {refusal && (
        <Banner text={t(`access.${refusal}`)}>
          {refusal === "denied" && (
            <Button
              variant="secondary"
              label={t("common:openSettings")}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Banner>
      )}
      {!refusal && <QnhForm qnh={qnh} hasBaro={hasBaro} />}
    </Sheet>
  );
}

function SourceCard({ source, facts }: { source: AltitudeSource; facts: SourceFacts }) {
  const { t } = useTranslation("altitude");
  return (
    <Card className="flex-1 p-3" testID={altitudeIds.source(source)}>
      <Text variant="label" className={cn(source === "baro" ? "text-baro" : "text-gnss")}>
        {t(`tile.${source}`)}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="display" tabular>
          {facts.value}
        </Text>
        <Text variant="caption">{facts.unit}</Text>
      </View>
      <Text variant="caption">{facts.origin}</Text>
      <Text variant="caption" tabular>
        {facts.detail}
      </Text>
      <Text variant="caption" tabular>
        {facts.age}
      </Text>
    </Card>
  );
}
