import type { SymbolLayerSpecification } from "@maplibre/maplibre-react-native";

import arrow from "../../../assets/map/arrow.png";
import dart from "../../../assets/map/dart.png";
import triangle from "../../../assets/map/triangle.png";
import type { MapLayer } from "./mapTypes";

/** Distance fields from scripts/makeMapIcons.ts. Each points north. */
export const MAP_ICONS = { arrow, dart, triangle };

const SHAPE_PX = 48;

type Color = NonNullable<SymbolLayerSpecification["paint"]>["icon-color"];

type IconLayer = {
  icon: keyof typeof MAP_ICONS;
  sizeDp: number;
  color: Color;
  outline: Color;
  /** The feature property that holds the direction to point in, in degrees from north. */
  rotateBy?: string;
};

/** A layer that draws an outlined icon at every point. */
export function iconLayer({ icon, sizeDp, color, outline, rotateBy }: IconLayer): MapLayer {
  return {
    type: "symbol",
    layout: {
      "icon-image": icon,
      "icon-size": sizeDp / SHAPE_PX,
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
      "icon-rotate": rotateBy ? ["to-number", ["get", rotateBy]] : 0,
      "icon-rotation-alignment": rotateBy ? "map" : "viewport",
    },
    paint: { "icon-color": color, "icon-halo-color": outline, "icon-halo-width": sizeDp / 18 },
  };
}
