import type { Task } from "../task/task";
import { HOUR_MS, SECOND_MS } from "../time/durations";
import { type Entry, gapDay, type Points } from "./gap";
import type { Performance } from "./performance";
import type { ScoringRules } from "./rules";

type Result = {
  /** Equal totals share a rank. */
  rank: number;
  /** At least the minimum distance. */
  distanceKm: number;
  timeSec: number | null;
  points: Points;
};

function speedSectionMs({ startT, essT }: Performance): number | null {
  if (startT === null || essT === null) return null;
  return Math.floor((essT - startT) / SECOND_MS) * SECOND_MS;
}

function entryOf(performance: Performance, fieldSec: number): Entry {
  const { distanceM, essT, goalT, leading, earlySec } = performance;
  const timeMs = speedSectionMs(performance);
  return {
    distanceKm: distanceM / 1000,
    hours: timeMs === null ? null : timeMs / HOUR_MS,
    essT,
    inGoal: goalT !== null,
    leadingCoefficient: leading && leading.flown + leading.unflown * fieldSec,
    earlySec,
  };
}

/** On a day worth nothing all totals are equal, and the list still shows who did best. */
function bestFirst(a: Omit<Result, "rank">, b: Omit<Result, "rank">): number {
  const timeOf = ({ timeSec }: typeof a) => timeSec ?? Number.MAX_SAFE_INTEGER;
  return b.points.total - a.points.total || b.distanceKm - a.distanceKm || timeOf(a) - timeOf(b);
}

/** The result list of a race or a hike-and-fly task, best first. Each pilot keeps their own fields. */
export function scoreTask<Pilot extends { performance: Performance }>(
  task: Pick<Task, "type">,
  pilots: readonly Pilot[],
  rules: ScoringRules,
  stayedOnHill = 0,
): { quality: number; results: (Pilot & Result)[] } {
  const fieldSec = Math.max(0, ...pilots.map(({ performance }) => performance.onCourseSec));
  const { quality, pointsOf } = gapDay(
    pilots.map(({ performance }) => entryOf(performance, fieldSec)),
    rules,
    { onFoot: task.type === "hikefly", stayedOnHill },
  );
  const scored = pilots
    .map((pilot) => {
      const entry = entryOf(pilot.performance, fieldSec);
      const timeMs = speedSectionMs(pilot.performance);
      return {
        ...pilot,
        distanceKm: Math.max(rules.minimumDistanceKm, entry.distanceKm),
        timeSec: timeMs === null ? null : timeMs / SECOND_MS,
        points: pointsOf(entry),
      };
    })
    .sort(bestFirst);
  const rankOf = (total: number) => 1 + scored.findIndex(({ points }) => points.total === total);
  return { quality, results: scored.map((each) => ({ ...each, rank: rankOf(each.points.total) })) };
}
