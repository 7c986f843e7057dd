import * as z from "zod";

import { MARKER_COLORS } from "@/theme/markerColors";
import { definePreference } from "../preferences/definePreference";

export const PUCK_STYLES = ["wing", "arrow", "dot"] as const;
export const WING_SHAPES = ["arc", "slim", "delta"] as const;
export const PILOT_SHAPES = ["round", "pod", "none"] as const;

/** In dp. A length of 0 hides the glide line. */
export const APPEARANCE_RANGES = {
  puckSize: { min: 24, max: 96, step: 4 },
  lineWidth: { min: 1, max: 8, step: 1 },
  lineLength: { min: 0, max: 300, step: 10 },
};

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);
const color = z.string().regex(/^#[0-9a-f]{6}$/);

/** Each field falls back alone, so a later release can add or change one. */
const appearanceSchema = z.object({
  puck: z.enum(PUCK_STYLES).catch("wing"),
  puckSize: within(APPEARANCE_RANGES.puckSize).catch(52),
  /** Null follows the glider type. */
  wingShape: z.enum(WING_SHAPES).nullable().catch(null),
  wingColor: color.catch(MARKER_COLORS.amber),
  tipColor: color.catch(MARKER_COLORS.amber),
  pilotShape: z.enum(PILOT_SHAPES).catch("round"),
  pilotColor: color.catch(MARKER_COLORS.white),
  /** Null follows the theme. */
  lineColor: color.nullable().catch(null),
  lineWidth: within(APPEARANCE_RANGES.lineWidth).catch(2),
  lineLength: within(APPEARANCE_RANGES.lineLength).catch(60),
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
