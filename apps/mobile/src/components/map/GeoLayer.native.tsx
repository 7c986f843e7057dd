import { GeoJSONSource, Layer } from "@maplibre/maplibre-react-native";
import { useMemo } from "react";

import { useByValue, useShown } from "./holding";
import { ceilingOf, layerId } from "./levels";
import type { GeoLayerProps } from "./mapTypes";
import { usePressableLayers } from "./pressable";

export function GeoLayer({ id, level = "lines", pressable, ...props }: GeoLayerProps) {
  const data = useShown(props.data);
  const layers = useByValue(useShown(props.layers));
  usePressableLayers(id, pressable ? layers.length : 0);

  const json = useMemo(() => JSON.stringify(data), [data]);
  const drawn = useMemo(
    () =>
      layers.map((layer, index) => {
        const key = layerId(id, index);
        return <Layer key={key + layer.type} {...layer} id={key} beforeId={ceilingOf(level)} />;
      }),
    [id, layers, level],
  );

  return (
    <GeoJSONSource key={id} id={id} data={json}>
      {drawn}
    </GeoJSONSource>
  );
}
