import * as z from "zod";

export const COUNTRIES = ["CH", "AT", "ES", "SI"] as const;
export type Country = (typeof COUNTRIES)[number];

export const providerIdSchema = z.enum([
  "meteoswiss",
  "slf",
  "geosphere",
  "aemet",
  "meteogalicia",
  "arso",
]);
export type ProviderId = z.infer<typeof providerIdSchema>;

/** The country in lower case and the provider's own code, as in `ch-SIO`. */
export const stationIdSchema = z
  .string()
  .regex(/^[a-z]{2}-[\w-]{1,40}$/)
  .brand<"StationId">();
export type StationId = z.infer<typeof stationIdSchema>;

/** Speeds are in km/h, and the direction is where the wind comes from. */
export const windReadingSchema = z.object({
  speed: z.number(),
  gust: z.number().nullable(),
  dirDeg: z.number().nullable(),
  observedAt: z.iso.datetime(),
});
export type WindReading = z.infer<typeof windReadingSchema>;

export const windStationSchema = z.object({
  id: stationIdSchema,
  country: z.enum(COUNTRIES),
  lat: z.number(),
  lon: z.number(),
  ...windReadingSchema.shape,
  name: z.string(),
  /** Metres above sea level. */
  height: z.number().nullable(),
  provider: providerIdSchema,
  /** Measured on a tower, far above the ground. */
  tower: z.boolean(),
  intervalMin: z.number(),
  gustWindowMin: z.number(),
  /** The two hours up to `observedAt`, oldest first, as [minutes before, speed, gust]. */
  recent: z.array(z.tuple([z.number(), z.number(), z.number().nullable()])),
});
export type WindStation = z.infer<typeof windStationSchema>;

export const RECENT_MIN = 120;
export const HISTORY_HOURS = 48;
