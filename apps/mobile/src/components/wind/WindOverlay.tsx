import { distanceM } from "@packages/domain/geo/sphere";
import { boxAround } from "@packages/domain/wind/requestBox";
import { useMemo } from "react";

import { StationLayer } from "./StationLayer";
import { useFlightPosition } from "./usePilotPosition";
import { usePlaced } from "./usePlaced";
import { useWind } from "./useWind";

const MAX_LABELS = 8;

/** The wind stations around the pilot, on the flight map. The nearest carry their figures. */
export function WindOverlay({ zoom }: { zoom: number }) {
  const position = useFlightPosition();
  const box = useMemo(() => position && boxAround(position), [position]);
  const wind = useWind(box);
  const placed = usePlaced(wind, box);
  const labelled = placed
    .filter(({ minZoom }) => minZoom <= zoom)
    .map(({ station }) => station)
    .sort((a, b) => (position ? distanceM(position, a) - distanceM(position, b) : 0))
    .slice(0, MAX_LABELS);
  return <StationLayer placed={placed} labelled={labelled} now={wind.now} />;
}
