import type { TileOptions } from "@packages/domain/layout/layout";
import type { Unit } from "@packages/domain/units/units";
import { createContext, useContext } from "react";

export type Box = { width: number; height: number };

export type TileSetting = Box & {
  /** The pilot's override for this tile. */
  unit?: Unit;
  options?: TileOptions;
};

export const TileContext = createContext<TileSetting>({ width: 160, height: 88 });

/** The tile's size in dp, and what the pilot chose for it. */
export function useTile(): TileSetting {
  return useContext(TileContext);
}

export const TileBodyContext = createContext<Box>({ width: 140, height: 56 });

/** The room inside a `TileFrame`, between its label and its footer. */
export function useTileBody(): Box {
  return useContext(TileBodyContext);
}
