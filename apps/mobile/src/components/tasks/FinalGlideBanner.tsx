import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { cn } from "@/theme/cn";
import { Text } from "../common/Text";
import { useFinalGlide } from "./useFinalGlide";

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1, adjustsFontSizeToFit: true };

/**
 * Lives in the status bar, where it hides no tile and moves none as it comes and goes. Without room
 * of its own it lies over the time and the signal, and leaves the recording's dot in sight.
 */
export function FinalGlideBanner({ hasRoom }: { hasRoom?: boolean }) {
  const { t } = useTranslation("tasks");
  const { reaches, flying, text, basis } = useFinalGlide();
  if (!reaches || !flying) return null;
  return (
    <View
      pointerEvents="none"
      testID={taskIds.finalGlideBanner}
      className={cn(
        "h-11 justify-center rounded-xl border-2 border-good bg-goodSoft px-2",
        hasRoom ? "max-w-[30%]" : "absolute top-0 left-6 max-w-[90%]",
      )}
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
