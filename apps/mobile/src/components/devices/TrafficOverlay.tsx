import { circleRing, type LatLon } from "@packages/domain/geo/sphere";
import type { Feature, FeatureCollection } from "geojson";
import { useMemo } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { useInstrument } from "@/instruments/useInstrument";
import { devicesIds } from "@/testIds/devices";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";
import { GeoLayer } from "../map/GeoLayer";
import { iconLayer } from "../map/icons";
import { MapMarker } from "../map/MapMarker";
import { MOST_LABELS, targetColor, targetLabel, useTargets } from "./useTargets";

const lonLat = ({ lat, lon }: LatLon) => [lon, lat];

/** A dart where the track is known, a dot where it is withheld, and a ring where only the distance is. */
export function TrafficOverlay() {
  const colors = useColors();
  const format = useFormat();
  const targets = useTargets();
  const needsRing = targets.some(({ position }) => !position);
  const own = useInstrument(({ tracker }) => (needsRing ? tracker.fix : null));

  const data = useMemo((): FeatureCollection => {
    const features = targets.flatMap((target): Feature[] => {
      const { position, distanceM, trackDeg } = target;
      const shape = !position ? "ring" : trackDeg === null ? "dot" : "dart";
      const feature = {
        type: "Feature",
        properties: { shape, trackDeg, color: targetColor(target, colors) },
      } as const;
      if (position)
        return [{ ...feature, geometry: { type: "Point", coordinates: lonLat(position) } }];
      if (!own || distanceM === null) return [];
      return [
        {
          ...feature,
          geometry: { type: "LineString", coordinates: circleRing(own, distanceM).map(lonLat) },
        },
      ];
    });
    return { type: "FeatureCollection", features };
  }, [targets, own, colors]);

  return (
    <>
      <GeoLayer
        id="traffic"
        level="top"
        data={data}
        layers={[
          {
            type: "line",
            filter: ["==", ["get", "shape"], "ring"],
            paint: { "line-color": ["get", "color"], "line-width": 2, "line-dasharray": [3, 2] },
          },
          {
            type: "circle",
            filter: ["==", ["get", "shape"], "dot"],
            paint: {
              "circle-color": ["get", "color"],
              "circle-radius": 7,
              "circle-stroke-color": colors.halo,
              "circle-stroke-width": 2,
            },
          },
          {
            ...iconLayer({
              icon: "dart",
              sizeDp: 28,
              color: ["get", "color"],
              outline: colors.halo,
              rotateBy: "trackDeg",
            }),
            filter: ["==", ["get", "shape"], "dart"],
          },
        ]}
      />
      {targets.slice(0, MOST_LABELS).map(
        (target) =>
          target.position && (
            <MapMarker key={target.address} position={target.position} anchor="bottom">
              <View className="pb-4" testID={devicesIds.mapTarget}>
                <Text
                  tabular
                  className="rounded-md border border-line bg-surface px-1 font-bold text-xs"
                >
                  {[target.name, targetLabel(target, format)].filter(Boolean).join(" ")}
                </Text>
              </View>
            </MapMarker>
          ),
      )}
    </>
  );
}
