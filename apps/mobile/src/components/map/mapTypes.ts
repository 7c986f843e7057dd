import type { LayerSpecification } from "@maplibre/maplibre-react-native";
import type { Bounds } from "@packages/domain/geo/bounds";
import type { LatLon } from "@packages/domain/geo/sphere";
import type { Feature, GeoJSON } from "geojson";
import type { ReactElement, ReactNode } from "react";

import type { MapLevel } from "./levels";

export type MapPadding = { top: number; right: number; bottom: number; left: number };

/** The map moves when one of these values changes, and is otherwise left where the user put it. */
export type MapCamera = {
  padding?: number | Partial<MapPadding>;
  /** Without it the map jumps, which is the cheapest way to follow. */
  easeMs?: number;
} & ({ center: LatLon; zoom?: number; bearingDeg?: number } | { bounds: Bounds });

export type MapRegion = { center: LatLon; zoom: number; bounds: Bounds; byUser: boolean };

/** `feature` is the top one under the finger, among the `pressable` layers. */
export type MapPress = { position: LatLon; feature: Feature | null };

export type MapCanvasProps = {
  camera: MapCamera;
  interactive: boolean;
  onPress?: (press: MapPress) => void;
  /** After the first draw and after each move. */
  onRegionChange?: (region: MapRegion) => void;
  children: ReactNode;
};

type Unbound<Layer> = Layer extends { source: string } ? Omit<Layer, "source" | "id"> : never;

/** A style-spec layer without `id` and `source`. There are no glyphs, so there is no text. */
export type MapLayer = Unbound<LayerSpecification>;

export type GeoLayerProps = {
  /** Unique within one map. */
  id: string;
  /** Compared by identity. */
  data: GeoJSON;
  /** Bottom first. Compared by value. */
  layers: MapLayer[];
  level?: MapLevel;
  pressable?: boolean;
};

export type MapMarkerProps = {
  position: LatLon;
  anchor?: "center" | "bottom";
  onPress?: () => void;
  children: ReactElement;
};
