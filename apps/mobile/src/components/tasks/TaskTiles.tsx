import { nextTarget, raceClock } from "@packages/domain/course/guidance";
import { isInGoal, nextIndex } from "@packages/domain/course/progress";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useInstrument } from "@/instruments/useInstrument";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";
import { useTile } from "../cockpit/tile/useTile";
import { WindArrow } from "../cockpit/tiles/symbols";
import { useFinalGlide } from "./useFinalGlide";

const ARROW_STEP_DEG = 5;
const ARROW_FROM_WIDTH = 120;

/** Words for when there is no turnpoint left to fly to. */
export function useIdleText(): string | null {
  const { t } = useTranslation("tasks");
  return useInstrument(({ tracker: { course } }) => {
    if (!course.progress) return t("noTask");
    return isInGoal(course.progress) ? t("reached.goal") : null;
  });
}

export function DistanceToNextTile() {
  const { t } = useTranslation(["tasks", "cockpit"]);
  const format = useFormat();
  const { unit, width } = useTile();
  const idle = useIdleText();
  const shown = useReading((tracker, nowT) => {
    const { progress } = tracker.course;
    const target = progress && hasFreshFix(tracker, nowT) ? nextTarget(progress) : null;
    const { trackDeg } = tracker.motion;
    const turnDeg = target && trackDeg !== null ? target.bearingDeg - trackDeg : null;
    const decimals = target && target.distanceM < 1000 ? 2 : 1;
    const toGoal = progress && target && format.distance(progress.remainingM, { unit }).text;
    return {
      ...format.distance(target?.distanceM ?? null, { unit, decimals }),
      name: progress?.task.turnpoints[nextIndex(progress)]?.name,
      footer: progress?.late ? t("late") : toGoal ? t("toGoal", { distance: toGoal }) : undefined,
      turnDeg: turnDeg === null ? null : Math.round(turnDeg / ARROW_STEP_DEG) * ARROW_STEP_DEG,
    };
  });
  const { turnDeg } = shown;

  return (
    <TileFrame label={shown.name ?? t("cockpit:tile.distanceToNext.name")} footer={shown.footer}>
      {idle ? (
        <TileMessage text={idle} />
      ) : (
        <TileValue
          value={shown.value}
          unit={shown.unit}
          symbol={
            turnDeg !== null && width >= ARROW_FROM_WIDTH
              ? (size, color) => <WindArrow size={size} color={color} fromDeg={turnDeg + 180} />
              : undefined
          }
        />
      )}
    </TileFrame>
  );
}

export function StartCountdownTile() {
  const { t } = useTranslation(["tasks", "cockpit"]);
  const format = useFormat();
  const { hasTask, stage, value } = useReading(({ course: { progress } }, nowT) => {
    const clock = progress && raceClock(progress, nowT);
    const waiting = clock?.stage === "countdown";
    // Rounded up, so that it never shows zero before the gate.
    const ms = clock && (waiting ? Math.ceil(clock.ms / SECOND_MS) * SECOND_MS : clock.ms);
    const time = format.duration(ms, true).replace(/^0:/, "");
    return { hasTask: progress !== null, stage: clock?.stage, value: waiting ? `−${time}` : time };
  });
  const label =
    stage === "racing"
      ? "raceTime"
      : stage === "open"
        ? "startOpen"
        : "cockpit:tile.startCountdown.name";

  return (
    <TileFrame label={t(label)} tone={stage === "open" ? "good" : "plain"}>
      {hasTask ? <TileValue value={value} /> : <TileMessage text={t("noTask")} />}
    </TileFrame>
  );
}

export function FinalGlideTile() {
  const { t } = useTranslation("cockpit");
  const idle = useIdleText();
  const { value, unit, basis, reaches } = useFinalGlide(useTile().unit);
  return (
    <TileFrame label={t("tile.finalGlide.name")} footer={basis} tone={reaches ? "good" : "plain"}>
      {idle ? <TileMessage text={idle} /> : <TileValue value={value} unit={unit} />}
    </TileFrame>
  );
}
