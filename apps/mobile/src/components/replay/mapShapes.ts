import type { Analysis } from "@packages/domain/analysis/analyse";
import type { LatLon } from "@packages/domain/geo/sphere";
import { type Knot, runsOf, type Strand } from "@packages/domain/replay/strands";
import type { XcScore } from "@packages/domain/xc/xcScore";
import type { Feature, FeatureCollection } from "geojson";

import type { MapLayer } from "@/components/map/mapTypes";
import { ROUTE_COLOR } from "@/theme/replay";
import type { Colors } from "@/theme/theme";

const position = ({ lon, lat }: LatLon) => [lon, lat];

function lines(kind: string, paths: readonly (readonly LatLon[])[], color?: string): Feature {
  const coordinates = paths.map((path) => path.map(position));
  return {
    type: "Feature",
    properties: { kind, color },
    geometry: { type: "MultiLineString", coordinates },
  };
}

function points(kind: string, places: readonly LatLon[]): Feature {
  const coordinates = places.map(position);
  return { type: "Feature", properties: { kind }, geometry: { type: "MultiPoint", coordinates } };
}

export function trackShapes(strands: Strand[], colorOf: (knot: Knot) => string): FeatureCollection {
  const byColor = new Map<string, Knot[][]>();
  for (const { knots } of strands.filter(({ kind }) => kind === "flight")) {
    for (const { value, items } of runsOf(knots, colorOf)) {
      const runs = byColor.get(value) ?? [];
      runs.push(items);
      byColor.set(value, runs);
    }
  }
  return {
    type: "FeatureCollection",
    features: [
      ...strands.map(({ kind, knots }) => lines(kind, [knots])),
      ...[...byColor].map(([color, runs]) => lines("colored", runs, color)),
    ],
  };
}

export function markShapes({ thermals, segments }: Analysis, score: XcScore | null) {
  const route = score?.route ?? [];
  const flights = segments.filter(({ groundTravel }) => !groundTravel);
  const features = [
    lines("route", score ? [score.closing ? [...route, ...route.slice(0, 1)] : route] : []),
    points("turnpoint", route),
    points(
      "thermal",
      thermals.map((thermal) => thermal.position),
    ),
    points(
      "launch",
      flights.map(({ launch }) => launch),
    ),
    points(
      "landing",
      flights.flatMap(({ landing }) => landing ?? []),
    ),
  ];
  return { type: "FeatureCollection", features } satisfies FeatureCollection;
}

type LinePaint = Extract<MapLayer, { type: "line" }>["paint"];

function line(kind: string, paint: LinePaint): MapLayer {
  const layout = { "line-cap": "round", "line-join": "round" } as const;
  return { type: "line", filter: ["==", ["get", "kind"], kind], layout, paint };
}

function disc(kind: string, radius: number, fill: string, stroke: string): MapLayer {
  return {
    type: "circle",
    filter: ["==", ["get", "kind"], kind],
    paint: {
      "circle-radius": radius,
      "circle-color": fill,
      "circle-stroke-color": stroke,
      "circle-stroke-width": 1.5,
    },
  };
}

export function trackLayers(colors: Colors): MapLayer[] {
  return [
    ...["ground", "walk"].map((kind) =>
      line(kind, { "line-color": colors.surface, "line-width": 5, "line-opacity": 0.7 }),
    ),
    line("gap", { "line-color": colors.muted, "line-width": 1, "line-dasharray": [4, 5] }),
    line("ground", { "line-color": colors.muted, "line-width": 2, "line-opacity": 0.6 }),
    line("walk", { "line-color": colors.good, "line-width": 3.5, "line-dasharray": [0.1, 1.8] }),
    line("flight", { "line-color": colors.outline, "line-width": 4.5 }),
    line("colored", { "line-color": ["get", "color"], "line-width": 2.8 }),
  ];
}

/** Under the track, which a long flight's thermals would otherwise hide. */
export function underLayers(colors: Colors): MapLayer[] {
  return [
    disc("thermal", 7, colors.accentSoft, colors.accentInk),
    line("route", { "line-color": ROUTE_COLOR, "line-width": 1.5 }),
  ];
}

export function markLayers(colors: Colors): MapLayer[] {
  return [
    disc("turnpoint", 3.5, ROUTE_COLOR, colors.outline),
    disc("launch", 6, colors.good, colors.surface),
    disc("landing", 6, colors.ink, colors.surface),
  ];
}
