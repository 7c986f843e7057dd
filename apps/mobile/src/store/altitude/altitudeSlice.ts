import type { BarometerAccess } from "@packages/platform/barometer";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { barometerStarted, recordingClosed } from "../recording/recordingSlice";

type AltitudeState = {
  barometer: BarometerAccess | null;
  /** Not a tile's own state, since a rotation mounts the tiles anew. */
  altimeterOpen: boolean;
};

const initialState: AltitudeState = { barometer: null, altimeterOpen: false };

export const altitudeSlice = createSlice({
  name: "altitude",
  initialState,
  reducers: {
    altimeterToggled: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      altimeterOpen: payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(barometerStarted, (state, { payload }) => ({ ...state, barometer: payload }))
      .addCase(recordingClosed, (state) => ({ ...state, altimeterOpen: false })),
});

export const { altimeterToggled } = altitudeSlice.actions;
