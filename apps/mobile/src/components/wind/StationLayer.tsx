import { isCalm, isStale, strengthOf, towardDeg } from "@packages/domain/wind/conditions";
import type { WindStation } from "@packages/domain/wind/station";
import type { PlacedStation } from "@packages/domain/wind/thinning";
import type { FeatureCollection } from "geojson";
import { useMemo } from "react";

import { WIND_ARROW_COLOR, WIND_COLORS } from "@/theme/wind";
import { GeoLayer } from "../map/GeoLayer";
import { iconLayer } from "../map/icons";
import type { MapLayer } from "../map/mapTypes";
import { StationLabel } from "./StationLabel";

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

type Props = {
  placed: PlacedStation[];
  labelled: WindStation[];
  now: number;
  named?: boolean;
  pressable?: boolean;
};

/** Arrows coloured by strength and thinned by zoom, on the wind map and the flight map alike. */
export function StationLayer({ placed, labelled, now, named, pressable }: Props) {
  const data = useMemo(() => toFeatures(placed, now), [placed, now]);
  return (
    <>
      <GeoLayer id="wind" level="points" data={data} layers={LAYERS} pressable={pressable} />
      {labelled.map((station) => (
        <StationLabel key={station.id} station={station} now={now} named={named} />
      ))}
    </>
  );
}
