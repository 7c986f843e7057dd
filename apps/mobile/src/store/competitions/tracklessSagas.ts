import { competitionIdSchema } from "@packages/domain/competition/ids";
import { isLaunchWithoutFix } from "@packages/domain/competition/taskWindow";
import { userIdSchema } from "@packages/domain/live/ids";
import { taskIdSchema } from "@packages/domain/task/task";
import { i18n } from "@packages/i18n/i18n";
import { buffers } from "redux-saga";
import { actionChannel, call, put, select, take, takeEvery } from "typed-redux-saga";
import * as z from "zod";

import { competitionApi } from "@/api/competitionApi";
import { statusOf } from "@/api/refusal";
import { competitionRepository } from "@/repositories/competitionRepository";
import { taskRepository } from "@/repositories/taskRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { definePreference } from "../preferences/definePreference";
import { recordingClosed } from "../recording/recordingSlice";
import { selectUserId } from "./connectionSagas";
import { connectionChanged } from "./messengerSlice";

const entrySchema = z.object({
  userId: userIdSchema,
  competitionId: competitionIdSchema,
  taskId: taskIdSchema,
});
type Entry = z.infer<typeof entrySchema>;

/** Entries that the server has not had yet. */
const unsent = definePreference("tracklessEntries", z.array(entrySchema), []);

/** A recording without a fix leaves nothing to upload, so the pilot is entered without one. */
export function* enterWithoutFixes() {
  yield* takeEvery(recordingClosed, function* ({ payload: { flight, cause } }) {
    const userId = yield* select(selectUserId);
    if (!userId || cause !== "empty" || flight.origin !== "recorded") return;
    const flown = yield* call(taskRepository.find, flight.taskId);
    const { startedAt } = flight;
    const found =
      flown && (yield* call(competitionRepository.publishing, userId, flown, startedAt));
    if (!found || !isLaunchWithoutFix(found.task, flight, Date.now())) return;
    const entry = { userId, competitionId: found.competition.id, taskId: found.task.id };
    yield* put(unsent.set([...(yield* select(unsent.select)), entry]));
    yield* put(noticeShown({ text: i18n.t("competitions:results.noFixes") }));
  });
}

/** Resolves to whether there is nothing left to try. */
const send = ({ competitionId, taskId, userId }: Entry) =>
  competitionApi.markTrackless(competitionId, taskId, userId).then(
    () => true,
    (error) => statusOf(error) === 404,
  );

export function* sendTrackless() {
  const chances = yield* actionChannel([connectionChanged, unsent.changed], buffers.sliding(1));
  for (;;) {
    yield* take(chances);
    if (!(yield* select((state: RootState) => state.messenger.connected))) continue;
    for (const entry of yield* select(unsent.select)) {
      if (entry.userId !== (yield* select(selectUserId)) || !(yield* call(send, entry))) continue;
      const left = yield* select(unsent.select);
      yield* put(unsent.set(left.filter(({ taskId }) => taskId !== entry.taskId)));
    }
  }
}
