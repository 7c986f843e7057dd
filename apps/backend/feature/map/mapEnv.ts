import * as z from "zod";

export const mapEnv = {
  MAPBOX_TOKEN: z
    .string()
    .trim()
    .refine(
      (token) => !token.startsWith("sk."),
      "Every phone gets this token: use a public one (pk.)",
    )
    .optional(),
  MAP_TILE_ORIGIN: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .default("https://api.mapbox.com"),
  AIRSPACE_DIR: z.string().optional(),
};
