import Slider from "@react-native-community/slider";
import { View } from "react-native";

import { useColors } from "@/theme/theme";
import { Card } from "./Card";
import { Text } from "./Text";

type Props = {
  title: string;
  /** The value as the pilot reads it. */
  shown: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  onRelease?: () => void;
  testID?: string;
};

export function SliderRow({
  title,
  shown,
  value,
  min,
  max,
  step,
  onChange,
  onRelease,
  testID,
}: Props) {
  const colors = useColors();
  return (
    <Card className="pb-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Text tabular>{shown}</Text>
      </View>
      <Slider
        accessibilityLabel={title}
        testID={testID}
        style={{ height: 48 }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.edge}
        thumbTintColor={colors.ink}
      />
    </Card>
  );
}
