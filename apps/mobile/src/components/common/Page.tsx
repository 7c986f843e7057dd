import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonIds } from "@/testIds/common";
import { cn } from "@/theme/cn";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** A Home tab: a larger title, no Back, and the tab bar below. */
  tab?: boolean;
  /** Like a tab, with nothing to go back to, but with no tab bar either. */
  alone?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** False when the content is a list or a map that fills the page itself. */
  scroll?: boolean;
  /** Stays in view at the foot: the page's buttons. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

/** The classes of a page's column, for a list that scrolls by itself. */
export const PAGE_COLUMN = "w-full max-w-2xl grow self-center px-4 pt-2 pb-6";

export function Page(props: Props) {
  const { title, subtitle, tab, alone, actions, scroll = true, footer, children, testID } = props;
  const first = tab || alone;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right, bottom } = useSafeAreaInsets();

  return (
    <View
      testID={testID}
      className="flex-1 bg-ground"
      style={{
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: tab ? 0 : bottom,
      }}
    >
      <View
        className={cn(
          "min-h-14 flex-row items-center pr-1",
          first && "w-full max-w-2xl self-center pl-5",
        )}
      >
        {!first && (
          <IconButton
            icon={ChevronLeft}
            label={t("back")}
            testID={commonIds.back}
            onPress={() =>
              navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Home")
            }
          />
        )}
        <View className="flex-1 py-2">
          <Text
            variant="title"
            role="heading"
            numberOfLines={subtitle ? 1 : 2}
            className={cn(first && "text-2xl")}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={cn(PAGE_COLUMN, "gap-5")}>{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="w-full max-w-2xl flex-row gap-3 self-center px-4 py-3">{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
