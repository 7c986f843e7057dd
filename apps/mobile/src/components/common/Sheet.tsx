import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonIds } from "@/testIds/common";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title: string;
  /** Without it the sheet closes only by its own buttons, which suits a question or typed text. */
  onClose?: () => void;
  /** Stays in view at the foot: cancel on the left, save on the right. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/**
 * A bottom sheet, open for as long as it is mounted. Its content is drawn above the navigator, so
 * it sees the store, the theme and navigation, but not the contexts of the page that opened it.
 */
export function Sheet({ title, onClose, footer, children, testID }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onClose);

  return (
    <Portal>
      <View className="absolute inset-0 bg-scrim" style={{ paddingTop: top }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pressable aria-hidden focusable={false} className="min-h-4 grow" onPress={onClose} />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            testID={testID}
            className="w-full max-w-xl shrink self-center rounded-t-3xl border border-line bg-ground"
            style={{ paddingBottom: bottom }}
          >
            <View className="min-h-14 flex-row items-center pr-1 pl-5">
              <Text variant="title" role="heading" className="flex-1 py-2">
                {title}
              </Text>
              {onClose && (
                <IconButton
                  large
                  icon={X}
                  label={t("close")}
                  onPress={onClose}
                  testID={commonIds.closeSheet}
                />
              )}
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer && <View className="flex-row gap-3 px-4 pt-1 pb-4">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}
