import type { LatLon } from "@packages/domain/geo/sphere";
import type { Point } from "geojson";
import { useMemo } from "react";

import { useColors } from "@/theme/theme";
import { GeoLayer } from "./GeoLayer";

/** Where the pilot is. It lies beneath other points, hides none, and glows out around them. */
export function HereDot({ lat, lon }: LatLon) {
  const { gnss, halo } = useColors();
  const data = useMemo((): Point => ({ type: "Point", coordinates: [lon, lat] }), [lat, lon]);
  const paint = {
    "circle-radius": 7,
    "circle-color": gnss,
    "circle-stroke-color": halo,
    "circle-stroke-width": 2,
  };
  const glow = { "circle-radius": 24, "circle-color": gnss, "circle-opacity": 0.35 };
  return (
    <GeoLayer
      id="here"
      data={data}
      layers={[
        { type: "circle", paint: glow },
        { type: "circle", paint },
      ]}
    />
  );
}
