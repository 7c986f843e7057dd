import { createContext, useContext, useEffect } from "react";

import { layerId } from "./levels";

/** Half the side of the square in which a press finds a feature. */
const PRESS_REACH_DP = 16;

type Corner = [x: number, y: number];

export function squareAround(x: number, y: number, reach = PRESS_REACH_DP): [Corner, Corner] {
  return [
    [x - reach, y - reach],
    [x + reach, y + reach],
  ];
}

export const PressableLayersContext = createContext(new Set<string>());

export function usePressableLayers(sourceId: string, layerCount: number): void {
  const pressable = useContext(PressableLayersContext);
  useEffect(() => {
    const ids = Array.from({ length: layerCount }, (_, index) => layerId(sourceId, index));
    for (const id of ids) pressable.add(id);
    return () => {
      for (const id of ids) pressable.delete(id);
    };
  }, [pressable, sourceId, layerCount]);
}
