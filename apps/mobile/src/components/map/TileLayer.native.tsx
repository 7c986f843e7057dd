import { Layer, RasterDEMSource, RasterSource } from "@maplibre/maplibre-react-native";
import type { StylePart } from "@packages/domain/map/styles";

import { ceilingOf, layerId } from "./levels";

/** MapLibre finds these tiles in its offline packs by their address. */
export function TileLayer({ id, source: { type, ...source }, layer }: StylePart) {
  const drawn = <Layer {...layer} id={layerId(id, 0)} beforeId={ceilingOf("base")} />;
  return type === "raster" ? (
    <RasterSource id={id} {...source}>
      {drawn}
    </RasterSource>
  ) : (
    <RasterDEMSource id={id} encoding="mapbox" {...source}>
      {drawn}
    </RasterDEMSource>
  );
}
