import type { StylePart } from "@packages/domain/map/styles";
import { useState } from "react";

import { packedUrl } from "./packedTiles";
import { useWebLayers } from "./useWebLayers";

export function TileLayer({ id, tileset, source, layer }: StylePart) {
  const [layers] = useState([layer]);
  const tiles = source.tiles.map((url) => packedUrl(tileset, url));
  useWebLayers(id, { ...source, tiles }, layers, "base");
  return null;
}
