import { Pressable, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";

type Props = {
  title: string;
  hint: string;
  onPress: () => void;
  disabled?: boolean;
  testID: string;
};

/** The one large target of the Fly tab. */
export function FlyButton({ title, hint, onPress, disabled, testID }: Props) {
  const { accent, onInk } = useColors();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        "min-h-36 flex-row items-center gap-3 rounded-3xl bg-ink p-5 active:opacity-70",
        disabled && "opacity-40",
      )}
    >
      <View className="flex-1 gap-1">
        <Text variant="display" className="text-onInk">
          {title}
        </Text>
        <Text className="text-onInk opacity-80">{hint}</Text>
      </View>
      <Svg aria-hidden width={76} height={76} viewBox="6 6 52 52">
        <Path d="M12 29 32 47 52 29M23 22l9 25 9-25" fill="none" stroke={onInk} strokeWidth={0.8} />
        <Path
          d="M9 30C13 10 51 10 55 30 44 20 20 20 9 30Z"
          fill={accent}
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={32} cy={48} r={3.5} fill={onInk} />
      </Svg>
    </Pressable>
  );
}
