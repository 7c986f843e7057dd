import { carriedOver } from "@packages/domain/course/attempts";
import type { Task } from "@packages/domain/task/task";
import type { Flight } from "@packages/domain/track/flight";
import { call, put, select, takeEvery, takeLatest } from "typed-redux-saga";

import { taskRepository } from "@/repositories/taskRepository";
import { gliderTypePreference } from "../preferences/appPreferences";
import { holdAwake } from "../recording/holdAwake";
import {
  inputGiven,
  type RecordingState,
  recordingOpened,
  sampleTracked,
} from "../recording/recordingSlice";
import { activeTaskPreference, polarPreference, selectPolar } from "./taskPreferences";

const selectRecording = (state: { recording: RecordingState }) => state.recording;

function* givePolar() {
  const { flight } = yield* select(selectRecording);
  if (!flight || flight.kind === "session") return;
  yield* put(inputGiven({ kind: "polar", polar: yield* select(selectPolar) }));
}

/** A pilot who picks another task by mistake, and comes back, keeps what was achieved. */
async function achievedEarlier(task: Task, flight: Flight) {
  const course = await taskRepository.courseToResume(task, Date.now());
  const inThisFlight =
    flight.origin === "recorded" && (course?.reachedT.at(-1) ?? 0) >= flight.startedAt;
  return inThisFlight || flight.kind === "hikefly" ? course : undefined;
}

function* giveTask() {
  const task = yield* call(taskRepository.find, yield* select(activeTaskPreference.select));
  const { flight, tracker } = yield* select(selectRecording);
  const { progress } = tracker.course;
  if (!flight || flight.kind === "session" || (!task && !progress)) return;
  const resumed =
    task && progress?.task.id === task.id
      ? carriedOver(progress.attempts[0], progress.task, task)
      : task && tracker.fix && (yield* call(achievedEarlier, task, flight));
  yield* put(inputGiven({ kind: "task", task, resumed: resumed ?? undefined }));
  yield* call(givePolar);
}

function* givePolarIfUsed() {
  if ((yield* select(selectRecording)).tracker.course.progress) yield* call(givePolar);
}

/** A hike-and-fly day is armed with its own inputs. */
export function* supplyCourseInputs() {
  yield* takeEvery(recordingOpened, function* ({ payload: { cause, flight } }) {
    if (cause === "armed" && flight.kind === "flight") yield* call(giveTask);
  });
  yield* takeLatest(activeTaskPreference.changed, giveTask);
  yield* takeEvery([polarPreference.changed, gliderTypePreference.changed], givePolarIfUsed);
}

export function* rememberCourse() {
  yield* takeEvery(sampleTracked, ({ payload: { flight, tracker, events } }) => {
    const { progress } = tracker.course;
    if (!progress || flight.origin !== "recorded") return;
    if (!events.some(({ type }) => type === "turnpointReached")) return;
    return holdAwake(taskRepository.saveCourse(progress.task, progress.attempts[0]));
  });
}
