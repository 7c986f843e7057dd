import dayjs from "dayjs";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { TASKS, taskRepository } from "@/repositories/taskRepository";
import { useAppSelector } from "@/store/hooks";
import { armRequested, type UntimedInput } from "@/store/recording/recordingSlice";
import { activeTaskPreference, selectPolar } from "@/store/tasks/taskPreferences";

export const SAFETY_CHECKS = ["gear", "weather", "battery", "kit", "contact"] as const;

async function loadDay(taskId: string | null) {
  const task = await taskRepository.find(taskId);
  const course = task ? await taskRepository.courseToResume(task, Date.now()) : undefined;
  return { task, course, priorFixT: await taskRepository.priorFixT() };
}

export function useHikeStart() {
  const dispatch = useDispatch();
  const taskId = useAppSelector(activeTaskPreference.select);
  const polar = useAppSelector(selectPolar);
  const { data: day } = useLoaded(
    useCallback(() => loadDay(taskId), [taskId]),
    TASKS,
  );
  const [checked, setChecked] = useState<Record<string, boolean>>({});
  const [resume, setResume] = useState(true);

  function start(): void {
    if (!day) return;
    const { task, course, priorFixT } = day;
    const inputs: UntimedInput[] = [
      { kind: "task", task, resumed: resume ? course : undefined },
      { kind: "polar", polar },
    ];
    if (priorFixT !== null) {
      inputs.push({ kind: "priorFix", fixT: priorFixT, utcOffsetMin: dayjs().utcOffset() });
    }
    dispatch(armRequested({ kind: "hikefly", inputs }));
  }

  const checksLeft = SAFETY_CHECKS.filter((name) => !checked[name]).length;
  return {
    checked,
    checksLeft,
    check: (name: string, done: boolean) => setChecked({ ...checked, [name]: done }),
    lastAchieved: day?.course && day.task?.turnpoints[day.course.reachedT.length - 1]?.name,
    resume,
    setResume,
    ready: day !== undefined && checksLeft === 0,
    start,
  };
}
