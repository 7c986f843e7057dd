import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type FeedStatus = "off" | "on" | "held";

export const signedOut = createAction<"byPilot" | "expired" | "deleted">("live/signedOut");
export const holdLifted = createAction("live/holdLifted");

export const positionsDue = createAction("live/positionsDue");
export const mediaQueued = createAction("live/mediaQueued");
export const uploadRequested = createAction("live/uploadRequested");
/** The network, the app or an account is back, so whatever waits is worth another try. */
export const chanceToSend = createAction("live/chanceToSend");

const initialState: { feed: FeedStatus; reachable: boolean } = { feed: "off", reachable: true };

export const liveSlice = createSlice({
  name: "live",
  initialState,
  reducers: {
    feedChanged(state, { payload }: PayloadAction<FeedStatus>) {
      state.feed = payload;
    },
    sendingEnded(state, { payload }: PayloadAction<{ reachable: boolean }>) {
      state.reachable = payload.reachable;
    },
  },
});

export const { feedChanged, sendingEnded } = liveSlice.actions;
