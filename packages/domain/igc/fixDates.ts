import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";

type Timed = { t: number };
/** Fixes whose times follow on from each other; `to` is exclusive. */
type Run = { from: number; to: number };

const LONGEST_STEP_MS = 10 * MINUTE_MS;
const TRUSTED_RUN_FIXES = 10;
/** A clock that falls further than this and carries on from there has paused overnight. */
const LONGEST_STEP_BACK_MS = 6 * HOUR_MS;
const LONGEST_LEAD_IN_MS = 2 * HOUR_MS;

/** The first moment with this time of day that is no more than `backMs` before `reference`. */
function onDayNear(timeOfDay: number, reference: number, backMs: number): number {
  return timeOfDay + Math.ceil((reference - backMs - timeOfDay) / DAY_MS) * DAY_MS;
}

/** Makes the times within each run continuous over midnight. */
function joinRuns(fixes: Timed[]): Run[] {
  const runs: Run[] = [];
  let from = 0;
  let previous = fixes[0]?.t ?? 0;
  fixes.forEach((fix, index) => {
    if (Math.abs(fix.t - previous) > LONGEST_STEP_MS) {
      const continued = onDayNear(fix.t, previous, LONGEST_STEP_MS);
      if (continued - previous <= LONGEST_STEP_MS) fix.t = continued;
      else {
        runs.push({ from, to: index });
        from = index;
      }
    }
    previous = fix.t;
  });
  runs.push({ from, to: fixes.length });
  return runs;
}

/**
 * Moves times that all lie on one day to their dates. Only a long run of fixes can move the date on,
 * so a wild timestamp is placed near its neighbours and shifts no other.
 */
export function dateFixes(fixes: Timed[], midnight: number): void {
  const runs = joinRuns(fixes);
  const longest = runs.reduce((most, run) => Math.max(most, run.to - run.from), 0);
  const isTrusted = (run: Run) => run.to - run.from >= Math.min(longest, TRUSTED_RUN_FIXES);
  const timeAt = (index: number) => fixes[index]?.t ?? 0;

  const firstTrusted = timeAt(runs.find(isTrusted)?.from ?? 0);
  const leadInMs = onDayNear(firstTrusted, timeAt(0), 0) - timeAt(0);
  let reference = midnight + ((leadInMs <= LONGEST_LEAD_IN_MS ? timeAt(0) : firstTrusted) % DAY_MS);

  for (const run of runs) {
    const backMs = isTrusted(run) ? LONGEST_STEP_BACK_MS : DAY_MS / 2;
    const shift = onDayNear(timeAt(run.from), reference, backMs) - timeAt(run.from);
    for (let index = run.from; index < run.to; index++) {
      const fix = fixes[index];
      if (fix) fix.t += shift;
    }
    if (isTrusted(run)) reference = timeAt(run.to - 1);
  }
}
