import { distanceM } from "../geo/sphere";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { canReach } from "./gate";

/** Fixes with no impossible leap between them, and the longest chain of runs that ends with them. */
type Run = { from: number; to: number; first: Fix; last: Fix; chained: number; previous?: Run };

/** Keeps the search linear on a file that is nothing but leaps. */
const RUNS_LOOKED_BACK = 200;
/** At either end of a recording, a run this long is believed wherever it is. */
const BELIEVED_RUN_MS = 5 * MINUTE_MS;
/** Faster than a hang glider with the wind behind it. */
const WANDERING_MS = 45;

function runsOf(fixes: readonly Fix[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  fixes.forEach((fix, index) => {
    if (run && canReach(run.last, fix)) {
      run.last = fix;
      run.to = index + 1;
    } else {
      run = { from: index, to: index + 1, first: fix, last: fix, chained: 0 };
      runs.push(run);
    }
  });
  return runs;
}

function longestChain(runs: readonly Run[]): Run[] {
  let best: Run | undefined;
  runs.forEach((run, index) => {
    for (const earlier of [best, ...runs.slice(Math.max(0, index - RUNS_LOOKED_BACK), index)]) {
      const longer = earlier && earlier.chained > (run.previous?.chained ?? 0);
      if (longer && canReach(earlier.last, run.first)) run.previous = earlier;
    }
    run.chained = (run.previous?.chained ?? 0) + run.to - run.from;
    if (run.chained > (best?.chained ?? 0)) best = run;
  });
  const chain: Run[] = [];
  for (let run = best; run; run = run.previous) chain.push(run);
  return chain.reverse();
}

/** A receiver often wanders off at an unlikely speed before it leaps. */
function untilItWanders(fixes: readonly Fix[], run: Run): Fix[] {
  const own = fixes.slice(run.from, run.to);
  if (run.to === fixes.length) return own;
  const wandersAt = own.findIndex((fix, index) => {
    const before = own[index - 1];
    if (!before || run.last.t - fix.t > MINUTE_MS) return false;
    return distanceM(before, fix) > (WANDERING_MS * (fix.t - before.t)) / SECOND_MS;
  });
  return wandersAt < 0 ? own : own.slice(0, wandersAt);
}

/**
 * A corrupt file or a jammed receiver gives whole runs of fixes that agree with each other, far
 * from the pilot. This keeps the most fixes that one pilot could have flown.
 */
export function flownByOnePilot(fixes: Fix[]): Fix[] {
  const runs = runsOf(fixes);
  if (runs.length < 2) return fixes;
  const chain = longestChain(runs);
  const [from, to] = [chain[0]?.from ?? 0, chain.at(-1)?.to ?? 0];
  const believed = runs.filter(({ first, last }) => last.t - first.t >= BELIEVED_RUN_MS);
  return [
    ...believed.filter((run) => run.to <= from),
    ...chain,
    ...believed.filter((run) => run.from >= to),
  ].flatMap((run) => untilItWanders(fixes, run));
}
