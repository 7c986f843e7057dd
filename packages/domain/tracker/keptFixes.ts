import { MINUTE_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { canReach, OPEN_GATE, SHORT_RUN, stepGate } from "./gate";
import { flownByOnePilot } from "./onePilot";

const LONGEST_FINAL_GAP_MS = 10 * MINUTE_MS;

/** The fixes that pass the gate, without the short runs that hindsight shows to be glitches. */
export function keptFixes(fixes: readonly Fix[]): Fix[] {
  const kept: Fix[] = [];
  let gate = OPEN_GATE;
  for (const fix of fixes) {
    const before = gate;
    gate = stepGate(before, fix);
    if (gate === before || gate.last !== fix) continue;
    const resumed = gate.released[0];
    if (resumed) {
      if (before.runLength < SHORT_RUN) dropGlitch(kept, before.runLength, resumed);
      kept.push(...gate.released);
    }
    kept.push(fix);
  }
  // Nothing follows the final fix to confirm it, so a modest gap is taken on trust.
  const { last } = gate;
  const final = gate.held.at(-1);
  if (last && final && final.t - last.t <= LONGEST_FINAL_GAP_MS && canReach(last, final)) {
    kept.push(final);
  }
  return flownByOnePilot(kept);
}

function dropGlitch(kept: Fix[], runLength: number, resumed: Fix): void {
  const last = kept.at(-1);
  if (!last || canReach(last, resumed)) return;
  const beforeRun = kept.at(-1 - runLength);
  if (!beforeRun || resumed.t <= last.t || canReach(beforeRun, resumed)) kept.splice(-runLength);
}
