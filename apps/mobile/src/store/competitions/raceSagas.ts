import type { CourseEvent } from "@packages/domain/course/courseEvent";
import type { UserId } from "@packages/domain/live/ids";
import type { TaskId } from "@packages/domain/task/task";
import { deadlineOf, isoTime } from "@packages/domain/task/taskDay";
import type { TrackerEvent } from "@packages/domain/tracker/tracker";
import { SAFETY_STATES } from "@packages/types/messenger";
import { call, put, select, takeEvery, takeLatest } from "typed-redux-saga";

import { competitionRepository } from "@/repositories/competitionRepository";
import { holdAwake } from "../recording/holdAwake";
import { inputGiven, recordingOpened, sampleTracked } from "../recording/recordingSlice";
import { selectUserId } from "./connectionSagas";
import { storeDraft } from "./drafts";
import { competitionRevised, draftStored } from "./messengerSlice";

type SafetyEvent = Extract<CourseEvent, { place: unknown }>;

const isSafetyEvent = (event: TrackerEvent): event is SafetyEvent =>
  SAFETY_STATES.some((state) => state === event.type);

/** Compares deadlines, so a reopening also holds when it came while the recording was down. */
export function* followDeadline() {
  yield* takeLatest([competitionRevised, recordingOpened], function* () {
    const userId = yield* select(selectUserId);
    const { progress } = yield* select((state: RootState) => state.recording.tracker.course);
    if (!userId || !progress) return;
    const taskId = progress.task.id;
    const competition = yield* call(competitionRepository.withTask, userId, taskId);
    const published = competition?.tasks.find(({ id }) => id === taskId);
    const deadlineT = published && deadlineOf(published);
    if (deadlineT && deadlineT !== progress.deadlineT) {
      yield* put(inputGiven({ kind: "reopen", taskId, deadlineT }));
    }
  });
}

async function storeReports(userId: UserId, taskId: TaskId, events: SafetyEvent[]) {
  const competition = await competitionRepository.withTask(userId, taskId);
  if (!competition) return;
  for (const { type: safety, t, place } of events) {
    const payload = { ...place, t: isoTime(t), safety };
    await storeDraft(userId, competition.id, { kind: "location", payload });
  }
}

export function* reportSafety() {
  yield* takeEvery(sampleTracked, function* ({ payload: { flight, tracker, events } }) {
    const reports = events.filter(isSafetyEvent);
    const taskId = tracker.course.progress?.task.id;
    if (reports.length === 0 || !taskId || flight.origin !== "recorded") return;
    const userId = yield* select(selectUserId);
    if (!userId) return;
    yield* call(() => holdAwake(storeReports(userId, taskId, reports)));
    yield* put(draftStored());
  });
}
