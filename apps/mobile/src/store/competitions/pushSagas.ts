import type { UserId } from "@packages/domain/live/ids";
import { i18n } from "@packages/i18n/i18n";
import type { Push } from "@packages/platform/pushGate";
import { isSafetyReport, type Message } from "@packages/types/messenger";
import { buffers, eventChannel } from "redux-saga";
import { call, put, select, takeEvery } from "typed-redux-saga";

import { formatFor } from "@/format/format";
import { navigationRef } from "@/navigation/navigationRef";
import { localPushGate } from "@/platform/localPushGate";
import { notifications } from "@/platform/notifications";
import { sound } from "@/platform/sound";
import { competitionRepository } from "@/repositories/competitionRepository";
import { alertRaised, noticeShown } from "../alerts/alertsSlice";
import { unitsPreference } from "../preferences/appPreferences";
import { glanceAt, isAlarming, messageText } from "./messageText";

/** A longer text would push the card's Dismiss button off a small screen. */
const GLANCE_LENGTH = 160;

/** Race direction and safety reports are pushed; the pilots' talk is not. */
export function* pushMessage(userId: UserId, message: Message) {
  if (message.authorId === userId || !(message.byOrganiser || isSafetyReport(message))) return;
  const competition = yield* call(competitionRepository.find, userId, message.competitionId);
  if (!competition || message.id <= competition.historyEnd) return;
  const format = formatFor(yield* select(unitsPreference.select), i18n.language);
  const text = messageText(message, competition, format);
  localPushGate.deliver({
    id: `${competition.id}.${message.id}`,
    title: glanceAt(isSafetyReport(message) ? `${message.author}: ${text}` : text, GLANCE_LENGTH),
    // With its time, since a missed alert may sound hours later.
    body: `${message.author} · ${format.dateTime(Date.parse(message.sentAt))}`,
    urgent: isAlarming(message),
  });
}

/** The system shows no banner over the open app, and a pilot in flight has it open. */
function* announceQuietly(push: Omit<Push, "urgent">) {
  const isReading =
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "Messenger";
  if (!isReading) yield* put(noticeShown({ text: push.title }));
  if (yield* select((state: RootState) => state.recording.flight))
    sound.play("chime").catch(() => {});
  yield* call(() => notifications.show(push).catch(() => {}));
}

export function* announcePushes() {
  const pushes = eventChannel<Push>(localPushGate.onReceive, buffers.expanding());
  yield* takeEvery(pushes, function* ({ urgent, ...push }) {
    if (urgent) yield* put(alertRaised({ ...push, tone: "danger", sound: "siren" }));
    else yield* call(announceQuietly, push);
  });
}
