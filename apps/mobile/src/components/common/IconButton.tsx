import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";

import { cn } from "@/theme/cn";
import { type ColorName, useColors } from "@/theme/theme";

type Props = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** 56 dp, for gloves. */
  large?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function IconButton(props: Props) {
  const { icon: Icon, label, onPress, color = "ink", large, disabled, className, testID } = props;
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        "items-center justify-center rounded-xl active:opacity-50",
        large ? "h-14 w-14" : "h-12 w-12",
        disabled && "opacity-30",
        className,
      )}
    >
      <Icon size={large ? 26 : 22} color={colors[color]} />
    </Pressable>
  );
}
