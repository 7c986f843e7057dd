import type { Progress } from "@packages/domain/course/progress";
import type { Safety } from "@packages/domain/course/safety";
import { planOf } from "@packages/domain/task/taskPlan";
import type { TrackerEvent } from "@packages/domain/tracker/tracker";
import { i18n } from "@packages/i18n/i18n";
import type { UnknownAction } from "@reduxjs/toolkit";
import { put, takeEvery } from "typed-redux-saga";

import { sound } from "@/platform/sound";
import { type Alert, alertDismissed, alertRaised, noticeShown } from "../alerts/alertsSlice";
import {
  inputGiven,
  recordingClosed,
  recordingOpened,
  sampleTracked,
} from "../recording/recordingSlice";

export const COURSE_ALERTS = {
  board: "course.board",
  deadline: "course.deadline",
  safety: "course.safety",
  prompt: "course.prompt",
};

const t = i18n.getFixedT(null, ["tasks", "session"]);
const WARNING = { tone: "warning", sound: "warning" } as const;

/** The card and the screens' own banners ask the same questions. */
export const questions = {
  noMovement: (): Alert => ({
    id: COURSE_ALERTS.safety,
    title: t("session:safety.noMovement"),
    body: t("session:safety.noMovementHint"),
    tone: "danger",
    sound: "alarm",
    offer: { label: t("session:safety.ok"), action: inputGiven({ kind: "checkIn" }) },
  }),
  checkInDue: (): Alert => ({
    ...WARNING,
    id: COURSE_ALERTS.safety,
    title: t("session:safety.checkInDue"),
    body: t("session:safety.checkInHint"),
    offer: { label: t("session:safety.checkIn"), action: inputGiven({ kind: "checkIn" }) },
  }),
  prompt: (paused: boolean): Alert => ({
    ...WARNING,
    id: COURSE_ALERTS.prompt,
    title: t(paused ? "session:paused" : "session:prompt"),
    body: t(paused ? "session:pausedHint" : "session:promptHint"),
    offer: { label: t("session:keepGoing"), action: inputGiven({ kind: "promptAnswer" }) },
  }),
};

function safetyQuestion(safety: Safety | null): Alert | null {
  if (safety?.alerted) return questions.noMovement();
  return safety?.checkInDue ? questions.checkInDue() : null;
}

function reachedText({ task }: Progress, index: number): string {
  const { start, ess } = planOf(task);
  if (index === task.turnpoints.length - 1) return t("reached.goal");
  if (index === start || index === ess) return t(index === ess ? "reached.ess" : "reached.start");
  return t("reached.turnpoint", { name: task.turnpoints[index]?.name });
}

function taskActions(event: TrackerEvent, progress: Progress): UnknownAction[] {
  switch (event.type) {
    case "turnpointReached":
      return [
        alertDismissed(COURSE_ALERTS.board),
        noticeShown({ text: reachedText(progress, event.index) }),
      ];
    case "goalTooLow":
      return [noticeShown({ text: t("goalTooLow") })];
    case "boardNear": {
      const action = inputGiven({ kind: "board", index: event.index });
      const title = progress.task.turnpoints[event.index]?.name ?? "";
      const offer = { label: t("session:race.confirm"), action };
      const body = t("session:race.signHint");
      return [
        alertRaised({ id: COURSE_ALERTS.board, title, body, tone: "info", sound: "chime", offer }),
      ];
    }
    case "deadlinePassed": {
      const words = { title: t("late"), body: t("lateHint") };
      return [
        alertDismissed(COURSE_ALERTS.board),
        alertRaised({ ...WARNING, ...words, id: COURSE_ALERTS.deadline }),
      ];
    }
    case "taskReopened":
      return [alertDismissed(COURSE_ALERTS.deadline)];
    default:
      return [];
  }
}

export function* announceCourse() {
  yield* takeEvery(sampleTracked, function* ({ payload: { sample, tracker, events } }) {
    const { progress, safety, session } = tracker.course;
    if (sample.kind === "promptAnswer") yield* put(alertDismissed(COURSE_ALERTS.prompt));
    for (const event of events) {
      switch (event.type) {
        case "noMovement":
          yield* put(alertRaised(questions.noMovement()));
          break;
        case "checkInDue":
        case "movingAgain":
          // An unanswered alarm is not replaced by the milder question.
          if (safety?.alerted) break;
          yield* put(
            safety?.checkInDue
              ? alertRaised(questions.checkInDue())
              : alertDismissed(COURSE_ALERTS.safety),
          );
          break;
        case "okGiven":
        case "checkedIn":
          yield* put(alertDismissed(COURSE_ALERTS.safety));
          break;
        case "promptDue":
        case "counterPaused":
          yield* put(alertRaised(questions.prompt(session?.paused ?? false)));
          break;
        case "midAirWarning":
          yield* put(noticeShown({ text: t("session:midAir") }));
          break;
        default:
          for (const action of progress ? taskActions(event, progress) : []) yield* put(action);
      }
    }
    if (events.some(({ type }) => type === "turnpointReached" || type === "touch")) {
      sound.play("chime").catch(() => {});
    }
  });
  // A kill of the app must not silence an unanswered alarm.
  yield* takeEvery(recordingOpened, function* ({ payload: { tracker } }) {
    const question = safetyQuestion(tracker.course.safety);
    if (question) yield* put(alertRaised(question));
  });
  yield* takeEvery(recordingClosed, function* () {
    for (const id of Object.values(COURSE_ALERTS)) yield* put(alertDismissed(id));
  });
}
