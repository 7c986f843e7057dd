import * as z from "zod";

/** How many of each unit make one of the unit stored: m, m/s or hPa. */
const PER_STORED_UNIT = {
  m: 1,
  ft: 1 / 0.3048,
  kmh: 3.6,
  kt: 3600 / 1852,
  mph: 3600 / 1609.344,
  ms: 1,
  fpm: 60 / 0.3048,
  km: 1 / 1000,
  nm: 1 / 1852,
  mi: 1 / 1609.344,
  hPa: 1,
  inHg: 1 / 33.863886,
};

export type Unit = keyof typeof PER_STORED_UNIT;

export const UNIT_CHOICES = {
  altitude: ["m", "ft"],
  speed: ["kmh", "kt", "mph"],
  vario: ["ms", "fpm"],
  distance: ["km", "nm", "mi"],
  pressure: ["hPa", "inHg"],
} as const;

export const unitsSchema = z.object({
  altitude: z.enum(UNIT_CHOICES.altitude),
  speed: z.enum(UNIT_CHOICES.speed),
  vario: z.enum(UNIT_CHOICES.vario),
  distance: z.enum(UNIT_CHOICES.distance),
  pressure: z.enum(UNIT_CHOICES.pressure),
});

export type Units = z.infer<typeof unitsSchema>;
export type Quantity = keyof Units;

export const METRIC_UNITS: Units = {
  altitude: "m",
  speed: "kmh",
  vario: "ms",
  distance: "km",
  pressure: "hPa",
};

export function toUnit(stored: number, unit: Unit): number {
  return stored * PER_STORED_UNIT[unit];
}

export function fromUnit(shown: number, unit: Unit): number {
  return shown / PER_STORED_UNIT[unit];
}
