import type { KeptLayout } from "@packages/domain/layout/history";
import { i18n } from "@packages/i18n/i18n";
import { isAnyOf } from "@reduxjs/toolkit";
import { buffers } from "redux-saga";
import { actionChannel, call, put, select, take, takeEvery } from "typed-redux-saga";
import * as z from "zod";

import { layoutRepository } from "@/repositories/layoutRepository";
import { alertRaised, noticeHidden, noticeShown } from "../alerts/alertsSlice";
import { definePreference } from "../preferences/definePreference";
import { recordingOpened } from "../recording/recordingSlice";
import {
  editingCancelled,
  editRedone,
  editUndone,
  layoutEdited,
  layoutReducer,
  layoutRenamed,
  layoutReplaced,
  layoutRestored,
  layoutSaved,
  layoutsLoaded,
  pageReplaced,
  pageShown,
  storageChanged,
} from "./layoutSlice";

const replacesSomething = isAnyOf(layoutRestored, layoutReplaced, pageReplaced);
const movesOn = isAnyOf(layoutEdited, editUndone, editRedone, layoutSaved, editingCancelled);
const changesHistory = isAnyOf(replacesSomething, movesOn, layoutRenamed);

const selectHistory = (state: RootState) => state.layout.history;

/** Gives the entries that the database now holds. After a failure the next write catches up. */
function* store(stored: KeptLayout[]) {
  const history = yield* select(selectHistory);
  try {
    yield* call(layoutRepository.write, history, stored);
    if (history === (yield* select(selectHistory))) yield* put(storageChanged("stored"));
    return history.kept;
  } catch {
    yield* put(storageChanged("failed"));
    yield* put(noticeShown({ text: i18n.t("error.save") }));
    return stored;
  }
}

/** Until the layouts can be read, the cockpit shows the built-in one and nothing is written. */
function* load() {
  while (true) {
    try {
      return yield* call(layoutRepository.read);
    } catch {
      yield* put(storageChanged("failed"));
      yield* put(noticeShown({ text: i18n.t("error.load") }));
      yield* take(changesHistory);
    }
  }
}

function* keepLayoutsStored() {
  const loaded = yield* load();
  const changes = yield* actionChannel(changesHistory, buffers.sliding(1));
  yield* put(layoutsLoaded(loaded.history));
  let { stored } = loaded;

  if (loaded.damaged) {
    const [title, body] = [i18n.t("layout:damaged.title"), i18n.t("layout:damaged.body")];
    yield* put(alertRaised({ id: "layoutDamaged", title, body, tone: "warning", sound: null }));
    stored = yield* store(stored);
  }
  while (yield* take(changes)) stored = yield* store(stored);
}

function* offerUndo() {
  yield* takeEvery(replacesSomething, function* (action) {
    const text = i18n.t(layoutRestored.match(action) ? "layout:restored" : "layout:replaced");
    yield* put(noticeShown({ text, offer: { label: i18n.t("undo"), action: editUndone() } }));
  });
  // After another step, the offer would undo that step instead.
  yield* takeEvery(movesOn, function* () {
    const offer = yield* select((state: RootState) => state.alerts.notice?.offer);
    if (editUndone.match(offer?.action)) yield* put(noticeHidden());
  });
}

const pagePreference = definePreference("cockpitPage", z.int().min(0), 0);

/** After a kill in flight, the pilot gets back the page that was showing. */
function* keepPage() {
  yield* takeEvery(pageShown, function* ({ payload }) {
    yield* put(pagePreference.set(payload));
  });
  yield* takeEvery(recordingOpened, function* ({ payload: { cause } }) {
    if (cause === "recovered") yield* put(pageShown(yield* select(pagePreference.select)));
    else
      yield* put(pagePreference.set(yield* select((state: RootState) => state.layout.pageIndex)));
  });
}

export const layoutReducers = { layout: layoutReducer };
export const layoutSagas = [keepLayoutsStored, offerUndo, keepPage];
