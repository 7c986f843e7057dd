import type { GeoJSONSource } from "maplibre-gl";
import { useContext, useEffect } from "react";

import { useByValue, useShown } from "./holding";
import type { GeoLayerProps } from "./mapTypes";
import { usePressableLayers } from "./pressable";
import { useWebLayers } from "./useWebLayers";
import { WebMapContext } from "./webMap";

const EMPTY_SOURCE = {
  type: "geojson",
  data: { type: "GeometryCollection", geometries: [] },
} satisfies Parameters<typeof useWebLayers>[1];

export function GeoLayer({ id, level = "lines", pressable, ...props }: GeoLayerProps) {
  const map = useContext(WebMapContext);
  const data = useShown(props.data);
  const layers = useByValue(useShown(props.layers));
  usePressableLayers(id, pressable ? layers.length : 0);
  useWebLayers(id, EMPTY_SOURCE, layers, level);

  useEffect(() => {
    void map?.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);

  return null;
}
