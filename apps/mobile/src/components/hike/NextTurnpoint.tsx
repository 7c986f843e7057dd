import { nextTarget } from "@packages/domain/course/guidance";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { hikeIds } from "@/testIds/tasks";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

/** Where the next turnpoint is and what to do there. A compass point, since a walker's track wavers. */
export function NextTurnpoint({ name, step }: { name: string; step: string | null }) {
  const format = useFormat();
  const way = useReading((tracker, nowT) => {
    const { progress } = tracker.course;
    const target = progress && hasFreshFix(tracker, nowT) && nextTarget(progress);
    if (!target) return format.distance(null).text;
    const distance = format.distance(target.distanceM, {
      decimals: target.distanceM < 1000 ? 2 : 1,
    });
    return `${distance.text} ${format.compassPoint(target.bearingDeg)}`;
  });

  return (
    <Card testID={hikeIds.next} className="border-accent bg-accentSoft py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" className="shrink">
          {name}
        </Text>
        <Text variant="display" tabular>
          {way}
        </Text>
      </View>
      {step && <Text variant="strong">{step}</Text>}
    </Card>
  );
}
