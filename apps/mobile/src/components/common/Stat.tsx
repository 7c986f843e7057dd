import { View } from "react-native";

import { cn } from "@/theme/cn";
import { Card } from "./Card";
import { Text } from "./Text";

type Props = { label: string; value: string; unit?: string; className?: string; testID?: string };

/** One figure. Several fill a `flex-row flex-wrap gap-2` parent, three to a line on a phone. */
export function Stat({ label, value, unit, className, testID }: Props) {
  return (
    <Card
      testID={testID}
      className={cn("grow basis-24 justify-between rounded-xl px-2.5 py-2", className)}
    >
      <Text variant="label" className="text-[11px]">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text tabular variant="title">
          {value}
        </Text>
        {unit ? <Text variant="caption">{unit}</Text> : null}
      </View>
    </Card>
  );
}
