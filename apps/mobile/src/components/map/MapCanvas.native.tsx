import {
  Camera,
  Images,
  Layer,
  type MapRef,
  Map as NativeMap,
  type PressEvent,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useContext, useRef, useState } from "react";
import { View } from "react-native";

import { useColors } from "@/theme/theme";
import { cameraStop, FIRST_ZOOM, MAX_ZOOM } from "./cameraStop";
import { useByValue, useShown } from "./holding";
import { MAP_ICONS } from "./icons";
import { GROUND_CEILING, SKELETON_STYLE } from "./levels";
import type { MapCanvasProps } from "./mapTypes";
import { PressableLayersContext, squareAround } from "./pressable";

const IMAGES = Object.fromEntries(
  Object.entries(MAP_ICONS).map(([name, source]) => [name, { source, sdf: true }]),
);

export function MapCanvas({ camera, interactive, children, ...events }: MapCanvasProps) {
  const { onPress, onRegionChange } = events;
  const map = useRef<MapRef>(null);
  const { mapGround } = useColors();
  const pressableLayers = useContext(PressableLayersContext);
  const stop = useByValue(cameraStop(useShown(camera)));
  const [firstView] = useState(() => ("bounds" in stop ? stop : { zoom: FIRST_ZOOM, ...stop }));

  async function press({ lngLat: [lon, lat], point: [x, y] }: PressEvent) {
    const layers = [...pressableLayers];
    // An empty list would search every layer.
    const features =
      layers.length === 0
        ? []
        : await map.current?.queryRenderedFeatures(squareAround(x, y), { layers });
    onPress?.({ position: { lat, lon }, feature: features?.[0] ?? null });
  }

  function report({ center: [lon, lat], zoom, bounds }: ViewState, byUser: boolean) {
    onRegionChange?.({ center: { lat, lon }, zoom, bounds, byUser });
  }

  return (
    <View className="flex-1" pointerEvents={interactive ? "auto" : "none"}>
      <NativeMap
        ref={map}
        testID="map.canvas"
        mapStyle={SKELETON_STYLE}
        // A surface would ignore rounded corners and the carousel's transforms.
        androidView="texture"
        preferredFramesPerSecond={interactive ? 60 : 30}
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onPress={onPress && ((event) => press(event.nativeEvent))}
        onRegionDidChange={({ nativeEvent }) => report(nativeEvent, nativeEvent.userInteraction)}
        onDidFinishLoadingMap={async () => {
          const view = onRegionChange && (await map.current?.getViewState());
          if (view) report(view, false);
        }}
      >
        <Camera
          {...stop}
          easing={stop.duration > 0 ? "linear" : undefined}
          initialViewState={firstView}
          maxZoom={MAX_ZOOM}
        />
        <Images images={IMAGES} />
        <Layer
          id="ground"
          type="background"
          beforeId={GROUND_CEILING}
          paint={{ "background-color": mapGround }}
        />
        {children}
      </NativeMap>
    </View>
  );
}
