import { providerIdSchema } from "@packages/domain/wind/station";
import * as z from "zod";

function feedNames(setting: string): string[] {
  const names = setting.toLowerCase().match(/[^,\s]+/g) ?? [];
  if (names.join() === "none") return [];
  return names.join() === "all" ? providerIdSchema.options : names;
}

export const windEnv = {
  WIND_FEEDS: z.string().default("all").transform(feedNames).pipe(z.array(providerIdSchema)),
  WIND_FEED_ORIGIN: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  AEMET_API_KEY: z.string().trim().optional(),
};
