import { flightIdSchema } from "@packages/domain/track/ids";
import * as z from "zod";

import { definePreference } from "../preferences/definePreference";

export const PRACTICE_SPEEDS = [1, 5, 15, 30, 60] as const;

export const practiceSpeedPreference = definePreference(
  "practiceSpeed",
  z.literal(PRACTICE_SPEEDS),
  30,
);
export const screenOnPreference = definePreference("screenOn", z.boolean(), true);

/** How far the fixes' times were last seen ahead of the phone's clock, which may be hours out. */
export const receiverLeadPreference = definePreference("receiverLead", z.number(), 0);

/** The flight whose upload sheet is open. Stored, so that the sheet outlives a rotation or a kill. */
export const justEndedPreference = definePreference("justEnded", flightIdSchema.nullable(), null);
