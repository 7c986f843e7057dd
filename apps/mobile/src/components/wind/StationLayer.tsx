import { isCalm, isStale, strengthOf, towardDeg } from "@packages/domain/wind/conditions";
import type { WindStation } from "@packages/domain/wind/station";
import type { PlacedStation } from "@packages/domain/wind/thinning";
import type { FeatureCollection } from "geojson";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { cn } from "@/theme/cn";
import { WIND_ARROW_COLOR, WIND_COLORS } from "@/theme/wind";
import { Text } from "../common/Text";
import { GeoLayer } from "../map/GeoLayer";
import { iconLayer } from "../map/icons";
import { MapMarker } from "../map/MapMarker";
import type { MapLayer } from "../map/mapTypes";

type Filter = NonNullable<MapLayer["filter"]>;

const hasRoomAnd = (property: string): Filter => [
  "all",
  [">=", ["zoom"], ["get", "minZoom"]],
  ["!=", ["get", property], null],
];

const ring = { "circle-stroke-color": WIND_ARROW_COLOR };

const LAYERS: MapLayer[] = [
  {
    type: "circle",
    filter: hasRoomAnd("color"),
    paint: {
      ...ring,
      "circle-radius": 15,
      "circle-stroke-width": 1.5,
      "circle-color": ["get", "color"],
    },
  },
  {
    type: "circle",
    filter: hasRoomAnd("calm"),
    paint: { ...ring, "circle-radius": 4, "circle-stroke-width": 2.5, "circle-opacity": 0 },
  },
  {
    ...iconLayer({
      icon: "arrow",
      sizeDp: 22,
      color: WIND_ARROW_COLOR,
      outline: ["get", "color"],
      rotateBy: "towardDeg",
    }),
    filter: hasRoomAnd("towardDeg"),
  },
];

function toFeatures(placed: PlacedStation[], now: number): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: placed.map(({ station, minZoom }) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [station.lon, station.lat] },
      properties: {
        id: station.id,
        minZoom,
        color: WIND_COLORS[isStale(station, now) ? "stale" : strengthOf(station)],
        calm: isCalm(station) || null,
        towardDeg: towardDeg(station),
      },
    })),
  };
}

/** The map has no glyphs, so figures are views. This one hangs below its arrow. */
function Figures({ station, now }: { station: WindStation; now: number }) {
  const { t } = useTranslation("wind");
  const { stale, figures } = stationWording(useFormat(), station, now);
  return (
    <MapMarker position={station}>
      <View pointerEvents="none" className="h-[66px] justify-end">
        <View className="rounded-md border border-outline bg-surface px-1">
          <Text
            tabular
            allowFontScaling={false}
            testID={windIds.mapLabel}
            className={cn("font-bold text-xs leading-4", stale && "font-medium text-muted")}
          >
            {stale ? t("stale") : figures}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
}

type Props = { placed: PlacedStation[]; labelled: WindStation[]; now: number; pressable?: boolean };

/** Arrows coloured by strength and thinned by zoom, on the wind map and the flight map alike. */
export function StationLayer({ placed, labelled, now, pressable }: Props) {
  const data = useMemo(() => toFeatures(placed, now), [placed, now]);
  return (
    <>
      <GeoLayer id="wind" level="points" data={data} layers={LAYERS} pressable={pressable} />
      {labelled.map((station) => (
        <Figures key={station.id} station={station} now={now} />
      ))}
    </>
  );
}
