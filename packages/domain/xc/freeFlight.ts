import type { Sliced } from "../time/slices";
import { TOLERANCE } from "./rules";
import { chordM, type Place, type Point, pathM } from "./space";
import { type Stretch, stretchOf } from "./stretch";

/*
 * The track is covered by stretches. A route's length is convex in each of its points, so the
 * best route over the stretches' ends, plus what the track strays from them, bounds every route.
 * Stretches that cannot be part of a better route are dropped and the rest cut finer.
 */

/** An end of a stretch. `legsN` bounds the longest route of N legs that finishes here. */
type Stop = Place & {
  readonly point: Point;
  strayM: number;
  legs0: number;
  legs1: number;
  legs2: number;
  legs3: number;
  legs4: number;
};

const LEGS = ["legs0", "legs1", "legs2", "legs3", "legs4"] as const;
const STEPS_PER_SLICE = 12_000;
const REFINEMENT = 3;
/** Only a track of thousands of identical laps keeps more; the most promising are then kept. */
const MOST_STRETCHES = 1500;

function stopsOf(stretches: readonly Stretch[]): Stop[] {
  const stops: Stop[] = [];
  for (const { from, to, strayM } of stretches) {
    for (const point of [from, to]) {
      const last = stops[stops.length - 1];
      const { x, y, z } = point;
      if (last?.point === point) last.strayM = Math.max(last.strayM, strayM);
      else stops.push({ x, y, z, point, strayM, legs0: 0, legs1: 0, legs2: 0, legs3: 0, legs4: 0 });
    }
  }
  return stops;
}

/** Each leg is allowed the stray of both its ends. */
function boundLegsTo(stops: readonly Stop[], count: number, stop: Stop): void {
  const { x, y, z, strayM } = stop;
  const stay = 2 * strayM;
  let legs1 = stay;
  let legs2 = 0;
  let legs3 = 0;
  let legs4 = 0;
  for (let index = 0; index < count; index++) {
    const from = stops[index] ?? stop;
    const legX = from.x - x;
    const legY = from.y - y;
    const legZ = from.z - z;
    const leg = Math.sqrt(legX * legX + legY * legY + legZ * legZ) + from.strayM + strayM;
    if (leg > legs1) legs1 = leg;
    if (from.legs1 + leg > legs2) legs2 = from.legs1 + leg;
    if (from.legs2 + leg > legs3) legs3 = from.legs2 + leg;
    if (from.legs3 + leg > legs4) legs4 = from.legs3 + leg;
  }
  stop.legs1 = legs1;
  stop.legs2 = Math.max(legs2, stop.legs1 + stay);
  stop.legs3 = Math.max(legs3, stop.legs2 + stay);
  stop.legs4 = Math.max(legs4, stop.legs3 + stay);
}

function* boundLegs(stops: Stop[]): Sliced<Stop[]> {
  let steps = 0;
  for (const [count, stop] of stops.entries()) {
    boundLegsTo(stops, count, stop);
    steps += count;
    if (steps > STEPS_PER_SLICE) {
      steps = 0;
      yield;
    }
  }
  return stops;
}

function highest(stops: readonly Stop[], value: (stop: Stop) => number): Stop {
  return stops.reduce((best, stop) => (value(stop) > value(best) ? stop : best));
}

/** The route that the highest bound belongs to. */
function boundingRoute(stops: readonly Stop[]): Point[] {
  let next = highest(stops, (stop) => stop.legs4);
  const route = [next.point];
  for (const legs of LEGS.slice(0, -1).reverse()) {
    const earlier = stops.slice(0, stops.indexOf(next) + 1);
    next = highest(earlier, (stop) => stop[legs] + stop.strayM + chordM(stop, next));
    route.unshift(next.point);
  }
  return route;
}

/** For each stop, a bound on every route through it. */
function* boundRoutes(forward: readonly Stop[]): Sliced<Map<Point, number>> {
  const backward = yield* boundLegs(forward.map((stop) => ({ ...stop })).reverse());
  return new Map(
    forward.map((before, index) => {
      const after = backward[forward.length - 1 - index] ?? before;
      const bound = Math.max(
        after.legs4,
        before.legs1 + after.legs3,
        before.legs2 + after.legs2,
        before.legs3 + after.legs1,
        before.legs4,
      );
      return [before.point, bound];
    }),
  );
}

function* cutFiner(points: readonly Point[], stretches: Stretch[], strayM: number) {
  const finer: Stretch[] = [];
  const pending = stretches.reverse();
  let steps = 0;
  for (let stretch = pending.pop(); stretch; stretch = pending.pop()) {
    const { from, cut, to } = stretch;
    if (stretch.strayM <= strayM || finer.length > 2 * MOST_STRETCHES) {
      finer.push(stretch);
      continue;
    }
    pending.push(stretchOf(points, cut, to), stretchOf(points, from, cut));
    steps += to.index - from.index;
    if (steps > STEPS_PER_SLICE) {
      steps = 0;
      yield;
    }
  }
  return finer;
}

/** The longest route of start, three turnpoints and finish, if it is longer than `toBeatM`. */
export function* bestFreeRoute(points: readonly Point[], toBeatM: number): Sliced<Point[] | null> {
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return null;
  let best: Point[] | null = null;
  let bestM = toBeatM;
  let stretches = [stretchOf(points, first, last)];
  while (stretches.length > 0) {
    const strayM = Math.max(...stretches.map((stretch) => stretch.strayM));
    stretches = yield* cutFiner(points, stretches, strayM / REFINEMENT);
    const stops = yield* boundLegs(stopsOf(stretches));
    const route = boundingRoute(stops);
    if (pathM(route) > bestM) {
      best = route;
      bestM = pathM(route);
    }
    if (strayM === 0 || stops.every((stop) => stop.legs4 <= bestM * TOLERANCE)) break;

    const bounds = yield* boundRoutes(stops);
    stretches = stretches
      .map((stretch) => {
        const bound = Math.max(bounds.get(stretch.from) ?? 0, bounds.get(stretch.to) ?? 0);
        return { stretch, bound };
      })
      .filter(({ bound }) => bound > bestM * TOLERANCE)
      .sort((a, b) => b.bound - a.bound)
      .slice(0, MOST_STRETCHES)
      .map(({ stretch }) => stretch)
      .sort((a, b) => a.from.index - b.from.index);
  }
  return best;
}
