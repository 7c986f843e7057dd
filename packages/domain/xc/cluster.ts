import type { Place, Point } from "./space";

/** Fixes near one another, whenever they were flown, inside a ball. Halved on demand. */
export type Cluster = Place & {
  readonly radiusM: number;
  readonly points: readonly Point[];
  readonly first: Point;
  readonly last: Point;
  readonly widestAxis: "x" | "y";
  halves: readonly [Cluster, Cluster] | null;
};

function boxOf(points: readonly Point[], first: Point) {
  const box = {
    minX: first.x,
    maxX: first.x,
    minY: first.y,
    maxY: first.y,
    minZ: first.z,
    maxZ: first.z,
  };
  for (let index = 1, count = points.length; index < count; index++) {
    const { x, y, z } = points[index] ?? first;
    if (x < box.minX) box.minX = x;
    else if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    else if (y > box.maxY) box.maxY = y;
    if (z < box.minZ) box.minZ = z;
    else if (z > box.maxZ) box.maxZ = z;
  }
  return box;
}

/** `points` are in the order flown. */
export function clusterOf(points: readonly Point[]): Cluster {
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) throw new RangeError("A cluster needs a point.");
  const { minX, maxX, minY, maxY, minZ, maxZ } = boxOf(points, first);
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    z: (minZ + maxZ) / 2,
    radiusM: Math.hypot(maxX - minX, maxY - minY, maxZ - minZ) / 2,
    points,
    first,
    last,
    widestAxis: maxX - minX > maxY - minY ? "x" : "y",
    halves: null,
  };
}

export function isSingle(cluster: Cluster): boolean {
  return cluster.first === cluster.last;
}

export function halvesOf(cluster: Cluster): readonly [Cluster, Cluster] {
  if (cluster.halves) return cluster.halves;
  const { points, first, x, y } = cluster;
  const alongX = cluster.widestAxis === "x";
  const low: Point[] = [];
  const high: Point[] = [];
  for (let index = 0, count = points.length; index < count; index++) {
    const point = points[index] ?? first;
    if (alongX ? point.x < x : point.y < y) low.push(point);
    else high.push(point);
  }
  const middle = points.length >> 1;
  // Visits to the very same place can only be parted by time.
  cluster.halves =
    low.length > 0 && high.length > 0
      ? [clusterOf(low), clusterOf(high)]
      : [clusterOf(points.slice(0, middle)), clusterOf(points.slice(middle))];
  return cluster.halves;
}
