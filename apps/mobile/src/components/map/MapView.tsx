import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useAppVisible } from "@/hooks/useAppVisible";
import { cn } from "@/theme/cn";
import { MapHiddenContext } from "./holding";
import { MapCanvas } from "./MapCanvas";
import type { MapCanvasProps } from "./mapTypes";
import { PressableLayersContext } from "./pressable";

type Props = Pick<MapCanvasProps, "camera" | "onPress" | "onRegionChange"> & {
  /** When false, touches pass to whatever lies around the map. */
  interactive?: boolean;
  /** For a map that is mounted but out of sight within its screen. */
  hidden?: boolean;
  className?: string;
  testID?: string;
  /** Only `GeoLayer`s and `MapMarker`s, or components made of them. */
  children?: ReactNode;
};

export function MapView({ interactive = true, hidden, className, testID, ...canvas }: Props) {
  const focused = useIsFocused();
  const appVisible = useAppVisible();
  const [pressableLayers] = useState(() => new Set<string>());

  return (
    <View testID={testID} className={cn("flex-1 overflow-hidden bg-mapGround", className)}>
      <MapHiddenContext value={hidden || !focused || !appVisible}>
        <PressableLayersContext value={pressableLayers}>
          <MapCanvas {...canvas} interactive={interactive}>
            {canvas.children}
          </MapCanvas>
        </PressableLayersContext>
      </MapHiddenContext>
    </View>
  );
}
