import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** Zero until the first layout. A covered screen reports no size on the web, and keeps its last. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
