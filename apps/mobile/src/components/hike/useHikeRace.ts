import { nextIndex } from "@packages/domain/course/progress";
import { planOf } from "@packages/domain/task/taskPlan";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { DASHES } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import { useInstrument } from "@/instruments/useInstrument";
import { alertDismissed } from "@/store/alerts/alertsSlice";
import { useAppSelector } from "@/store/hooks";
import { inputGiven } from "@/store/recording/recordingSlice";
import { COURSE_ALERTS, questions } from "@/store/tasks/courseAlerts";
import { useTaskWords } from "../tasks/useTaskWords";

export function useHikeRace() {
  const { t } = useTranslation("session");
  const dispatch = useDispatch();
  const format = useFormat();
  const words = useTaskWords();
  const race = useInstrument(({ tracker: { course, phase } }) => {
    const { progress, safety } = course;
    return {
      mode: phase.mode,
      alerted: safety?.alerted,
      checkInDue: safety?.checkInDue,
      task: progress?.task,
      reachedT: progress?.attempts[0].reachedT,
      next: progress ? nextIndex(progress) : 0,
      late: progress?.late,
      board: progress?.board ?? "far",
      signed: progress?.boardConfirmed,
      remaining: format.distance(progress?.remainingM ?? null).text,
      deadline: progress?.deadlineT ? format.time(progress.deadlineT) : DASHES,
    };
  });
  const { task, reachedT, next, late, board, signed } = race;
  const signsNext = task?.turnpoints[next]?.kind === "landSign" && !late;

  // This screen has the button itself, and the card would repeat it.
  const cardShown = useAppSelector(({ alerts }) =>
    alerts.raised.some(({ id }) => id === COURSE_ALERTS.board),
  );
  useFocusEffect(
    useCallback(() => {
      if (cardShown) dispatch(alertDismissed(COURSE_ALERTS.board));
    }, [cardShown, dispatch]),
  );

  const lateOnCard = useAppSelector(({ alerts }) =>
    alerts.raised.some(({ id }) => id === COURSE_ALERTS.deadline),
  );
  const step = signsNext ? t(`race.${signed ? "signed" : board}`) : null;

  function stateOf(index: number): string | null {
    const achievedT = reachedT?.[index];
    if (achievedT !== undefined) return t("race.achieved", { time: format.time(achievedT) });
    if (late) return t("race.missed");
    if (index !== next) return null;
    return step ?? t("race.next");
  }

  const turnpoints = task?.turnpoints
    .map(({ name }, index) => ({
      index,
      name,
      detail: [words.turnpoint(task, index), stateOf(index)].filter(Boolean).join("\n"),
    }))
    .slice(planOf(task).first);

  return {
    ...race,
    turnpoints,
    signsNext,
    step,
    lateOnCard,
    nextName: late ? undefined : task?.turnpoints[next]?.name,
    canConfirm: board !== "far" && !signed,
    confirm: () => dispatch(inputGiven({ kind: "board", index: next })),
    question: race.alerted ? questions.noMovement() : race.checkInDue && questions.checkInDue(),
  };
}
