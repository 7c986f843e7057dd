import { i18n, switchLanguage } from "@packages/i18n/i18n";
import { type Language, languageSchema } from "@packages/types/language";
import { getLocales } from "expo-localization";
import { call, put, select, takeEvery, takeLatest } from "typed-redux-saga";

import { preferenceRepository } from "@/repositories/preferenceRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { languagePreference } from "./appPreferences";
import { preferenceSet, preferencesSlice } from "./preferencesSlice";

function phoneLanguage(): Language {
  const spoken = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return spoken.find(Boolean) ?? "en";
}

export function applyLanguage(choice: Language | null): Promise<boolean> {
  return switchLanguage(choice ?? phoneLanguage());
}

function* storePreferences() {
  yield* takeEvery(preferenceSet, function* ({ payload }) {
    try {
      yield* call(preferenceRepository.write, payload.key, payload.json);
    } catch {
      yield* put(noticeShown({ text: i18n.t("error.save") }));
    }
  });
}

function* followLanguage() {
  yield* takeLatest(languagePreference.changed, function* () {
    const applied = yield* call(applyLanguage, yield* select(languagePreference.select));
    if (!applied) yield* put(noticeShown({ text: i18n.t("error.offline") }));
  });
}

export const preferencesReducers = { preferences: preferencesSlice.reducer };
export const preferencesSagas = [storePreferences, followLanguage];
