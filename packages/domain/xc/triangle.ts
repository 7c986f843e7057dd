import FlatQueue from "flatqueue";

import type { Sliced } from "../time/slices";
import { type Closing, closingFinder } from "./closing";
import { type Cluster, clusterOf, halvesOf, isSingle } from "./cluster";
import { FAI_SIDE_SHARE, TOLERANCE, triangleScore } from "./rules";
import { chordM, type Point } from "./space";

/*
 * Branch and bound over three clusters, one for each corner, most promising first. A perimeter
 * does not depend on the corners' order, so clusters are by place, and repeated laps cost little.
 */

export type Triangle = { corners: Point[]; closing: Closing; fai: boolean };

type Candidate = { a: Cluster; b: Cluster; c: Cluster; leastGapM: number };

const STEPS_PER_SLICE = 4000;
const STEPS_PER_CANDIDATE = 8;
/** Far more than any flown track takes. A drawn one, such as a perfect circle, stops here. */
const MOST_STEPS = 4_000_000;
/** An FAI side is at least this share of the other two together. */
const FAI_SIDE_RATIO = FAI_SIDE_SHARE / (1 - FAI_SIDE_SHARE);

/** No triangle with a corner in each cluster scores more. */
function boundOf(a: Cluster, b: Cluster, c: Cluster, gapM: number): number {
  const ab = chordM(a, b);
  const bc = chordM(b, c);
  const ca = chordM(c, a);
  const slack = a.radiusM + b.radiusM + c.radiusM;
  const perimeter = ab + bc + ca + 2 * slack;
  const flat = triangleScore(perimeter, gapM, false);
  const longestAb = ab + slack - c.radiusM;
  const longestBc = bc + slack - a.radiusM;
  const longestCa = ca + slack - b.radiusM;
  if (
    longestAb < FAI_SIDE_RATIO * (bc + ca - slack - c.radiusM) ||
    longestBc < FAI_SIDE_RATIO * (ca + ab - slack - a.radiusM) ||
    longestCa < FAI_SIDE_RATIO * (ab + bc - slack - b.radiusM)
  ) {
    return flat;
  }
  const faiPerimeter = Math.min(longestAb, longestBc, longestCa) / FAI_SIDE_SHARE;
  return Math.max(flat, triangleScore(Math.min(perimeter, faiPerimeter), gapM, true));
}

function earliest(a: Point, b: Point, c: Point): Point {
  const first = a.index < b.index ? a : b;
  return first.index < c.index ? first : c;
}

function latest(a: Point, b: Point, c: Point): Point {
  const last = a.index > b.index ? a : b;
  return last.index > c.index ? last : c;
}

/** The best triangle of any kind, if it scores more than `toBeatM`. */
export function* bestTriangle(points: readonly Point[], toBeatM: number): Sliced<Triangle | null> {
  if (points.length < 3) return null;
  const track = clusterOf(points);
  const closings = closingFinder(track);
  const queue = new FlatQueue<Candidate>();
  let best: Triangle | null = null;
  let bestM = toBeatM;

  function offer(a: Cluster, b: Cluster, c: Cluster, leastGapM: number): void {
    const bound = boundOf(a, b, c, leastGapM);
    if (bound > bestM * TOLERANCE) queue.push({ a, b, c, leastGapM }, -bound);
  }

  function tryCorners(a: Point, b: Point, c: Point, leastGapM: number): void {
    const ab = chordM(a, b);
    const bc = chordM(b, c);
    const ca = chordM(c, a);
    const perimeter = ab + bc + ca;
    const fai = Math.min(ab, bc, ca) >= FAI_SIDE_SHARE * perimeter;
    if (triangleScore(perimeter, leastGapM, fai) <= bestM) return;
    const closing = closings.between(earliest(a, b, c), latest(a, b, c));
    const score = triangleScore(perimeter, closing.gapM, fai);
    if (score <= bestM) return;
    bestM = score;
    best = { corners: [a, b, c].sort((one, other) => one.index - other.index), closing, fai };
  }

  /** Corners that share a cluster are halved together, so that no triple is met twice. */
  function halve(widest: Cluster, b: Cluster, c: Cluster, gapM: number): void {
    const halves = halvesOf(widest);
    const low = halves[0];
    const high = halves[1];
    if (b === widest && c === widest) {
      offer(low, low, low, gapM);
      offer(low, low, high, gapM);
      offer(low, high, high, gapM);
      offer(high, high, high, gapM);
    } else if (b === widest || c === widest) {
      const other = b === widest ? c : b;
      offer(low, low, other, gapM);
      offer(low, high, other, gapM);
      offer(high, high, other, gapM);
    } else {
      offer(low, b, c, gapM);
      offer(high, b, c, gapM);
    }
  }

  function examine({ a, b, c }: Candidate): void {
    const { gapM } = closings.between(
      earliest(a.last, b.last, c.last),
      latest(a.first, b.first, c.first),
    );
    if (boundOf(a, b, c, gapM) <= bestM * TOLERANCE) return;
    tryCorners(a.first, b.first, c.first, gapM);
    const widthA = isSingle(a) ? -1 : a.radiusM;
    const widthB = isSingle(b) ? -1 : b.radiusM;
    const widthC = isSingle(c) ? -1 : c.radiusM;
    if (widthA > widthB && widthA > widthC) halve(a, b, c, gapM);
    else if (widthB > widthC) halve(b, c, a, gapM);
    else if (widthC >= 0) halve(c, a, b, gapM);
  }

  offer(track, track, track, 0);
  for (let examined = 0, sliceEnd = 0; -(queue.peekValue() ?? 0) > bestM * TOLERANCE; examined++) {
    const steps = examined * STEPS_PER_CANDIDATE + closings.steps();
    const candidate = queue.pop();
    if (!candidate || steps > MOST_STEPS) break;
    examine(candidate);
    if (steps >= sliceEnd) {
      sliceEnd = steps + STEPS_PER_SLICE;
      yield;
    }
  }
  return best;
}
