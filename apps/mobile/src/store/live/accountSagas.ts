import { i18n } from "@packages/i18n/i18n";
import { signInSchema } from "@packages/types/account";
import { languageSchema } from "@packages/types/language";
import { channel } from "redux-saga";
import { call, put, select, take, takeEvery } from "typed-redux-saga";

import { api } from "@/api/client";
import { actingAs, bearer, type Credentials, credentialKeeper } from "@/api/credentials";
import { liveQueueRepository } from "@/repositories/liveQueueRepository";
import { uploadRepository } from "@/repositories/uploadRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { serverPreference, unitsPreference } from "../preferences/appPreferences";
import { type Account, accountPreference, selectAccount } from "./account";
import { chanceToSend, signedOut } from "./liveSlice";
import { tokenVault } from "./tokenVault";

const tokenLosses = channel<true>();

async function credentialsOf(account: Account | null): Promise<Credentials | null> {
  if (!account) return null;
  const stored = await tokenVault.read();
  // A restored backup brings the account without its token.
  if (!stored) tokenLosses.put(true);
  return stored?.server === account.server && stored.userId === account.user.id ? stored : null;
}

/** A refusal of a token that has been replaced since says nothing of the present one. */
async function onRefused(authorization: string): Promise<void> {
  const stored = await tokenVault.read().catch(() => null);
  if (stored && bearer(stored) === authorization) tokenLosses.put(true);
}

export function* keepCredentials() {
  credentialKeeper.onRefused = onRefused;
  for (;;) {
    const account = yield* select(selectAccount);
    credentialKeeper.current = () => credentialsOf(account);
    yield* put(chanceToSend());
    yield* take([accountPreference.changed, serverPreference.changed]);
  }
}

export function* signOutWhenAsked() {
  yield* takeEvery(tokenLosses, function* () {
    if (yield* select(accountPreference.select)) yield* put(signedOut("expired"));
  });
  yield* takeEvery(signedOut, function* ({ payload: cause }) {
    const account = yield* select(accountPreference.select);
    yield* put(accountPreference.set(null));
    if (cause === "expired") yield* put(noticeShown({ text: i18n.t("account:expired") }));
    const forgetting = [tokenVault.clear()];
    if (account && cause === "deleted") {
      const { id } = account.user;
      forgetting.push(uploadRepository.disown(id), liveQueueRepository.refuse(id));
    }
    yield* call(() => Promise.allSettled(forgetting));
  });
}

/** The phone's settings go to the profile; the name and link, which another phone may change, come back. */
export function* syncProfile(credentials: Credentials) {
  const before = yield* select(selectAccount);
  if (before?.user.id !== credentials.userId) return;
  const settings = {
    liveDefault: before.user.liveDefault,
    units: yield* select(unitsPreference.select),
    language: languageSchema.safeParse(i18n.language).data,
  };
  yield* call(() => api.patch("/account", settings, actingAs(credentials)));
  const { data } = yield* call(() => api.post("/auth/refresh", {}, actingAs(credentials)));
  const { token, user } = signInSchema.parse(data);

  const stored = yield* call(tokenVault.read);
  if (stored !== credentials || (yield* select(selectAccount)) !== before) return;
  yield* call(tokenVault.write, { ...credentials, token });
  if (
    user.displayName !== before.user.displayName ||
    user.privateToken !== before.user.privateToken
  ) {
    yield* put(accountPreference.set({ ...before, user }));
  }
}
