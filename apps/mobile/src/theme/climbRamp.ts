/** Sink is blue and climb runs from yellow to red. Draw it with an outline. */
export const CLIMB_RAMP = [
  { fromMs: Number.NEGATIVE_INFINITY, color: "#4a90f8" },
  { fromMs: -2, color: "#7dd3fc" },
  { fromMs: -0.5, color: "#e7e5e4" },
  { fromMs: 0.2, color: "#facc15" },
  { fromMs: 1, color: "#f97316" },
  { fromMs: 2, color: "#f74a50" },
] as const;

const UNKNOWN_CLIMB = CLIMB_RAMP[2].color;

export function climbColor(climbMs: number | null): string {
  let color: string = UNKNOWN_CLIMB;
  if (climbMs === null) return color;
  for (const step of CLIMB_RAMP) if (climbMs >= step.fromMs) color = step.color;
  return color;
}

/** Cuts a track into stretches of one colour. Neighbours share the point between them. */
export function climbRuns<Point extends { climbMs: number | null }>(
  points: readonly Point[],
): { color: string; points: Point[] }[] {
  const runs: { color: string; points: Point[] }[] = [];
  let previous: Point | undefined;
  for (const point of points) {
    const color = climbColor(point.climbMs);
    const run = runs.at(-1);
    if (run?.color === color) run.points.push(point);
    else if (previous) runs.push({ color, points: [previous, point] });
    previous = point;
  }
  return runs;
}
