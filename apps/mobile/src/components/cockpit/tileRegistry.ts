import english from "@packages/i18n/locales/en/index";

import { airspaceTiles } from "../airspace/tiles";
import { altitudeTiles } from "../altitude/tiles";
import { devicesTiles } from "../devices/tiles";
import { liveTiles } from "../live/tiles";
import { tasksTiles } from "../tasks/tiles";
import { windTiles } from "../wind/tiles";
import type { TileDefinition, TileDefinitions, TileType } from "./tile/definition";
import { cockpitTiles } from "./tiles";

const DEFINITIONS: TileDefinitions = {
  ...altitudeTiles,
  ...cockpitTiles,
  ...windTiles,
  ...airspaceTiles,
  ...tasksTiles,
  ...devicesTiles,
  ...liveTiles,
};

export function isTileType(type: string): type is TileType {
  return Object.hasOwn(english.cockpit.tile, type);
}

/** Undefined for a type that this release does not know. */
export function definitionOf(type: string): TileDefinition | undefined {
  return isTileType(type) ? DEFINITIONS[type] : undefined;
}

/** Every tile, in the gallery's order. */
export const TILES = Object.keys(english.cockpit.tile)
  .filter(isTileType)
  .flatMap((type) => {
    const definition = DEFINITIONS[type];
    return definition ? [{ type, ...definition }] : [];
  });
