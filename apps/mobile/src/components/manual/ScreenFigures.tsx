import { BUILT_IN_IDS } from "@packages/domain/layout/builtIns";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { manualIds } from "@/testIds/manual";
import { BuiltInScreen } from "../cockpit/BuiltInScreen";
import { Section } from "../common/Section";
import { Passage } from "./Passage";

/** Fits the narrowest phone, and two side by side in landscape. */
const FIGURE_WIDTH = 288;

export function ScreenFigures() {
  const { t } = useTranslation(["manual", "cockpit"]);
  return (
    <Section title={t("allScreens")}>
      <View className="flex-row flex-wrap justify-evenly gap-6">
        {BUILT_IN_IDS.map((id) => (
          <View
            key={id}
            testID={manualIds.screen(id)}
            className="justify-between gap-2"
            style={{ width: FIGURE_WIDTH }}
          >
            <Passage
              heading={t(`cockpit:screen.${id}.name`)}
              body={t(`cockpit:screen.${id}.about`)}
            />
            <BuiltInScreen id={id} width={FIGURE_WIDTH} />
          </View>
        ))}
      </View>
    </Section>
  );
}
