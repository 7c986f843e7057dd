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

/**
 * Cuts a track into stretches of one colour, and groups them by it from sink up to the strongest
 * lift, which is so drawn on top. Neighbouring stretches share the point between them.
 */
export function climbStretches<Point extends { climbMs: number | null }>(
  points: readonly Point[],
): { color: string; stretches: Point[][] }[] {
  const byColor = new Map<string, Point[][]>(CLIMB_RAMP.map(({ color }) => [color, []]));
  let previous: Point | undefined;
  for (const point of points) {
    const stretches = byColor.get(climbColor(point.climbMs));
    const last = stretches?.at(-1);
    if (last && last.at(-1) === previous) last.push(point);
    else if (previous) stretches?.push([previous, point]);
    previous = point;
  }
  return [...byColor]
    .map(([color, stretches]) => ({ color, stretches }))
    .filter(({ stretches }) => stretches.length > 0);
}
