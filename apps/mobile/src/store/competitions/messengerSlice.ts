import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The pilot opened the list, or joined or created a competition. */
export const competitionsWanted = createAction("messenger/competitionsWanted");
export const competitionRevised = createAction("messenger/competitionRevised");
export const draftStored = createAction("messenger/draftStored");

export const messengerSlice = createSlice({
  name: "messenger",
  initialState: { connected: false },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.connected = payload;
    },
  },
});

export const { connectionChanged } = messengerSlice.actions;
