import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TILE_GAP } from "./geometry";

const ONE_BAR_FROM_WIDTH = 700;

type Props = {
  /** Is given the page bar when there is room for both in one row. */
  topBar: (pageBar: ReactNode) => ReactNode;
  pageBar: ReactNode;
  busy?: boolean;
  children: ReactNode;
  testID: string;
};

/** The cockpit and the editor share it, so that a tile is edited at its true place and size. */
export function CockpitFrame({ topBar, pageBar, busy, children, testID }: Props) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const oneBar = useWindowDimensions().width - left - right >= ONE_BAR_FROM_WIDTH;
  return (
    <View
      testID={testID}
      aria-busy={busy}
      className="flex-1 bg-ground"
      style={{
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: oneBar ? Math.max(bottom, TILE_GAP) : bottom,
      }}
    >
      <View className="h-[50px] justify-center">{topBar(oneBar ? pageBar : null)}</View>
      <View className="flex-1">{children}</View>
      {!oneBar && <View className="h-[44px] flex-row">{pageBar}</View>}
    </View>
  );
}
