import { configureStore } from "@reduxjs/toolkit";
import createSagaMiddleware from "redux-saga";

import { attachDatabase } from "@/db/database";
import { openSqlite } from "@/platform/sqlite";
import { preferenceRepository } from "@/repositories/preferenceRepository";
import { rootReducer, rootSagas } from "./features";
import { keepRunning } from "./keepRunning";
import { applyLanguage } from "./preferences";
import { languagePreference } from "./preferences/appPreferences";
import { preferencesLoaded } from "./preferences/preferencesSlice";
import { quietWhileHidden } from "./quietWhileHidden";

const sagas = createSagaMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  // The two checks would walk the whole state on every fix.
  middleware: (defaults) =>
    defaults({ thunk: false, immutableCheck: false, serializableCheck: false }).concat(sagas),
  enhancers: (defaults) => defaults({ autoBatch: false }).prepend(quietWhileHidden),
});

async function start(onWaitingForOtherTab: () => void): Promise<void> {
  const [connection] = await Promise.all([openSqlite(onWaitingForOtherTab), applyLanguage(null)]);
  await attachDatabase(connection);
  store.dispatch(preferencesLoaded(await preferenceRepository.readAll()));
  await applyLanguage(languagePreference.select(store.getState()));
  for (const saga of rootSagas) void keepRunning(sagas, saga);
}

let started: Promise<void> | undefined;

/** Opens the database and starts the sagas, once, whether a screen or a background task asks. */
export function startStore(onWaitingForOtherTab = () => {}): Promise<void> {
  started ??= start(onWaitingForOtherTab);
  return started;
}
