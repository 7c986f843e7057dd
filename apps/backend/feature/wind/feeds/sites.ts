import * as z from "zod";

import type { Report, Site } from "./feed";
import { decimal, measured, stationCode } from "./fields";

const siteSchema = z.object({
  code: stationCode,
  name: z.string(),
  lat: decimal,
  lon: decimal,
  heightM: measured,
});

/** A row of a station list, given the provider's names for the fields that it names otherwise. */
export function siteRow(names: Partial<Record<keyof Site, string>>, required: z.ZodRawShape = {}) {
  return z
    .looseObject(required)
    .transform((row) => ({
      ...row,
      ...Object.fromEntries(Object.entries(names).map(([ours, theirs]) => [ours, row[theirs]])),
    }))
    .pipe(siteSchema);
}

/** Puts readings at their stations, and skips those that the list lacks. */
export function atSites(
  sites: Site[],
  readings: (Omit<Report, keyof Site> & { code: string })[],
): Report[] {
  const byCode = new Map(sites.map((site) => [site.code, site]));
  return readings.flatMap((reading) => {
    const site = byCode.get(reading.code);
    return site ? [{ ...site, ...reading }] : [];
  });
}
