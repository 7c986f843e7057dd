import { distanceM } from "@packages/domain/geo/sphere";
import { boxAround } from "@packages/domain/wind/requestBox";
import { useMemo } from "react";

import { StationLayer } from "./StationLayer";
import { useFlightPosition } from "./usePilotPosition";
import { usePlaced } from "./usePlaced";
import { useWind } from "./useWind";

const LABELS_WITHIN_M = 20_000;
const MAX_LABELS = 8;
/** The flight map's zoom is not known here; these stations have room even when it is wide. */
const LABELS_BY_ZOOM = 9;

/** The wind stations around the pilot, on the flight map. */
export function WindOverlay() {
  const position = useFlightPosition();
  const box = useMemo(() => position && boxAround(position), [position]);
  const wind = useWind(box);
  const placed = usePlaced(wind, box);
  const labelled = placed
    .filter(({ minZoom }) => minZoom <= LABELS_BY_ZOOM)
    .map(({ station }) => station)
    .filter((station) => position && distanceM(position, station) <= LABELS_WITHIN_M)
    .slice(0, MAX_LABELS);
  return <StationLayer placed={placed} labelled={labelled} now={wind.now} />;
}
