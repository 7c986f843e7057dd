import { call, select, takeEvery } from "typed-redux-saga";

import { api } from "@/api/client";
import { BUILT_IN_SERVER } from "@/platform/builtInServer";
import { serverPreference } from "../preferences/appPreferences";
import type { StoredPreferences } from "../preferences/preferencesSlice";

/** Empty when there is no server. */
export function selectServerUrl(state: { preferences: StoredPreferences }): string {
  return serverPreference.select(state) ?? BUILT_IN_SERVER;
}

api.defaults.baseURL = BUILT_IN_SERVER;

function* pointClient() {
  api.defaults.baseURL = yield* select(selectServerUrl);
}

function* followServerSetting() {
  yield* call(pointClient);
  yield* takeEvery(serverPreference.changed, pointClient);
}

export const serverSagas = [followServerSetting];
