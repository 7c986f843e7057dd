import type { LatLon } from "@packages/domain/geo/sphere";

import { useLoaded } from "@/hooks/useLoaded";
import { useInstrument } from "@/instruments/useInstrument";
import { location } from "@/platform/location";

/** About 200 m, so that lists and layers are not worked out again for every fix. */
const STEPS_PER_DEGREE = 500;

const coarse = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export function useFlightPosition(): LatLon | null {
  return useInstrument(({ tracker }) =>
    tracker.fix ? { lat: coarse(tracker.fix.lat), lon: coarse(tracker.fix.lon) } : null,
  );
}

/** The open recording's position, else the phone's rough one. Null without location. */
export function usePilotPosition(): { position: LatLon | null; locating: boolean } {
  const { data, error } = useLoaded(location.roughPosition);
  const position = useFlightPosition() ?? data ?? null;
  return { position, locating: !position && data === undefined && !error };
}
