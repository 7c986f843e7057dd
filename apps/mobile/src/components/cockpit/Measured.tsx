import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Box } from "./tile/useTile";

/** Fills its parent, and draws its content once it knows how large that is. */
export function Measured({ children }: { children: (box: Box) => ReactNode }) {
  const [box, setBox] = useState<Box | null>(null);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers measures nothing on the web.
        if (layout.width > 0 && layout.height > 0) {
          setBox({ width: layout.width, height: layout.height });
        }
      }}
    >
      <View className="absolute inset-0">{box && children(box)}</View>
    </View>
  );
}
