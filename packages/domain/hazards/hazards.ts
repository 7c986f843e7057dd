import type { Airspace } from "../airspace/airspace";
import {
  type Encounter,
  encounter,
  mostUrgentFirst,
  NEARBY_M,
  type Pilot,
  type WarningLevel,
} from "../airspace/encounter";
import { canWarn, isActive } from "../airspace/zone";
import type { LatLon } from "../geo/sphere";
import { type BoxSearch, boxAround } from "../map/boxIndex";
import { type ObstacleAhead, obstacleAhead, type Span } from "../obstacle/obstacle";
import { SECOND_MS } from "../time/durations";
import type { EventLog, FlightState, Terrain } from "../tracker/flightState";
import { pilotOf } from "./pilot";

export type HazardEnvironment = Terrain & {
  readonly airspace?: Airspace;
  readonly obstacles?: BoxSearch<Span>;
  /** Whether the ground here is stored, and still being read. */
  readonly isGroundDue?: (place: LatLon) => boolean;
  readonly warnInOpenAir?: boolean;
  /** Until when, by zone id. */
  readonly silenced?: Readonly<Record<string, number>>;
};

type Announced = { readonly id: string; readonly level: WarningLevel; readonly t: number };

export type HazardState = {
  readonly groundM: number | null;
  /** Since when the stored ground under the pilot is being read. */
  readonly groundDueSince: number | null;
  /** Whether the loaded airspace speaks for this place. */
  readonly covered: boolean;
  readonly next: Encounter | null;
  /** A nearby zone depends on notices, and there are no fresh ones. */
  readonly activationUnknown: boolean;
  readonly announced: readonly Announced[];
};

export type HazardEvent =
  | { type: "airspaceWarning"; t: number; encounter: Encounter }
  | { type: "obstacleWarning"; t: number; obstacle: ObstacleAhead }
  | { type: "hazardPassed"; t: number; id: string };

export const initialHazards: HazardState = {
  groundM: null,
  groundDueSince: null,
  covered: false,
  next: null,
  activationUnknown: false,
  announced: [],
};

/** Longer than a thermalling turn, which points at the same edge once in every circle. */
const HOLD_MS = 30 * SECOND_MS;

/** Longer than a batch of fixes, which all come before a read ends. A read that hangs is given up. */
const GROUND_PATIENCE_MS = 60 * SECOND_MS;

/** While this holds, an approximate figure is neither shown nor sounded. */
export function awaitsGround({ groundDueSince }: Pick<HazardState, "groundDueSince">, t: number) {
  return groundDueSince !== null && t - groundDueSince < GROUND_PATIENCE_MS;
}

function survey({ airspace, warnInOpenAir = false, silenced }: HazardEnvironment, pilot: Pilot) {
  const encounters: Encounter[] = [];
  let awaitsNotice = false;
  for (const { zone, outline } of airspace?.within(boxAround(pilot, NEARBY_M)) ?? []) {
    if (!canWarn(zone, warnInOpenAir) || (silenced?.[zone.id] ?? 0) > pilot.t) continue;
    const active = isActive(zone, pilot.t);
    const met = active || zone.byNotice ? encounter(zone, outline, pilot) : null;
    if (met && active) encounters.push(met);
    else if (met) awaitsNotice = true;
  }
  return {
    encounters: encounters.sort(mostUrgentFirst),
    activationUnknown: awaitsNotice && !airspace?.isBriefed(pilot, pilot.t),
  };
}

/** A hazard is announced when its level rises, and has passed once it has been quiet for a while. */
function announce(
  before: readonly Announced[],
  threats: readonly (Encounter | ObstacleAhead)[],
  t: number,
  events: EventLog<HazardEvent>,
): readonly Announced[] {
  if (before.length === 0 && threats.length === 0) return before;
  const announced = new Map(before.map((entry) => [entry.id, entry]));
  for (const threat of threats) {
    const { id, level } = threat;
    const last = announced.get(id);
    if (last && level < last.level && t - last.t <= HOLD_MS) continue;
    announced.set(id, { id, level, t });
    if (last && level <= last.level) continue;
    if ("lies" in threat) events.push({ type: "airspaceWarning", t, encounter: threat });
    else events.push({ type: "obstacleWarning", t, obstacle: threat });
  }
  for (const last of before) {
    if (announced.get(last.id) !== last || t - last.t <= HOLD_MS) continue;
    announced.delete(last.id);
    events.push({ type: "hazardPassed", t, id: last.id });
  }
  return [...announced.values()];
}

export function stepHazards(
  hazards: HazardState,
  flight: FlightState,
  events: EventLog<HazardEvent>,
  env: HazardEnvironment,
): HazardState {
  const { fix } = flight;
  if (!fix) return hazards;
  if (!env.airspace && !env.obstacles && !env.groundAltM && hazards.announced.length === 0) {
    return initialHazards;
  }
  const pilot = pilotOf(flight, env.groundAltM?.(fix.lat, fix.lon) ?? null);
  if (!pilot) return hazards;

  const { encounters, activationUnknown } = survey(env, pilot);
  const flying = flight.phase.mode === "fly";
  const obstacle = flying && env.obstacles ? obstacleAhead(env.obstacles, pilot, env) : null;
  // The most urgent comes last, so that its card and its sound are the ones on top.
  const zones = flying ? encounters.filter(({ level }) => level > 0).reverse() : [];
  const groundDue = pilot.groundM === null && env.isGroundDue?.(pilot);
  const groundDueSince = groundDue ? (hazards.groundDueSince ?? pilot.t) : null;
  const waiting = awaitsGround({ groundDueSince }, pilot.t);
  const threats = (obstacle ? [...zones, obstacle] : zones).filter(
    ({ approximate }) => !(waiting && approximate),
  );

  return {
    groundM: pilot.groundM,
    groundDueSince,
    covered: env.airspace?.covers(pilot) ?? false,
    next: encounters[0] ?? null,
    activationUnknown,
    announced: announce(hazards.announced, threats, pilot.t, events),
  };
}
