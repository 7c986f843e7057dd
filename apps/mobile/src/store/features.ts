import { combineReducers } from "@reduxjs/toolkit";
import type { Saga } from "redux-saga";

import { alertsReducers, alertsSagas } from "./alerts";
import { altitudeReducers, altitudeSagas } from "./altitude";
import { competitionsReducers, competitionsSagas } from "./competitions";
import { devicesReducers, devicesSagas } from "./devices";
import { layoutReducers, layoutSagas } from "./layout";
import { liveReducers, liveSagas } from "./live";
import { logbookReducers, logbookSagas } from "./logbook";
import { mapsReducers, mapsSagas } from "./maps";
import { preferencesReducers, preferencesSagas } from "./preferences";
import { recordingReducers, recordingSagas } from "./recording";
import { serverSagas } from "./server";
import { tasksReducers, tasksSagas } from "./tasks";
import { windReducers, windSagas } from "./wind";

export const rootReducer = combineReducers({
  ...alertsReducers,
  ...preferencesReducers,
  ...recordingReducers,
  ...altitudeReducers,
  ...logbookReducers,
  ...layoutReducers,
  ...windReducers,
  ...liveReducers,
  ...mapsReducers,
  ...tasksReducers,
  ...devicesReducers,
  ...competitionsReducers,
});

/** Started in this order once the database is open. The recorder is last, so all hear it resume. */
export const rootSagas: Saga[] = [
  ...alertsSagas,
  ...preferencesSagas,
  ...serverSagas,
  ...altitudeSagas,
  ...logbookSagas,
  ...layoutSagas,
  ...windSagas,
  ...liveSagas,
  ...mapsSagas,
  ...tasksSagas,
  ...devicesSagas,
  ...competitionsSagas,
  ...recordingSagas,
];
