import type { TileDefinitions } from "@/components/cockpit/tile/definition";

export const altitudeTiles: TileDefinitions = {};
