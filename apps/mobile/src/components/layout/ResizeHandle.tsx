import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { layoutIds } from "@/testIds/layout";
import type { Rect } from "../cockpit/geometry";
import { type DragHandlers, useDrag } from "./useDrag";

const SIZE = 52;
/** It reaches past the corner, which leaves the middle of a one-cell tile for moving it. */
const OVERHANG = 18;

export function ResizeHandle({ rect, ...handlers }: DragHandlers & { rect: Rect }) {
  const drag = useDrag(handlers);
  return (
    <GestureDetector gesture={drag.gesture}>
      <View
        onPointerMove={drag.onPointerMove}
        collapsable={false}
        testID={layoutIds.resize}
        style={{
          position: "absolute",
          zIndex: 2,
          left: rect.left + rect.width + OVERHANG - SIZE,
          top: rect.top + rect.height + OVERHANG - SIZE,
          width: SIZE,
          height: SIZE,
          padding: 4,
        }}
      >
        <View className="h-6 w-6 rounded-br-lg border-accent border-r-[5px] border-b-[5px]" />
      </View>
    </GestureDetector>
  );
}
