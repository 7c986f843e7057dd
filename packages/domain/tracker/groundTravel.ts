import type { EventLog, FlightDraft, FlightEvent, Terrain } from "./flightState";
import type { TrackPoint } from "./recent";
import { wasDriven } from "./route";
import { changeSegment, type Segment, withSegments } from "./segments";
import { followsHalt, showsHeight, showsVehicle, signsAfter, stepTravelSigns } from "./travelSigns";

type Events = Pick<EventLog<FlightEvent>, "push">;

export function aboveGroundM({ lat, lon, gnssAlt }: TrackPoint, terrain: Terrain): number | null {
  const groundM = terrain.groundAltM?.(lat, lon) ?? null;
  return groundM === null || gnssAlt === null ? null : gnssAlt - groundM;
}

/** The short hops before the verdict, from one red light to the next, were driven too. */
function markDriven(flight: FlightDraft, open: Segment, events: Events): void {
  const fromT = (flight.travelSigns.route?.origin ?? open.launch).t;
  const segments = flight.phase.segments.map(
    (each): Segment =>
      each.launch.t >= fromT && each.shown === "nothing" ? { ...each, shown: "vehicle" } : each,
  );
  flight.phase = withSegments(flight.phase, segments);
  if (open.mark === "auto") events.push({ type: "groundTravel", t: open.launch.t });
}

/** At the takeoff of a segment that follows another. */
export function judgeStart(flight: FlightDraft, previous: Segment, events: Events): void {
  const { open } = flight.phase;
  if (!open) return;
  flight.travelSigns = signsAfter(flight.travelSigns, previous, open.launch);
  const drove = previous.shown === "vehicle" && previous.mark === "auto";
  if (drove && followsHalt(previous, open.launch)) markDriven(flight, open, events);
}

/** At each fix of a segment that has not yet proved to be a flight. */
export function judgeProgress(
  flight: FlightDraft,
  open: Segment,
  point: TrackPoint,
  events: Events,
  terrain: Terrain,
): void {
  const wasAloft = showsHeight(flight.travelSigns);
  const signs = stepTravelSigns(flight, point, aboveGroundM(point, terrain));
  flight.travelSigns = signs;
  if (showsHeight(signs) && !wasAloft) events.push({ type: "aloft", t: open.launch.t });
  if (flight.wind !== null && flight.wind.t > open.launch.t) {
    flight.phase = changeSegment(flight.phase, open, { shown: "flight" });
  } else if (open.shown === "nothing" && showsVehicle(signs, flight.kind !== "session")) {
    markDriven(flight, open, events);
  }
}

/** Where the open segment stops: at its landing, or where the recording ends. */
export function judgeStop(flight: FlightDraft, events: Events): void {
  const { phase, point, travelSigns, sources } = flight;
  if (phase.open?.shown !== "nothing" || !point || !travelSigns.route) return;
  if (wasDriven(travelSigns.route, point, sources.leading)) markDriven(flight, phase.open, events);
}
