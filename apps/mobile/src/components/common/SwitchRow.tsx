import { Pressable, View } from "react-native";

import { cn } from "@/theme/cn";
import { Row, type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "detail" | "icon" | "disabled" | "testID"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, since the platform's own is too small for gloves. */
export function SwitchRow({ value, onChange, testID, ...row }: Props) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      testID={testID}
      className="active:opacity-60"
    >
      <Row
        {...row}
        trailing={
          <View
            className={cn(
              "h-8 w-14 justify-center rounded-full px-1",
              value ? "items-end bg-accent" : "bg-edge",
            )}
          >
            <View className={cn("h-6 w-6 rounded-full", value ? "bg-onAccent" : "bg-halo")} />
          </View>
        }
      />
    </Pressable>
  );
}
