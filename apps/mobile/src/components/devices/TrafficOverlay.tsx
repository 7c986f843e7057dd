import { placeLabels } from "@packages/domain/device/blips";
import type { SeenTarget } from "@packages/domain/device/traffic";
import { circleRing, type LatLon } from "@packages/domain/geo/sphere";
import type { Feature, FeatureCollection } from "geojson";
import { useMemo } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { devicesIds } from "@/testIds/devices";
import { useColors } from "@/theme/theme";
import type { RadarView } from "../cockpit/tile/radarView";
import { Text } from "../common/Text";
import { GeoLayer } from "../map/GeoLayer";
import { iconLayer } from "../map/icons";
import { MapMarker } from "../map/MapMarker";
import { labelSize, MOST_LABELS, PUCK, targetColor, targetLabel } from "./targetLook";
import { useTargets } from "./useTargets";

const lonLat = ({ lat, lon }: LatLon) => [lon, lat];

const LABEL_SIZE = 13;
/** Above or below its aircraft, and failing that far enough off to clear the puck. */
const LABEL_OFFSETS = [-25, 25, -42, 42];

function Labels({ targets, view }: { targets: SeenTarget[]; view: RadarView }) {
  const format = useFormat();
  const choices = targets.slice(0, MOST_LABELS).map((target) => {
    const { address, position, name } = target;
    if (!position) return [];
    const text = [name, targetLabel(target, format)].filter(Boolean).join(" ");
    const { x, y } = view.project(position);
    const label = { ...labelSize(text, LABEL_SIZE), x, address, position, text };
    return LABEL_OFFSETS.map((offset) => ({ ...label, y: y + offset, offset }));
  });
  return placeLabels(choices, [PUCK]).map(
    (label) =>
      label && (
        <MapMarker key={label.address} position={label.position}>
          {/* Padding, since Android cuts off what lies outside a marker. */}
          <View
            style={{
              [label.offset > 0 ? "paddingTop" : "paddingBottom"]: 2 * Math.abs(label.offset),
            }}
            testID={devicesIds.mapTarget}
          >
            <Text
              tabular
              className="rounded-md border border-line bg-surface px-1 font-bold text-xs"
            >
              {label.text}
            </Text>
          </View>
        </MapMarker>
      ),
  );
}

/** A dart where the track is known, a dot where it is withheld, and a ring where only the distance is. */
export function TrafficOverlay({ view }: { view: RadarView }) {
  const colors = useColors();
  const targets = useTargets();
  const needsRing = targets.some(({ position }) => !position);
  const own = needsRing ? view.centre : null;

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
      {targets.length > 0 && <Labels targets={targets} view={view} />}
    </>
  );
}
