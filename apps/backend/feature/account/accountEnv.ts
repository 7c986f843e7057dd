import * as z from "zod";

export const accountEnv = {
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  LIVE_KEEP_DAYS: z.coerce.number().min(1).max(3650).default(14),
  MIRROR_URL: z.url({ protocol: /^https?$/ }).optional(),
  MIRROR_USER: z.string().optional(),
  MIRROR_PASSWORD: z.string().optional(),
  MIRROR_NULL_ALTITUDE: z.enum(["omit", "skip"]).default("omit"),
};
