import { type ReactNode, useMemo } from "react";
import { Text, View } from "react-native";

import { cn } from "@/theme/cn";
import { TileBodyContext, useTileBody } from "../cockpit/tile/useTile";

const LINE_HEIGHT = 9;
const COLUMN_WIDTH = 72;
/** A body this much wider than high has width to spare, and no height. */
const BESIDE_FROM_RATIO = 5.5;

/** A provider's credit in small print, with the rest of the tile's body left to the figure. */
export function TileCredit({ text, children }: { text: string; children: ReactNode }) {
  const { width, height } = useTileBody();
  const beside = width > BESIDE_FROM_RATIO * height;
  const body = useMemo(
    () =>
      beside ? { width: width - COLUMN_WIDTH, height } : { width, height: height - LINE_HEIGHT },
    [beside, width, height],
  );
  if (!text) return children;
  return (
    <View className={cn(beside && "flex-row items-center")}>
      <View style={body}>
        <TileBodyContext value={body}>{children}</TileBodyContext>
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={beside ? 2 : 1}
        className="text-right font-medium text-muted"
        style={{ fontSize: 8, lineHeight: LINE_HEIGHT, width: beside ? COLUMN_WIDTH : width }}
      >
        {text}
      </Text>
    </View>
  );
}
