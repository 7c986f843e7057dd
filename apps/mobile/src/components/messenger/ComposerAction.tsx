import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";

import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes it a switch, which is red while on. */
  on?: boolean;
  busy?: boolean;
  testID: string;
};

/** Narrow enough for four in a row on a small phone, which leaves room for messages and a keyboard. */
export function ComposerAction({ icon: Icon, label, onPress, on, busy, testID }: Props) {
  const color = useColors()[on ? "onInk" : "ink"];
  return (
    <Pressable
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        "min-h-14 flex-1 items-center justify-center gap-x-2 rounded-xl border px-px py-1 active:opacity-60 landscape:min-h-12 landscape:flex-row landscape:px-2",
        on ? "border-danger bg-danger" : "border-edge bg-surface",
      )}
    >
      {busy ? <ActivityIndicator color={color} /> : <Icon size={20} color={color} />}
      <Text className="max-w-full shrink text-center font-semibold text-xs" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
