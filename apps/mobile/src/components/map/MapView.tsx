import { styleParts } from "@packages/domain/map/styles";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppVisible } from "@/hooks/useAppVisible";
import { usePreference } from "@/hooks/usePreference";
import { mapStylePreference, tileProviderPreference } from "@/store/maps/mapsPreferences";
import { providerWanted } from "@/store/maps/mapsSlice";
import { cn } from "@/theme/cn";
import { Credits } from "./Credits";
import { DataCreditContext } from "./dataCredit";
import { MapHiddenContext } from "./holding";
import { MapCanvas } from "./MapCanvas";
import type { MapCanvasProps } from "./mapTypes";
import { PressableLayersContext } from "./pressable";
import { TileLayer } from "./TileLayer";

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
  const [dataCredit, setDataCredit] = useState("");
  const dispatch = useDispatch();
  const [style] = usePreference(mapStylePreference);
  const [provider] = usePreference(tileProviderPreference);
  useEffect(() => void dispatch(providerWanted({ again: false })), [dispatch]);

  const tiles = useMemo(
    () =>
      provider &&
      styleParts(style, provider).map((part) => (
        <TileLayer key={part.id + part.source.tiles} {...part} />
      )),
    [style, provider],
  );

  return (
    <View testID={testID} className={cn("flex-1 overflow-hidden bg-mapGround", className)}>
      <MapHiddenContext value={hidden || !focused || !appVisible}>
        <PressableLayersContext value={pressableLayers}>
          <MapCanvas {...canvas} interactive={interactive}>
            {tiles}
            <DataCreditContext value={setDataCredit}>{canvas.children}</DataCreditContext>
          </MapCanvas>
        </PressableLayersContext>
      </MapHiddenContext>
      <Credits style={provider && style} data={dataCredit} linked={interactive} />
    </View>
  );
}
