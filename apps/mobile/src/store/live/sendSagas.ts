import { SECOND_MS } from "@packages/domain/time/durations";
import { i18n } from "@packages/i18n/i18n";
import { addNetworkStateListener } from "expo-network";
import { eventChannel } from "redux-saga";
import { call, put, select, takeEvery } from "typed-redux-saga";

import { type Credentials, credentialKeeper } from "@/api/credentials";
import { changeChannel } from "@/db/changeChannel";
import { mediaFiles } from "@/platform/mediaFiles";
import { watchVisibility } from "@/platform/visibility";
import { FLIGHTS } from "@/repositories/flightRepository";
import { uploadRepository } from "@/repositories/uploadRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { languagePreference, unitsPreference } from "../preferences/appPreferences";
import { holdAwake } from "../recording/holdAwake";
import { justEndedPreference } from "../recording/recordingPreferences";
import { flightBegan, recordingOpened, recoveryEnded } from "../recording/recordingSlice";
import { accountPreference, selectAccount } from "./account";
import { syncProfile } from "./accountSagas";
import { liveFeed, SEND_EVERY_MS } from "./feedSagas";
import { sendTitles, sendUploads } from "./flightTransfers";
import {
  chanceToSend,
  feedChanged,
  mediaQueued,
  positionsDue,
  sendingEnded,
  uploadRequested,
} from "./liveSlice";
import { runOn } from "./runOn";
import { sendNextMedia, sendPositions } from "./sendLive";

function whenSignedIn(job: (credentials: Credentials) => Generator<unknown, unknown>) {
  return function* () {
    const credentials = yield* call(() => credentialKeeper.current());
    if (credentials) yield* job(credentials);
    return undefined;
  };
}

async function sendQueued() {
  await liveFeed.settled();
  const credentials = await credentialKeeper.current();
  return credentials && sendPositions(credentials);
}

export function* keepSendingPositions() {
  yield* runOn([positionsDue.match, chanceToSend.match], function* () {
    let reachable = false;
    try {
      const sent = yield* call(() => holdAwake(sendQueued()));
      reachable = true;
      if (sent?.refused) {
        yield* put(feedChanged("off"));
        yield* put(noticeShown({ text: i18n.t("live:refused") }));
      }
      return sent?.inFlight ? SEND_EVERY_MS + SECOND_MS : undefined;
    } finally {
      const shown = yield* select((state: RootState) => state.live.reachable);
      if (shown !== reachable) yield* put(sendingEnded({ reachable }));
    }
  });
}

/** Apart from the positions, so that a slow clip never delays them. */
export function* keepSendingMedia() {
  yield* runOn(
    [mediaQueued.match, chanceToSend.match, sendingEnded.match],
    whenSignedIn(function* (credentials) {
      for (;;) {
        const outcome = yield* call(sendNextMedia, credentials, mediaFiles);
        if (!outcome) return;
        if (outcome === "pinned") yield* put(positionsDue());
        else yield* put(noticeShown({ text: i18n.t("live:capture.refused") }));
      }
    }),
    positionsDue.match,
  );
}

export function* keepUploading() {
  yield* runOn(
    [uploadRequested.match, chanceToSend.match],
    whenSignedIn(function* (credentials) {
      const refusals = yield* call(sendUploads, credentials);
      if (refusals > 0) yield* put(noticeShown({ text: i18n.t("live:upload.state.refused") }));
      yield* call(sendTitles, credentials);
    }),
  );
}

export function* watchForRenames() {
  yield* takeEvery(changeChannel(FLIGHTS), function* () {
    yield* put(uploadRequested());
  });
}

export function* keepProfile() {
  const changes = [accountPreference, unitsPreference, languagePreference];
  yield* runOn(
    changes.map(({ changed }) => changed),
    whenSignedIn(syncProfile),
  );
}

export function* expectUploads() {
  yield* takeEvery([flightBegan, recordingOpened, recoveryEnded], function* (action) {
    const { flight } = yield* select((state: RootState) => state.recording);
    const userId = (yield* select(selectAccount))?.user.id ?? null;
    const inSheet = recoveryEnded.match(action) ? yield* select(justEndedPreference.select) : null;
    const writes = [uploadRepository.settleUnanswered(flight?.id ?? inSheet)];
    if (flight?.origin === "recorded" && flight.state === "recording") {
      writes.push(uploadRepository.expect(flight.id, userId));
    }
    yield* call(() => holdAwake(Promise.allSettled(writes)));
    yield* put(uploadRequested());
  });
}

export function* watchForChances() {
  const chances = eventChannel<boolean>((emit) => {
    const network = addNetworkStateListener(({ isConnected }) => emit(isConnected === true));
    const stopWatching = watchVisibility(emit);
    return () => {
      network.remove();
      stopWatching();
    };
  });
  yield* takeEvery(chances, function* (isBack) {
    if (isBack) yield* put(chanceToSend());
  });
}
