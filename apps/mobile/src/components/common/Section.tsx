import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
