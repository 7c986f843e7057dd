import { Pressable, View } from "react-native";

import { cn } from "@/theme/cn";
import { Text } from "./Text";

type Props<Value> = {
  choices: readonly Value[];
  value: Value;
  labelOf: (choice: Value) => string;
  onChange: (choice: Value) => void;
  className?: string;
  /** Each choice gets `<testID>.<choice>`. */
  testID?: string;
};

/** One of a few choices. Long labels wrap onto a second line of choices. */
export function Segmented<Value extends string | number>(props: Props<Value>) {
  const { choices, value, labelOf, onChange, className, testID } = props;
  return (
    <View
      role="radiogroup"
      className={cn("flex-row flex-wrap rounded-xl bg-raised p-0.5", className)}
    >
      {choices.map((choice) => (
        <Pressable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChange(choice)}
          testID={testID && `${testID}.${choice}`}
          className={cn(
            "min-h-11 min-w-11 grow items-center justify-center rounded-[10px] px-3 active:opacity-60",
            choice === value ? "bg-surface" : "bg-transparent",
          )}
        >
          <Text
            className={cn(
              "text-center font-semibold text-sm",
              choice === value && "text-accentInk",
            )}
          >
            {labelOf(choice)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
