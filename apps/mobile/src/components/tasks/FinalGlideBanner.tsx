import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { Text } from "../common/Text";
import { useFinalGlide } from "./useFinalGlide";

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1, adjustsFontSizeToFit: true };

/** Lies over the start of the status bar, where it hides no tile and moves none as it comes and goes. */
export function FinalGlideBanner() {
  const { t } = useTranslation("tasks");
  const { reaches, flying, text, basis } = useFinalGlide();
  if (!reaches || !flying) return null;
  return (
    <View
      pointerEvents="none"
      testID={taskIds.finalGlideBanner}
      className="absolute top-0 left-1.5 h-11 max-w-[96%] justify-center rounded-xl border-2 border-good bg-goodSoft px-2"
    >
      <Text {...ONE_LINE} tabular className="font-bold text-good text-lg leading-5">
        {t("onFinalGlide", { margin: text })}
      </Text>
      <Text {...ONE_LINE} variant="label">
        {basis}
      </Text>
    </View>
  );
}
