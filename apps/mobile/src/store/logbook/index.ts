import { call, select, take, takeEvery } from "typed-redux-saga";

import { changeChannel } from "@/db/changeChannel";
import { announceChange } from "@/db/changes";
import { database } from "@/db/database";
import { FLIGHTS } from "@/repositories/flightRepository";
import { LOGBOOK, logbookRepository } from "@/repositories/logbookRepository";
import { gliderNamePreference } from "@/store/preferences/appPreferences";
import { recordingClosed } from "@/store/recording/recordingSlice";
import { batchAnnouncer } from "./batchAnnouncer";
import { logbookSlice } from "./logbookSlice";
import { noteHeight } from "./noteHeight";
import { scoreOf } from "./scoring";

/** A recording needs the processor and the battery, and an import should finish first. */
const isBusy = ({ recording, logbook }: RootState) =>
  recording.flight !== null || logbook.progress !== null;

function* scoreUnscored() {
  const announcer = batchAnnouncer(LOGBOOK);
  for (const id of yield* call(logbookRepository.unscoredIds)) {
    if (yield* select(isBusy)) break;
    yield* call(() => scoreOf(id).catch(console.error));
    announcer.changed();
  }
  announcer.flush();
}

function* keepScores() {
  const changes = changeChannel(FLIGHTS);
  try {
    for (;;) {
      while (yield* select(isBusy)) yield* take("*");
      yield* call(scoreUnscored);
      if (!(yield* select(isBusy))) yield* take(changes);
    }
  } finally {
    changes.close();
  }
}

/** A flight keeps the glider that it was flown with, whatever the pilot flies later. */
function* noteGliders() {
  yield* takeEvery(recordingClosed, function* ({ payload }) {
    const glider = yield* select(gliderNamePreference.select);
    if (!glider) return;
    yield* call(() => logbookRepository.fillDetails(database, payload.flight.id, { glider }));
    announceChange(LOGBOOK);
  });
}

export const logbookReducers = { logbook: logbookSlice.reducer };
export const logbookSagas = [keepScores, noteGliders, noteHeight];
