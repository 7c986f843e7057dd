import type { Task } from "@packages/domain/task/task";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { taskRepository } from "@/repositories/taskRepository";
import { inputGiven } from "@/store/recording/recordingSlice";
import { hikeIds } from "@/testIds/tasks";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

/** Offered while an earlier recording of the day got further than this one. */
export function ResumeCourse({ task, next }: { task: Task; next: number }) {
  const { t } = useTranslation("session");
  const dispatch = useDispatch();
  const { data: resumed } = useLoaded(
    useCallback(() => taskRepository.courseToResume(task, Date.now()), [task]),
  );
  if (!resumed || resumed.reachedT.length <= next) return null;
  const name = task.turnpoints[resumed.reachedT.length - 1]?.name;

  return (
    <Banner text={t("start.resumeHint", { name })}>
      <Button
        large
        variant="secondary"
        label={t("start.resume")}
        testID={hikeIds.resumeNow}
        onPress={() => dispatch(inputGiven({ kind: "task", task, resumed }))}
      />
    </Banner>
  );
}
