import { Marker } from "@maplibre/maplibre-react-native";

import { useShown } from "./holding";
import type { MapMarkerProps } from "./mapTypes";

export function MapMarker({ position, anchor, onPress, children }: MapMarkerProps) {
  const { lat, lon } = useShown(position);
  return (
    <Marker lngLat={[lon, lat]} anchor={anchor} onPress={onPress}>
      {children}
    </Marker>
  );
}
