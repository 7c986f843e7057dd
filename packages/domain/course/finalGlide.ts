import { gapM, type Point } from "../task/earth";
import { touchesOf } from "../task/shortestRoute";
import type { FlightState } from "../tracker/flightState";
import type { Polar } from "./courseInput";
import { type GoalAltitude, readGoalAltitude } from "./goalAltitude";
import { isInGoal, type Progress } from "./progress";

export type FinalGlide = { marginM: number; source: GoalAltitude["source"]; windKnown: boolean };

/** Null when the headwind on some leg allows no progress. */
export function heightNeededM(
  legs: Point[],
  polar: Polar,
  wind: { eastMs: number; northMs: number } | null,
): number | null {
  let neededM = 0;
  for (const [at, to] of legs.entries()) {
    const from = legs[at - 1] ?? to;
    const lengthM = gapM(from, to);
    if (lengthM < 1) continue;
    const tailwindMs = wind
      ? (wind.eastMs * (to.x - from.x) + wind.northMs * (to.y - from.y)) / lengthM
      : 0;
    const glideRatio = (polar.glideRatio * (polar.speedMs + tailwindMs)) / polar.speedMs;
    if (glideRatio <= 0) return null;
    neededM += lengthM / glideRatio;
  }
  return neededM;
}

/** The height to spare at goal, through every turnpoint that is left. */
export function readFinalGlide(
  flight: FlightState & { course: { progress: Progress | null; polar: Polar | null } },
): FinalGlide | null {
  const { progress, polar } = flight.course;
  if (!progress?.spot || !progress.way || !polar || isInGoal(progress)) return null;
  const altitude = readGoalAltitude(flight);
  const goalAltM = progress.task.goalAlt ?? progress.task.turnpoints.at(-1)?.altitude ?? null;
  const legs = [progress.spot, ...touchesOf(progress.way.touch)];
  const neededM = heightNeededM(legs, polar, flight.wind);
  if (!altitude || goalAltM === null || neededM === null) return null;
  return {
    marginM: altitude.altM - goalAltM - neededM,
    source: altitude.source,
    windKnown: flight.wind !== null,
  };
}
