import { watchGusts } from "./gustSaga";
import { refreshWind } from "./refreshSaga";
import { windSlice } from "./windSlice";

export const windReducers = { wind: windSlice.reducer };
export const windSagas = [refreshWind, watchGusts];
