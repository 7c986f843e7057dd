import type { Point } from "./space";

/** A run of the track that stays within `strayM` of a walk along the line between its ends. */
export type Stretch = {
  readonly from: Point;
  readonly to: Point;
  readonly strayM: number;
  /** Where to cut it so that the halves stray least. */
  readonly cut: Point;
};

/**
 * The walk never steps back, so a track that doubles back along the line strays from it. That
 * keeps the order of any two fixes when both are moved onto the line.
 */
function furthestOff(points: readonly Point[], from: Point, to: Point) {
  const { x, y, z } = from;
  const lineX = to.x - x;
  const lineY = to.y - y;
  const lineZ = to.z - z;
  const lengthSquared = lineX * lineX + lineY * lineY + lineZ * lineZ || 1;
  let walked = 0;
  // Nothing may follow the loop: V8 compiles it in the first long call, before the rest has run.
  const worst = { index: from.index, straySquared: 0 };
  for (let index = from.index + 1, end = to.index; index < end; index++) {
    const point = points[index] ?? to;
    const pointX = point.x - x;
    const pointY = point.y - y;
    const pointZ = point.z - z;
    const along = (pointX * lineX + pointY * lineY + pointZ * lineZ) / lengthSquared;
    if (along > walked) walked = Math.min(along, 1);
    const offX = pointX - walked * lineX;
    const offY = pointY - walked * lineY;
    const offZ = pointZ - walked * lineZ;
    const offSquared = offX * offX + offY * offY + offZ * offZ;
    if (offSquared > worst.straySquared) {
      worst.straySquared = offSquared;
      worst.index = index;
    }
  }
  return worst;
}

export function stretchOf(points: readonly Point[], from: Point, to: Point): Stretch {
  const { index, straySquared } = furthestOff(points, from, to);
  // Cutting clear of the ends keeps the number of passes over the track logarithmic.
  const margin = (to.index - from.index) >> 3;
  const cut = Math.min(Math.max(index, from.index + margin), to.index - margin);
  return { from, to, strayM: Math.sqrt(straySquared), cut: points[cut] ?? to };
}
