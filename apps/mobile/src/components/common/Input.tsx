import { TextInput, type TextInputProps, View } from "react-native";

import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "./Text";

export type InputProps = TextInputProps & { label: string; hint?: string; error?: string };

export function Input({ label, hint, error, className, ...props }: InputProps) {
  const colors = useColors();
  return (
    <View className={cn("gap-1.5", className)}>
      <Text variant="label" className="px-1">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={cn(
          "rounded-xl border bg-surface px-3 py-2.5 font-normal text-[16px] text-ink",
          props.multiline ? "min-h-24" : "min-h-12",
          error ? "border-danger" : "border-edge",
        )}
        {...props}
      />
      {error || hint ? (
        <Text
          variant="caption"
          role={error ? "alert" : undefined}
          className={cn("px-1", error && "text-danger")}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
