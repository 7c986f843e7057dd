import LockOpen from "lucide-react-native/icons/lock-open";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cockpitIds } from "@/testIds/cockpit";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";
import { useHold } from "./useHold";

/** Covers the cockpit without hiding it, and takes every touch. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation("cockpit");
  const { onAccent } = useColors();
  const { bottom } = useSafeAreaInsets();
  const { holding, pressable } = useHold(onUnlock);
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 items-center justify-end"
      style={{ paddingBottom: bottom }}
    >
      <Pressable
        role="button"
        {...pressable}
        hitSlop={12}
        testID={cockpitIds.unlock}
        className="h-[44px] min-w-52 flex-row items-center justify-center gap-2 rounded-full bg-accent px-5 active:opacity-70"
      >
        <LockOpen size={20} color={onAccent} />
        <Text variant="strong" className="text-onAccent">
          {t(holding ? "holding" : "unlock")}
        </Text>
      </Pressable>
    </View>
  );
}
