import { isActive, type Ring, sectionOf, type Zone } from "@packages/domain/airspace/zone";
import type { Hotspot } from "@packages/domain/hotspot/hotspot";
import type { Span } from "@packages/domain/obstacle/obstacle";
import type { Feature, FeatureCollection, Geometry } from "geojson";

import { type ZoneColoring, zoneColor } from "@/theme/airspace";

const collection = (features: Feature[]): FeatureCollection => ({
  type: "FeatureCollection",
  features,
});
const feature = (geometry: Geometry, properties: Feature["properties"]): Feature => ({
  type: "Feature",
  geometry,
  properties,
});

function ringGeometry(ring: Ring): Geometry {
  const positions = Array.from({ length: ring.length / 2 }, (_, at) =>
    ring.slice(2 * at, 2 * at + 2),
  );
  return positions.length < 4
    ? { type: "LineString", coordinates: positions }
    : { type: "Polygon", coordinates: [positions] };
}

export function zoneShapes(zones: Zone[], coloring: ZoneColoring, t: number): FeatureCollection {
  return collection(
    zones
      .filter((zone) => sectionOf(zone) !== "information")
      .map((zone) =>
        feature(ringGeometry(zone.polygon), {
          color: zoneColor(zone, coloring),
          active: isActive(zone, t),
          fromGround: zone.floor.reference === "surface",
        }),
      ),
  );
}

export function obstacleShapes(spans: Span[]): FeatureCollection {
  return collection(
    spans.map(({ from, to }) =>
      from === to
        ? feature({ type: "Point", coordinates: [to.lon, to.lat] }, { mast: true })
        : feature(
            {
              type: "LineString",
              coordinates: [
                [from.lon, from.lat],
                [to.lon, to.lat],
              ],
            },
            { mast: false },
          ),
    ),
  );
}

export function hotspotShapes(hotspots: Hotspot[]): FeatureCollection {
  return collection(
    hotspots.map(({ lat, lon, strength }) =>
      feature({ type: "Point", coordinates: [lon, lat] }, { strength }),
    ),
  );
}
