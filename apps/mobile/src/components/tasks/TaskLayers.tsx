import type { LatLon } from "@packages/domain/geo/sphere";
import { outlinesOf } from "@packages/domain/task/outlines";
import type { Task } from "@packages/domain/task/task";
import type { Feature, FeatureCollection } from "geojson";
import { useMemo } from "react";

import { useColors } from "@/theme/theme";
import { GeoLayer } from "../map/GeoLayer";

const lineOf = (points: LatLon[], next = false): Feature => ({
  type: "Feature",
  properties: { next },
  geometry: { type: "LineString", coordinates: points.map(({ lat, lon }) => [lon, lat]) },
});
const collection = (features: Feature[]): FeatureCollection => ({
  type: "FeatureCollection",
  features,
});

type Props = { task: Task | null; next: number; route: LatLon[] };

/** The turnpoints from `next` on, that one the boldest, and the route through them. */
export function TaskLayers({ task, next, route }: Props) {
  const colors = useColors();
  const zones = useMemo(() => {
    const outlines = task ? outlinesOf(task).slice(next) : [];
    return collection(outlines.map((outline, at) => lineOf(outline, at === 0)));
  }, [task, next]);
  const line = useMemo(() => collection(route.length > 1 ? [lineOf(route)] : []), [route]);

  return (
    <>
      <GeoLayer
        id="task-zones"
        data={zones}
        layers={[
          {
            type: "line",
            paint: { "line-color": colors.surface, "line-width": ["case", ["get", "next"], 7, 4] },
          },
          {
            type: "line",
            paint: { "line-color": colors.gnss, "line-width": ["case", ["get", "next"], 4, 1.5] },
          },
        ]}
      />
      <GeoLayer
        id="task-route"
        data={line}
        layers={[
          { type: "line", paint: { "line-color": colors.outline, "line-width": 5 } },
          { type: "line", paint: { "line-color": colors.accent, "line-width": 3 } },
        ]}
      />
    </>
  );
}
