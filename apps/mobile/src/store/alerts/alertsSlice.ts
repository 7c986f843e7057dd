import type { SoundName } from "@packages/platform/sound";
import { createSlice, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

/** A button that dispatches an action. */
export type Offer = { label: string; action: UnknownAction };

/** A passing message at the foot of the screen. */
export type Notice = { text: string; offer?: Offer };

/** A card over any screen, a sound, and a notification. It stays until dismissed or withdrawn. */
export type Alert = {
  /** Raising an id again replaces its card and sounds again. */
  id: string;
  title: string;
  body: string;
  tone: "info" | "warning" | "danger";
  sound: SoundName | null;
  offer?: Offer;
};

const initialState: { notice: Notice | null; raised: Alert[] } = { notice: null, raised: [] };

export const alertsSlice = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    noticeShown: (state, { payload }: PayloadAction<Notice>) => ({ ...state, notice: payload }),
    noticeHidden: (state) => ({ ...state, notice: null }),
    alertRaised: (state, { payload }: PayloadAction<Alert>) => ({
      ...state,
      raised: [...state.raised.filter(({ id }) => id !== payload.id), payload],
    }),
    alertDismissed(state, { payload }: PayloadAction<string>) {
      const index = state.raised.findIndex(({ id }) => id === payload);
      if (index >= 0) state.raised.splice(index, 1);
    },
  },
});

export const { noticeShown, noticeHidden, alertRaised, alertDismissed } = alertsSlice.actions;
