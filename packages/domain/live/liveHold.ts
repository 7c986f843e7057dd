import { distanceM } from "../geo/sphere";
import type { Fix } from "../track/fix";
import type { FlightState } from "../tracker/flightState";
import { liveHoldPoint } from "../tracker/readings";
import { isGroundTravel } from "../tracker/segments";

/** Names the landing that live tracking holds at, so that Continue lifts this hold and no later one. */
export function holdName(flight: FlightState): string | null {
  const place = liveHoldPoint(flight);
  return place && `${place.lat},${place.lon}`;
}

/** When the track shows flight again, held positions are published from here on: past any drive. */
export function releaseFromT({ phase }: FlightState): number {
  return phase.segments.filter(isGroundTravel).at(-1)?.landing?.t ?? 0;
}

/** Of the fixes that the tracker doubted between two that it took, those that the later bears out. */
export function confirmedFixes(doubted: Fix[], before: Fix, after: Fix): Fix[] {
  const jumpM = distanceM(before, after);
  return doubted.filter(
    (fix) => fix.t > before.t && fix.t < after.t && distanceM(fix, after) < jumpM,
  );
}
