/** Running sums for a least-squares circle through ground velocities (x east, y north, z = x² + y²). */
export type CircleSums = {
  readonly turnedDeg: number;
  readonly seconds: number;
  readonly n: number;
  readonly x: number;
  readonly y: number;
  readonly xx: number;
  readonly xy: number;
  readonly yy: number;
  readonly xz: number;
  readonly yz: number;
  readonly zz: number;
};

export const NO_CIRCLE: CircleSums = {
  turnedDeg: 0,
  seconds: 0,
  n: 0,
  x: 0,
  y: 0,
  xx: 0,
  xy: 0,
  yy: 0,
  xz: 0,
  yz: 0,
  zz: 0,
};

export function addVelocity(
  sums: CircleSums,
  x: number,
  y: number,
  turnedDeg: number,
  seconds: number,
): CircleSums {
  const z = x * x + y * y;
  return {
    turnedDeg: sums.turnedDeg + turnedDeg,
    seconds: sums.seconds + seconds,
    n: sums.n + 1,
    x: sums.x + x,
    y: sums.y + y,
    xx: sums.xx + x * x,
    xy: sums.xy + x * y,
    yy: sums.yy + y * y,
    xz: sums.xz + x * z,
    yz: sums.yz + y * z,
    zz: sums.zz + z * z,
  };
}

/** The circle's centre is the wind and its radius the airspeed. All NaN if the points are in line. */
export function fitCircle(sums: CircleSums) {
  const { n, x, y } = sums;
  const z = sums.xx + sums.yy;
  const xx = sums.xx - (x * x) / n;
  const xy = sums.xy - (x * y) / n;
  const yy = sums.yy - (y * y) / n;
  const xz = sums.xz - (x * z) / n;
  const yz = sums.yz - (y * z) / n;
  const determinant = 2 * (xx * yy - xy * xy);
  const eastMs = (xz * yy - yz * xy) / determinant;
  const northMs = (yz * xx - xz * xy) / determinant;
  const airspeedMs = Math.sqrt(
    (z - 2 * (eastMs * x + northMs * y)) / n + eastMs ** 2 + northMs ** 2,
  );
  const unexplained = sums.zz - (z * z) / n - 2 * (eastMs * xz + northMs * yz);
  const scatterMs = Math.sqrt(Math.max(0, unexplained) / n) / (2 * airspeedMs);
  return { eastMs, northMs, airspeedMs, scatterMs };
}
