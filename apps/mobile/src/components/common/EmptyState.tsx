import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "@/theme/theme";
import { Text } from "./Text";

type Props = {
  icon: LucideIcon;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
};

export function EmptyState({ icon: Icon, title, text, children, testID }: Props) {
  const colors = useColors();
  return (
    <View testID={testID} className="grow items-center justify-center gap-3 px-6 py-8">
      <View className="rounded-full bg-raised p-4">
        <Icon size={28} color={colors.muted} />
      </View>
      <Text variant="strong" className="text-center text-lg">
        {title}
      </Text>
      {text ? <Text className="max-w-sm text-center text-muted">{text}</Text> : null}
      {children}
    </View>
  );
}
