import { briefCredits } from "@packages/domain/wind/providers";
import { boxAround } from "@packages/domain/wind/requestBox";
import { shownAround } from "@packages/domain/wind/thinning";
import { useMemo } from "react";

import { useDataCredit } from "../map/dataCredit";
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
  const inReach = position ? shownAround(placed, position, zoom) : [];
  useDataCredit(briefCredits(inReach));
  const labelled = inReach.slice(0, MAX_LABELS);
  return <StationLayer placed={placed} labelled={labelled} now={wind.now} />;
}
