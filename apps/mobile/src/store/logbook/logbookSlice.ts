import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RefusalCause } from "./refusal";

type Refusal = { name: string; cause: RefusalCause };
export type ImportReport = { imported: number; duplicates: number; refused: Refusal[] };
export type Progress = { job: "importing" | "exporting"; done: number; total: number };

/** Told before each flight of a long job, which stops if it answers false. */
export type OnProgress = (done: number, total: number) => boolean;

type State = { progress: Progress | null; cancelled: boolean; report: ImportReport | null };

const initialState: State = { progress: null, cancelled: false, report: null };

export const logbookSlice = createSlice({
  name: "logbook",
  initialState,
  reducers: {
    transferAdvanced: (_, { payload }: PayloadAction<Progress>): State => ({
      ...initialState,
      progress: payload,
    }),
    /** The job stops before its next flight. */
    transferCancelled: (state) => ({ ...state, cancelled: true }),
    transferEnded: (_, { payload }: PayloadAction<ImportReport | null>): State => ({
      ...initialState,
      report: payload,
    }),
  },
});

export const { transferAdvanced, transferEnded, transferCancelled } = logbookSlice.actions;
