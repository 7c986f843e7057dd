import type { LatLon } from "../geo/sphere";
import { type Heights, heightOver } from "./heights";
import type { Limit } from "./limit";
import { type Outline, sight } from "./outline";
import type { Zone, ZoneId } from "./zone";

export type Pilot = LatLon &
  Heights & {
    readonly t: number;
    readonly climbMs: number;
    readonly speedMs: number;
    readonly trackDeg: number | null;
  };

/** 1, 2 and 3 are under 60, 30 and 15 seconds away; 4 is inside. */
export type WarningLevel = 0 | 1 | 2 | 3 | 4;

export type Encounter = {
  readonly id: ZoneId;
  readonly name: string;
  /** Where the zone is, seen from the pilot. */
  readonly lies: "above" | "below" | "beside" | "around";
  /** The floor above or the ceiling below. */
  readonly limit: Limit | null;
  readonly horizontalM: number;
  readonly verticalM: number;
  readonly seconds: number | null;
  readonly level: WarningLevel;
  /** A limit's own reference is missing, or the outline is only an enclosing circle. */
  readonly approximate: boolean;
};

export const NEARBY_M = 10_000;
const WARN_SEC = 60;
/** Flying along an edge never reaches it, but one turn would. */
const ALONGSIDE_M = 100;

function levelAt(seconds: number): WarningLevel {
  if (seconds >= WARN_SEC) return 0;
  return seconds < WARN_SEC / 4 ? 3 : seconds < WARN_SEC / 2 ? 2 : 1;
}

function secondsToCover(metres: number, speedMs: number): number {
  if (metres <= 0) return 0;
  return speedMs > 0 ? metres / speedMs : Infinity;
}

/** Null if the zone is not nearby. */
export function encounter(zone: Zone, outline: Outline, pilot: Pilot): Encounter | null {
  const { inside, edgeM, crossingsM } = sight(outline, pilot, pilot.trackDeg ?? 0, NEARBY_M);
  if (!inside && edgeM === Infinity) return null;

  const floor = heightOver(zone.floor, pilot);
  const ceiling = heightOver(zone.ceiling, pilot);
  const upM = -(floor.metres ?? 0);
  const downM = ceiling.metres ?? 0;
  const verticalM = Math.max(0, upM, downM);
  const surelyBetween = floor.least >= 0 && ceiling.most <= 0;

  // The time is taken from the worst that the missing references allow.
  const verticalSec = Math.max(
    secondsToCover(-floor.most, pilot.climbMs),
    secondsToCover(ceiling.least, -pilot.climbMs),
  );
  const aheadM = pilot.trackDeg === null ? Infinity : (crossingsM[0] ?? Infinity);
  const seconds = Math.max(verticalSec, inside ? 0 : secondsToCover(aheadM, pilot.speedMs));
  const alongside = edgeM < ALONGSIDE_M && verticalSec < WARN_SEC;

  const side = upM > 0 ? "above" : downM > 0 ? "below" : "around";
  const deciding = side === "above" ? floor : ceiling;
  const approximate = side === "around" ? !surelyBetween : deciding.least !== deciding.most;
  return {
    id: zone.id,
    name: zone.name,
    lies: inside ? side : "beside",
    limit: side === "above" ? zone.floor : side === "below" ? zone.ceiling : null,
    horizontalM: inside ? 0 : edgeM,
    verticalM,
    seconds: seconds < WARN_SEC ? seconds : null,
    level: inside && surelyBetween ? 4 : levelAt(seconds) || (alongside ? 1 : 0),
    approximate: approximate || zone.roughOutline,
  };
}

/** A metre of height is worth about as much as ten of glide. */
const remoteness = ({ horizontalM, verticalM }: Encounter) => horizontalM + 10 * verticalM;

export function mostUrgentFirst(a: Encounter, b: Encounter): number {
  return b.level - a.level || remoteness(a) - remoteness(b);
}
