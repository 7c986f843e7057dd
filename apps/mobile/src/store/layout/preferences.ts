import { z } from "zod";

import { definePreference } from "../preferences/definePreference";

export const PUCK_STYLES = ["wing", "arrow", "dot"] as const;
export const WING_SHAPES = ["arc", "slim", "delta"] as const;
export const PILOT_SHAPES = ["round", "pod", "none"] as const;

const color = z.string().regex(/^#[0-9a-f]{6}$/);

/** Each field falls back alone, so a later release can add or change one. */
const appearanceSchema = z.object({
  puck: z.enum(PUCK_STYLES).catch("wing"),
  puckSize: z.number().min(24).max(96).catch(52),
  /** Null follows the glider type. */
  wingShape: z.enum(WING_SHAPES).nullable().catch(null),
  wingColor: color.catch("#f59e0b"),
  tipColor: color.catch("#f59e0b"),
  pilotShape: z.enum(PILOT_SHAPES).catch("round"),
  pilotColor: color.catch("#ffffff"),
  lineColor: color.catch("#1c1917"),
  lineWidth: z.number().min(1).max(8).catch(2),
  /** In dp; 0 hides the glide line. */
  lineLength: z.number().min(0).max(300).catch(90),
});

export type Appearance = z.infer<typeof appearanceSchema>;

export const appearancePreference = definePreference(
  "cockpitAppearance",
  appearanceSchema,
  appearanceSchema.parse({}),
);

export const MAX_ZOOM_STEPS = 5;

/** By page number: how many times the pilot has doubled the scale of its map and radar. */
export const zoomPreference = definePreference(
  "cockpitZoom",
  z.record(z.string(), z.number().min(-MAX_ZOOM_STEPS).max(MAX_ZOOM_STEPS)),
  {},
);
