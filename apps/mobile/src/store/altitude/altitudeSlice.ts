import type { BarometerAccess } from "@packages/platform/barometer";
import { createSlice } from "@reduxjs/toolkit";

import { barometerStarted } from "../recording/recordingSlice";

const initialState: { barometer: BarometerAccess | null } = { barometer: null };

export const altitudeSlice = createSlice({
  name: "altitude",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(barometerStarted, (_, { payload }) => ({ barometer: payload })),
});
