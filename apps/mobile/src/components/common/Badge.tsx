import { View } from "react-native";

import { cn } from "@/theme/cn";
import { Text } from "./Text";

export function Badge({
  label,
  accent,
  testID,
}: {
  label: string;
  accent?: boolean;
  testID?: string;
}) {
  return (
    <View
      testID={testID}
      className={cn("rounded-md px-1.5 py-0.5", accent ? "bg-accent" : "bg-muted")}
    >
      <Text variant="label" className={cn("text-[11px]", accent ? "text-onAccent" : "text-onInk")}>
        {label}
      </Text>
    </View>
  );
}
