import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { cn } from "@/theme/cn";
import { type ColorName, useColors } from "@/theme/theme";
import { Text } from "./Text";

const VARIANTS = {
  primary: { frame: "border-ink bg-ink", ink: "onInk" },
  secondary: { frame: "border-edge bg-surface", ink: "ink" },
  quiet: { frame: "border-transparent", ink: "accentInk" },
  danger: { frame: "border-danger", ink: "danger" },
  dangerSolid: { frame: "border-danger bg-danger", ink: "onInk" },
} satisfies Record<string, { frame: string; ink: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 56 dp, for gloves. */
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** From `useHold`, for a button that acts only when held. */
  hold?: PressableProps;
  className?: string;
  testID?: string;
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = "primary", icon: Icon, large, busy, className, testID } = props;
  const color = useColors()[VARIANTS[variant].ink];
  const disabled = props.disabled || busy;

  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      {...props.hold}
      testID={testID}
      className={cn(
        "flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2 active:opacity-60",
        large ? "min-h-14" : "min-h-12",
        VARIANTS[variant].frame,
        disabled && "opacity-40",
        className,
      )}
    >
      {busy ? <ActivityIndicator color={color} /> : Icon && <Icon size={20} color={color} />}
      <Text
        variant="strong"
        className={cn("shrink text-center", large && "text-lg")}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
