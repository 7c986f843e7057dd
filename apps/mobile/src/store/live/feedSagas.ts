import { SECOND_MS } from "@packages/domain/time/durations";
import { call, put, select, takeEvery } from "typed-redux-saga";

import { holdAwake } from "../recording/holdAwake";
import { recordingClosed, recoveryEnded, sampleTracked } from "../recording/recordingSlice";
import { accountPreference, selectAccount } from "./account";
import { createLiveFeed, type Moment } from "./liveFeed";
import { type FeedStatus, feedChanged, holdLifted, positionsDue, signedOut } from "./liveSlice";

export const SEND_EVERY_MS = 5 * SECOND_MS;

export const liveFeed = createLiveFeed();

function selectMoment(state: RootState): Moment | null {
  const { flight, tracker } = state.recording;
  return flight && { flight, tracker, user: selectAccount(state)?.user ?? null };
}

function* report(work: Promise<FeedStatus>, sendNow: boolean) {
  // On a full disk the recorder raises the alarm, and the next fix tries again.
  const outcome = holdAwake(work.catch(() => null));
  if (sendNow) yield* put(positionsDue());
  const status = yield* call(() => outcome);
  const shown = yield* select((state: RootState) => state.live.feed);
  if (status && status !== shown) yield* put(feedChanged(status));
}

export function* feedLiveQueue() {
  let sentT = 0;

  yield* takeEvery(sampleTracked, function* ({ payload: { sample } }) {
    const moment = yield* select(selectMoment);
    if (!moment || sample.kind !== "fix") return;
    const isDue = Math.abs(sample.t - sentT) >= SEND_EVERY_MS && moment.flight.state !== "armed";
    if (isDue) sentT = sample.t;
    const sends = isDue && (moment.user?.liveDefault ?? "off") !== "off";
    yield* report(liveFeed.advance(moment, sample), sends);
  });

  yield* takeEvery([accountPreference.changed, holdLifted.match], function* (action) {
    const moment = yield* select(selectMoment);
    if (!moment) return;
    yield* report(
      holdLifted.match(action) ? liveFeed.liftHold(moment) : liveFeed.advance(moment),
      true,
    );
  });

  yield* takeEvery([recordingClosed, recoveryEnded, signedOut], function* (action) {
    if (signedOut.match(action) && action.payload === "expired") return;
    const open = recoveryEnded.match(action) ? yield* select(selectMoment) : null;
    yield* report(liveFeed.closeAllBut(open?.flight ?? null), true);
  });
}
