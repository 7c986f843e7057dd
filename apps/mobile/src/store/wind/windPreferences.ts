import { stationIdSchema } from "@packages/domain/wind/station";
import * as z from "zod";

import { definePreference } from "../preferences/definePreference";

export const favouritesPreference = definePreference(
  "windFavourites",
  z.array(stationIdSchema),
  [],
);
export const gustWarningPreference = definePreference("gustWarning", z.boolean(), false);
export const gustLimitKmhPreference = definePreference("gustLimitKmh", z.number().positive(), 30);
