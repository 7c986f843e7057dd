import { METRIC_UNITS, unitsSchema } from "@packages/domain/units/units";
import { languageSchema } from "@packages/types/language";
import * as z from "zod";

import { definePreference } from "./definePreference";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const GLIDER_TYPES = ["paraglider", "hangGlider"] as const;

export const onboardedPreference = definePreference("onboarded", z.boolean(), false);
/** Null follows the phone. */
export const languagePreference = definePreference("language", languageSchema.nullable(), null);
export const unitsPreference = definePreference("units", unitsSchema, METRIC_UNITS);
export const themePreference = definePreference("theme", z.enum(THEME_CHOICES), "system");
export const gliderTypePreference = definePreference(
  "gliderType",
  z.enum(GLIDER_TYPES),
  "paraglider",
);
export const pilotNamePreference = definePreference("pilotName", z.string(), "");
export const gliderNamePreference = definePreference("gliderName", z.string(), "");
/** Null is the server that the build names. */
export const serverPreference = definePreference("server", z.string().nullable(), null);
