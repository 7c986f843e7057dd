import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Each value as the JSON text that is stored. */
export type StoredPreferences = Record<string, string>;

const initialState: StoredPreferences = {};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesLoaded: (_state, { payload }: PayloadAction<StoredPreferences>) => payload,
    preferenceSet(state, { payload }: PayloadAction<{ key: string; json: string }>) {
      state[payload.key] = payload.json;
    },
  },
});

export const { preferencesLoaded, preferenceSet } = preferencesSlice.actions;
