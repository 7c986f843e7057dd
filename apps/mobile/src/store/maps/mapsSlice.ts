import type { Cell } from "@packages/domain/map/cell";
import type { PackKind } from "@packages/domain/map/packs";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The server is asked once in each run, unless `again`. */
export const providerWanted = createAction<{ again: boolean }>("maps/providerWanted");
export const packsRequested = createAction<(Cell & { kind: PackKind })[]>("maps/packsRequested");
export const cellDeleted = createAction<Cell>("maps/cellDeleted");
export const srtmChosen = createAction<{ cell: Cell; bytes: Uint8Array }>("maps/srtmChosen");
export const zoneSilenced = createAction<{ id: string; silent: boolean }>("maps/zoneSilenced");

export const mapsSlice = createSlice({
  name: "maps",
  /** Of the one pack that is downloading. */
  initialState: { percent: 0 },
  reducers: {
    downloadProgressed(state, { payload }: PayloadAction<number>) {
      state.percent = payload;
    },
  },
});

export const { downloadProgressed } = mapsSlice.actions;
