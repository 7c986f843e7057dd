import type { EventLog, FlightState, Terrain } from "../tracker/flightState";

export type HazardEnvironment = Terrain;
export type HazardState = { readonly warning: null };
export type HazardEvent = { type: "hazard"; t: number };

export const initialHazards: HazardState = { warning: null };

export function stepHazards(
  hazards: HazardState,
  _flight: FlightState,
  _events: EventLog<HazardEvent>,
  _env: HazardEnvironment,
): HazardState {
  return hazards;
}
