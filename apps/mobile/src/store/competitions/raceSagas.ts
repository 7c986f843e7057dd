import type { CourseEvent } from "@packages/domain/course/courseEvent";
import type { UserId } from "@packages/domain/live/ids";
import { type Task, taskSchema } from "@packages/domain/task/task";
import { deadlineOf, isoTime } from "@packages/domain/task/taskDay";
import type { TrackerEvent } from "@packages/domain/tracker/tracker";
import { i18n } from "@packages/i18n/i18n";
import { SAFETY_STATES } from "@packages/types/messenger";
import type { Action } from "@reduxjs/toolkit";
import { call, put, select, takeEvery, takeLatest } from "typed-redux-saga";

import { competitionRepository } from "@/repositories/competitionRepository";
import { taskRepository } from "@/repositories/taskRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { holdAwake } from "../recording/holdAwake";
import { inputGiven, recordingOpened, sampleTracked } from "../recording/recordingSlice";
import { activeTaskPreference } from "../tasks/taskPreferences";
import { selectUserId } from "./connectionSagas";
import { storeDraft } from "./drafts";
import { competitionRevised, draftStored } from "./messengerSlice";

type SafetyEvent = Extract<CourseEvent, { place: unknown }>;

const isSafetyEvent = (event: TrackerEvent): event is SafetyEvent =>
  SAFETY_STATES.some((state) => state === event.type);

const selectProgress = (state: RootState) => state.recording.tracker.course.progress;

/** The deadline is checked again as it passes, since a copy has its own until its first fix. */
function bearsOnDeadline(action: Action): boolean {
  if (!sampleTracked.match(action)) return false;
  const { sample, events } = action.payload;
  return sample.kind === "task" || events.some(({ type }) => type === "deadlinePassed");
}

/** Compares deadlines, so a reopening also holds when it came while the recording was down. */
export function* followDeadline() {
  yield* takeLatest([competitionRevised, recordingOpened, bearsOnDeadline], function* () {
    const userId = yield* select(selectUserId);
    const progress = yield* select(selectProgress);
    if (!userId || !progress) return;
    const published = yield* call(() =>
      holdAwake(competitionRepository.publishing(userId, progress.task, Date.now())),
    );
    const deadlineT = published && deadlineOf(published.task);
    if (deadlineT && deadlineT !== progress.deadlineT) {
      yield* put(inputGiven({ kind: "reopen", taskId: progress.task.id, deadlineT }));
    }
  });
}

/** Tasks are corrected on launch, when many pilots are recording already. */
export function* followCorrection() {
  yield* takeLatest(competitionRevised, function* () {
    const flown = (yield* select(selectProgress))?.task;
    if (!flown || flown.anyDay) return;
    const saved = yield* call(taskRepository.find, flown.id);
    const course = (task: Task) => JSON.stringify(taskSchema.parse({ ...task, deadline: null }));
    if (saved && course(saved) !== course(flown)) {
      yield* put(activeTaskPreference.set(saved.id));
      yield* put(noticeShown({ text: i18n.t("competitions:corrected") }));
    }
  });
}

async function storeReports(userId: UserId, flown: Task, events: SafetyEvent[]) {
  for (const { type: safety, t, place } of events) {
    const published = await competitionRepository.publishing(userId, flown, t);
    const payload = { ...place, t: isoTime(t), safety };
    if (published)
      await storeDraft(userId, published.competition.id, { kind: "location", payload });
  }
}

export function* reportSafety() {
  yield* takeEvery(sampleTracked, function* ({ payload: { flight, tracker, events } }) {
    const reports = events.filter(isSafetyEvent);
    const task = tracker.course.progress?.task;
    if (reports.length === 0 || !task || flight.origin !== "recorded") return;
    const userId = yield* select(selectUserId);
    if (!userId) return;
    yield* call(() => holdAwake(storeReports(userId, task, reports)));
    yield* put(draftStored());
  });
}
