import { mapStyleSchema, tileProviderSchema } from "@packages/domain/map/styles";
import * as z from "zod";

import { ZONE_COLORINGS } from "@/theme/airspace";
import { definePreference } from "../preferences/definePreference";

export const mapStylePreference = definePreference("maps.style", mapStyleSchema, "topographic");

/** As the server last gave it, so that downloaded cells draw without the server. */
export const tileProviderPreference = definePreference(
  "maps.provider",
  tileProviderSchema.nullable(),
  null,
);

export const zoneColoringPreference = definePreference(
  "airspace.coloring",
  z.enum(ZONE_COLORINGS),
  "class",
);
export const warnInOpenAirPreference = definePreference(
  "airspace.warnInOpenAir",
  z.boolean(),
  false,
);
export const showThermalsPreference = definePreference("airspace.thermals", z.boolean(), true);

/** Until when, by zone id. */
export const silencedZonesPreference = definePreference(
  "airspace.silenced",
  z.record(z.string(), z.number()),
  {},
);
