import { UNIT_CHOICES, type Unit, unitsSchema } from "@packages/domain/units/units";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { unitsPreference } from "@/store/preferences/appPreferences";
import { settingsIds } from "@/testIds/settings";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";

export function UnitChoices() {
  const { t } = useTranslation("settings");
  const { unitLabel } = useFormat();
  const [units, setUnits] = usePreference(unitsPreference);

  return (
    <Section title={t("units")}>
      <Card className="gap-2 p-3">
        {unitsSchema.keyof().options.map((quantity) => (
          <View key={quantity} className="flex-row items-center gap-3 pl-1">
            <Text className="flex-1">{t(`quantity.${quantity}`)}</Text>
            <Segmented<Unit>
              className="w-3/5"
              choices={UNIT_CHOICES[quantity]}
              value={units[quantity]}
              labelOf={unitLabel}
              onChange={(unit) => setUnits({ ...units, [quantity]: unit })}
              testID={settingsIds.unit(quantity)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
