import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { Text } from "../common/Text";
import { useFinalGlide } from "./useFinalGlide";

export function FinalGlideBanner() {
  const { t } = useTranslation("tasks");
  const { reaches, flying, text, basis } = useFinalGlide();
  if (!reaches || !flying) return null;
  return (
    <View
      pointerEvents="none"
      testID={taskIds.finalGlideBanner}
      className="max-w-full self-start rounded-xl border-2 border-good bg-goodSoft px-3 py-1"
    >
      <Text tabular variant="strong" className="font-bold text-good text-lg leading-6">
        {t("onFinalGlide", { margin: text })}
      </Text>
      <Text variant="label">{basis}</Text>
    </View>
  );
}
