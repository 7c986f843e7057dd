import type { Saga } from "redux-saga";

import {
  collectOwnThermals,
  raiseHazardAlerts,
  refreshOnArming,
  supplyHazards,
} from "./hazardSagas";
import { mapsSlice } from "./mapsSlice";
import { followProvider, managePacks } from "./packSagas";

export const mapsReducers = { maps: mapsSlice.reducer };
export const mapsSagas: Saga[] = [
  supplyHazards,
  raiseHazardAlerts,
  refreshOnArming,
  collectOwnThermals,
  managePacks,
  followProvider,
];
