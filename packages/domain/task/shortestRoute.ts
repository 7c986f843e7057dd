import { gapM, type Point } from "./earth";

export type Circle = Point & { readonly radius: number };

/** A place on a circle's edge, with the shortest way on from it to the end of the route. */
export type Touch = Point & {
  readonly angle: number;
  readonly toEndM: number;
  readonly next: Touch | null;
};

const SURVEY_POINTS = 180;
const SURVEY_STEP = (2 * Math.PI) / SURVEY_POINTS;
const SURVEY_ANGLES = Array.from({ length: SURVEY_POINTS }, (_, at) => at * SURVEY_STEP);
const NEAR_STEPS = [0, -1, 1, -2, 2];
const FINEST_STEP_M = 0.5;
/** As a share of the finest step. */
const WORTHWHILE_GAIN = 0.02;
const MOST_PASSES = 200;

export function bestTouch(from: Point, touches: readonly Touch[]): Touch | null {
  let best: Touch | null = null;
  let bestM = Infinity;
  for (const touch of touches) {
    const totalM = lengthViaM(from, touch);
    if (totalM < bestM) {
      best = touch;
      bestM = totalM;
    }
  }
  return best;
}

export function lengthViaM(from: Point, touch: Touch | null): number {
  return touch ? touch.toEndM + gapM(from, touch) : 0;
}

function touchAt(circle: Circle, angle: number, onward: readonly Touch[]): Touch {
  const x = circle.x + circle.radius * Math.sin(angle);
  const y = circle.y + circle.radius * Math.cos(angle);
  const place = { x, y };
  const next = bestTouch(place, onward);
  return { x, y, angle, next, toEndM: lengthViaM(place, next) };
}

/** For each circle, from the last back, its candidate touches with their best way on. */
function linkBack(circles: readonly Circle[], anglesOn: (at: number) => number[]): Touch[][] {
  return circles.reduceRight<Touch[][]>((layers, circle, at) => {
    const onward = layers[0] ?? [];
    layers.unshift(anglesOn(at).map((angle) => touchAt(circle, angle, onward)));
    return layers;
  }, []);
}

/**
 * Tries points all round every circle. Moving one point at a time, as Section 7F describes, can
 * settle on the wrong side of a large circle.
 */
export function survey(circles: readonly Circle[]): Touch[][] {
  return linkBack(circles, () => SURVEY_ANGLES);
}

export function touchesOf(first: Touch | null): Touch[] {
  const touches: Touch[] = [];
  for (let touch = first; touch; touch = touch.next) touches.push(touch);
  return touches;
}

/** Narrows in on the shortest route near `rough`, moving all its points together. */
export function refine(
  from: Point,
  circles: readonly Circle[],
  rough: Touch | null,
  finestM = FINEST_STEP_M,
) {
  const widestM = Math.max(0, ...circles.map(({ radius }) => radius));
  let best = rough;
  let step = SURVEY_STEP / 2;
  for (let pass = 0; pass < MOST_PASSES && step * widestM > finestM; pass++) {
    const touches = touchesOf(best);
    const [first = []] = linkBack(circles, (at) =>
      NEAR_STEPS.map((steps) => (touches[at]?.angle ?? 0) + steps * step),
    );
    const better = bestTouch(from, first);
    if (lengthViaM(from, best) - lengthViaM(from, better) < WORTHWHILE_GAIN * finestM) step /= 2;
    best = better;
  }
  return best;
}
