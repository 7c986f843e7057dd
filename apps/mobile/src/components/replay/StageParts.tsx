import type { ComponentProps } from "react";
import { View, type ViewStyle } from "react-native";

import { IconButton } from "@/components/common/IconButton";
import { cn } from "@/theme/cn";

export const PILOT_DP = 18;

export function PilotDot({ style }: { style?: ViewStyle }) {
  return (
    <View
      className="rounded-full border-2 border-outline bg-accent"
      style={{ width: PILOT_DP, height: PILOT_DP, ...style }}
    />
  );
}

export function StageButton({
  on,
  ...button
}: ComponentProps<typeof IconButton> & { on?: boolean }) {
  return (
    <IconButton
      {...button}
      color={on ? "onAccent" : "ink"}
      className={cn("h-11 w-11 border border-line", on ? "bg-accent" : "bg-surface")}
    />
  );
}
