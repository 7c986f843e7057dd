import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "./Text";

const TONES = {
  info: { frame: "border-edge bg-surface", icon: Info, color: "muted" },
  good: { frame: "border-good bg-goodSoft", icon: CircleCheck, color: "good" },
  warning: { frame: "border-accent bg-accentSoft", icon: TriangleAlert, color: "accentInk" },
  danger: { frame: "border-danger bg-dangerSoft", icon: OctagonAlert, color: "danger" },
} as const;

type Props = {
  tone?: keyof typeof TONES;
  title?: string;
  text?: string;
  /** Below the text: the remedy's button. */
  children?: ReactNode;
  className?: string;
  testID?: string;
};

export function Banner({ tone = "info", title, text, children, className, testID }: Props) {
  const { frame, icon: Icon, color } = TONES[tone];
  const colors = useColors();
  return (
    <View testID={testID} className={cn("gap-3 rounded-2xl border p-3", frame, className)}>
      <View role={tone === "danger" ? "alert" : undefined} className="flex-row gap-3">
        <Icon size={22} color={colors[color]} />
        <View className="flex-1">
          {title ? <Text variant="strong">{title}</Text> : null}
          {text ? <Text className="text-sm">{text}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
