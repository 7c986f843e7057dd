import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "./Text";

export type RowProps = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** At the row's end. A row that can be pressed has a chevron there by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

/** One card in a list. */
export function Row(props: RowProps) {
  const { title, detail, icon: Icon, trailing, onPress, disabled, className, testID } = props;
  const colors = useColors();
  const frame = cn(
    "min-h-14 flex-row items-center gap-3 rounded-2xl border border-line bg-surface px-4 py-2.5",
    disabled && "opacity-40",
    className,
  );
  const content = (
    <>
      {Icon && <Icon size={22} color={colors.ink} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {trailing === undefined
        ? onPress && <ChevronRight size={20} color={colors.muted} />
        : trailing}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className={cn(frame, "active:opacity-60")}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={frame}>
      {content}
    </View>
  );
}
