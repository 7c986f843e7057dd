import type { SourceSpecification } from "maplibre-gl";
import { useContext, useEffect, useRef } from "react";

import { ceilingOf, layerId, type MapLevel } from "./levels";
import type { MapLayer } from "./mapTypes";
import { isOpen, WebMapContext } from "./webMap";

/** Keeps a source and its layers on the browser's map. `source` and `level` are read once. */
export function useWebLayers(
  id: string,
  source: SourceSpecification,
  layers: MapLayer[],
  level: MapLevel,
): void {
  const map = useContext(WebMapContext);
  const drawnCount = useRef(0);
  const first = useRef({ source, level });
  // An invisible layer holds this source's place in the stack while its layers are replaced.
  const place = `${id}-place`;

  useEffect(() => {
    if (!map) return;
    map.addSource(id, first.current.source);
    map.addLayer(
      { id: place, type: "background", layout: { visibility: "none" } },
      ceilingOf(first.current.level),
    );
    return () => {
      if (!isOpen(map)) return;
      while (drawnCount.current > 0) map.removeLayer(layerId(id, --drawnCount.current));
      map.removeLayer(place).removeSource(id);
    };
  }, [map, id, place]);

  useEffect(() => {
    if (!map) return;
    while (drawnCount.current > 0) map.removeLayer(layerId(id, --drawnCount.current));
    for (const layer of layers) {
      map.addLayer({ ...layer, id: layerId(id, drawnCount.current++), source: id }, place);
    }
  }, [map, id, place, layers]);
}
