import { lruMemoize } from "@reduxjs/toolkit";
import type { ZodType } from "zod";

import { preferenceSet, type StoredPreferences } from "./preferencesSlice";

export type Preference<Value> = {
  select: (state: { preferences: StoredPreferences }) => Value;
  set: (value: Value) => ReturnType<typeof preferenceSet>;
  /** A saga pattern for changes to this preference. */
  changed: (action: { type: string }) => boolean;
};

/** A small value kept on the device. One that is unset or unreadable gives `fallback`. */
export function definePreference<Value>(
  key: string,
  schema: ZodType<Value>,
  fallback: NoInfer<Value>,
): Preference<Value> {
  function parse(json: string | undefined): Value {
    if (json === undefined) return fallback;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return fallback;
    }
  }

  const parseOnce = lruMemoize(parse);

  return {
    select: (state) => parseOnce(state.preferences[key]),
    set: (value) => preferenceSet({ key, json: JSON.stringify(value) }),
    changed: (action) => preferenceSet.match(action) && action.payload.key === key,
  };
}
