import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import { font, padding } from "@expo/ui/swift-ui/modifiers";
import { HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";
import type { LockScreenPort, LockScreenView } from "@packages/platform/lockScreen";
import { createLiveActivity, type LiveActivityEnvironment } from "expo-widgets";

import { isAppVisible } from "./visibility";

/** Only this body reaches the widget's own runtime, so it can use nothing else in this file. */
function layout({ title, figures }: LockScreenView, environment: LiveActivityEnvironment) {
  "widget";
  // A killed app must not leave an old altitude looking current.
  const values = figures.map((figure) => (environment.isStale ? "– –" : figure.value));
  const banner = (
    <VStack alignment="leading" spacing={6} modifiers={[padding({ all: 14 })]}>
      <Text modifiers={[font({ size: 14, weight: "semibold" })]}>{title}</Text>
      <HStack spacing={16}>
        {figures.map((figure, index) => (
          <VStack key={figure.label} alignment="leading">
            <Text modifiers={[font({ size: 11 })]}>{figure.label}</Text>
            <Text modifiers={[font({ size: 20, weight: "bold" })]}>{values[index]}</Text>
          </VStack>
        ))}
        <Spacer />
      </HStack>
    </VStack>
  );
  return {
    banner,
    expandedBottom: banner,
    compactLeading: <Text>{values[0]}</Text>,
    compactTrailing: <Text>{values[1]}</Text>,
  };
}

const factory = createLiveActivity("Flight", layout);
let startedAt = 0;

async function endAll(activities: ReturnType<typeof factory.getInstances>): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end("immediate")));
}

export const lockScreen: LockScreenPort = {
  async show(view) {
    const staleAt = new Date(Date.now() + MINUTE_MS);
    const activities = factory.getInstances();
    // iOS ends an activity after eight hours, so a long day replaces it whenever it can.
    if (isAppVisible() && (activities.length === 0 || Date.now() - startedAt > HOUR_MS)) {
      factory.start(view, undefined, staleAt);
      startedAt = Date.now();
      await endAll(activities);
    } else await Promise.all(activities.map((activity) => activity.update(view, staleAt)));
  },

  hide: () => endAll(factory.getInstances()),
};
