import { type Polar, polarSchema } from "@packages/domain/course/courseInput";
import { taskIdSchema } from "@packages/domain/task/task";

import { gliderTypePreference } from "../preferences/appPreferences";
import { definePreference } from "../preferences/definePreference";

/** Modest figures, since a final glide that promises too much ends short of goal. */
const USUAL_POLARS = {
  paraglider: { glideRatio: 8, speedMs: 10 },
  hangGlider: { glideRatio: 12, speedMs: 12.5 },
};

/** The task of the next flight, and of the one under way. */
export const activeTaskPreference = definePreference("activeTask", taskIdSchema.nullable(), null);
/** Null follows the glider type. */
export const polarPreference = definePreference("polar", polarSchema.nullable(), null);

export function selectPolar(state: Parameters<typeof polarPreference.select>[0]): Polar {
  return polarPreference.select(state) ?? USUAL_POLARS[gliderTypePreference.select(state)];
}
