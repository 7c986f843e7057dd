import * as z from "zod";

const routePointSchema = z.object({ t: z.number(), lat: z.number(), lon: z.number() });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const xcScoreSchema = z.object({
  kind: z.enum(["free", "flat", "fai", "closedFlat", "closedFai"]),
  /** The free route's length, or the triangle's perimeter. */
  distanceKm: z.number(),
  points: z.number(),
  /** Start, up to three turnpoints and finish; or a triangle's three corners. */
  route: z.array(routePointSchema),
  closing: z.object({ gapKm: z.number(), from: routePointSchema, to: routePointSchema }).nullable(),
});
export type XcScore = z.infer<typeof xcScoreSchema>;
export type XcKind = XcScore["kind"];
