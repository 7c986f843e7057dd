import * as z from "zod";

import { definePreference } from "@/store/preferences/definePreference";

export const utcPreference = definePreference("replay.utc", z.boolean(), false);

export const colouringPreference = definePreference(
  "replay.colouring",
  z.enum(["climb", "height", "speed"]),
  "climb",
);
