import type { TileDefinitions } from "@/components/cockpit/tile/definition";

export const tasksTiles: TileDefinitions = {};
