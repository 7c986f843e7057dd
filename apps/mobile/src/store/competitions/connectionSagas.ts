import type { UserId } from "@packages/domain/live/ids";
import { SECOND_MS } from "@packages/domain/time/durations";
import { competitionSchema } from "@packages/types/competition";
import { buffers } from "redux-saga";
import { actionChannel, call, flush, race, select, take } from "typed-redux-saga";

import { api, ONE_TRY } from "@/api/client";
import { actingAs, type Credentials, credentialKeeper } from "@/api/credentials";
import { competitionRepository } from "@/repositories/competitionRepository";
import { waitMs } from "../devices/waitMs";
import { accountPreference, selectAccount } from "../live/account";
import { chanceToSend, signedOut } from "../live/liveSlice";
import { serverPreference } from "../preferences/appPreferences";
import { converse } from "./conversation";
import { competitionsWanted, draftStored } from "./messengerSlice";

const LONGEST_WAIT_MS = 30 * SECOND_MS;

const ACCOUNT_CHANGES = [accountPreference.changed, serverPreference.changed];

export const selectUserId = (state: Parameters<typeof selectAccount>[0]) =>
  selectAccount(state)?.user.id;

/** A phone that knows of none asks, since the pilot may have joined on another. */
async function hasCompetitions(credentials: Credentials): Promise<boolean> {
  if ((await competitionRepository.known(credentials.userId)).length > 0) return true;
  const { data } = await api.get("/competitions", { ...actingAs(credentials), ...ONE_TRY });
  const competitions = competitionSchema.array().parse(data);
  for (const each of competitions) await competitionRepository.keep(credentials.userId, each);
  return competitions.length > 0;
}

function* userChange(from: UserId | undefined) {
  while ((yield* select(selectUserId)) === from) yield* take(ACCOUNT_CHANGES);
}

/** Resolves to whether to try again. A pilot in no competition keeps no socket open. */
function* connect(onHealthy: () => void) {
  try {
    const credentials = yield* call(() => credentialKeeper.current());
    if (!credentials || !(yield* call(hasCompetitions, credentials))) return false;
    yield* race([call(converse, credentials, onHealthy), call(userChange, credentials.userId)]);
  } catch {
    // The keychain, the network and the storage can each be back by the next try.
  }
  return true;
}

export function* keepConnected() {
  const chances = yield* actionChannel(
    [chanceToSend, competitionsWanted, draftStored],
    buffers.sliding(1),
  );
  let failures = 0;
  for (;;) {
    yield* flush(chances);
    const tryAgain = yield* call(connect, () => {
      failures = 0;
    });
    // The spread keeps a whole field from returning at once to a restarted server.
    const backoffMs = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** failures++);
    const retry = tryAgain ? [call(waitMs, backoffMs * (0.5 + Math.random() / 2))] : [];
    yield* race([take(chances), ...retry]);
  }
}

export function* forgetDeletedAccount() {
  for (let userId: UserId | undefined; ; ) {
    userId = (yield* select(selectUserId)) ?? userId;
    const action = yield* take([signedOut, ...ACCOUNT_CHANGES]);
    if (userId && signedOut.match(action) && action.payload === "deleted") {
      yield* call(competitionRepository.forget, userId);
    }
  }
}
