import { BRIGHTEST } from "@packages/domain/device/activeLook";
import { pairedDeviceSchema } from "@packages/domain/device/pairedDevice";
import * as z from "zod";

import { definePreference } from "../preferences/definePreference";

export const GLASSES_VALUES = [
  "baroAlt",
  "gnssAlt",
  "vario",
  "speed",
  "glide",
  "wind",
  "clock",
] as const;
export type GlassesValue = (typeof GLASSES_VALUES)[number];

/** In the pilot's order of preference. */
export const pairedPreference = definePreference("devices.paired", z.array(pairedDeviceSchema), []);

export const glassesValuesPreference = definePreference(
  "devices.glassesValues",
  z.array(z.enum(GLASSES_VALUES)),
  ["gnssAlt", "vario", "speed"],
);

/** Null leaves the glasses as they are. */
export const glassesBrightnessPreference = definePreference(
  "devices.glassesBrightness",
  z.int().min(0).max(BRIGHTEST).nullable(),
  null,
);
