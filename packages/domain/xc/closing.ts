import { type Cluster, halvesOf } from "./cluster";
import { chordM, type Point } from "./space";

export type Closing = { readonly from: Point; readonly to: Point; readonly gapM: number };

export type ClosingFinder = {
  /** The closest pair of one fix up to `before` and one from `after` on. */
  between: (before: Point, after: Point) => Closing;
  /** The work done so far. */
  steps: () => number;
};

export function closingFinder(track: Cluster): ClosingFinder {
  const known = new Map<number, Closing>();
  let steps = 0;

  function search(before: Point, after: Point): Closing {
    const lastStart = before.index;
    const firstFinish = after.index;
    let best = { from: before, to: after, gapM: chordM(before, after) };

    function visit(starts: Cluster, finishes: Cluster, apartM: number): void {
      steps++;
      if (best.gapM === 0 || apartM - starts.radiusM - finishes.radiusM >= best.gapM) return;
      if (starts.first.index > lastStart || finishes.last.index < firstFinish) return;
      if (starts.radiusM === 0 && finishes.radiusM === 0) {
        best = { from: starts.first, to: finishes.last, gapM: apartM };
        return;
      }
      const halveStarts = starts.radiusM > finishes.radiusM;
      const other = halveStarts ? finishes : starts;
      const halves = halvesOf(halveStarts ? starts : finishes);
      const lowM = chordM(halves[0], other);
      const highM = chordM(halves[1], other);
      const near = lowM < highM ? halves[0] : halves[1];
      const far = lowM < highM ? halves[1] : halves[0];
      const nearM = Math.min(lowM, highM);
      const farM = Math.max(lowM, highM);
      if (halveStarts) {
        visit(near, other, nearM);
        visit(far, other, farM);
      } else {
        visit(other, near, nearM);
        visit(other, far, farM);
      }
    }

    visit(track, track, 0);
    return best;
  }

  return {
    between(before, after) {
      if (before.index >= after.index) return { from: after, to: before, gapM: 0 };
      const key = before.index * track.points.length + after.index;
      const closing = known.get(key) ?? search(before, after);
      known.set(key, closing);
      return closing;
    },
    steps: () => steps,
  };
}
