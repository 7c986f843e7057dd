import type { Bounds } from "@packages/domain/geo/bounds";
import { boxCovers } from "@packages/domain/wind/requestBox";
import type { WindStation } from "@packages/domain/wind/station";
import { createAction, createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

const ANSWERS_KEPT = 12;

export type WindFault = "noServer" | "offline" | "server";

/** How the request for a box ended. */
export type Answer = { box: Bounds; at: number; fault: WindFault | null };

type WindState = {
  stations: Record<string, WindStation>;
  /** Newest first. */
  answers: Answer[];
};

const initialState: WindState = { stations: {}, answers: [] };

/** Something shows or watches this box. It is fetched unless it was lately. */
export const windWanted = createAction<{
  box: Bounds;
  at: number;
  /** From the pilot's own press: fetch whatever the last time was. */
  forced?: boolean;
  /** From a fix, perhaps with the screen off. */
  inFlight?: boolean;
}>("wind/wanted");

export const windSlice = createSlice({
  name: "wind",
  initialState,
  reducers: {
    stationsChanged(state, { payload }: PayloadAction<WindStation[]>) {
      for (const station of payload) state.stations[station.id] = station;
    },
    boxAnswered(state, { payload }: PayloadAction<Answer>) {
      const others = state.answers.filter(({ box }) => !boxCovers(payload.box, box));
      state.answers = [payload, ...others].slice(0, ANSWERS_KEPT);
    },
    answersForgotten(state) {
      state.answers = [];
    },
  },
  selectors: {
    selectStations: createSelector([(state: WindState) => state.stations], (stations) =>
      Object.values(stations),
    ),
    selectAnswer: (state, wanted: Bounds) =>
      state.answers.find(({ box }) => boxCovers(box, wanted)),
  },
});

export const { stationsChanged, boxAnswered, answersForgotten } = windSlice.actions;
export const { selectStations, selectAnswer } = windSlice.selectors;
