import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";

import { useNotice } from "@/hooks/useNotice";

const HOLD_MS = 2000;

/** For a command that a riser or a jacket must not give. A screen reader's press counts at once. */
export function useHold(onHeld: () => void) {
  const { t } = useTranslation("cockpit");
  const notice = useNotice();
  const [holding, setHolding] = useState(false);
  const pressable = {
    delayLongPress: HOLD_MS,
    onLongPress: onHeld,
    onPress: () => notice(t("holdHint")),
    onPressIn: () => setHolding(true),
    onPressOut: () => setHolding(false),
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onHeld,
  } satisfies PressableProps;
  return { holding, pressable };
}
