import { nextIndex } from "@packages/domain/course/progress";
import { unflatten } from "@packages/domain/task/earth";
import { touchesOf } from "@packages/domain/task/shortestRoute";
import { planOf } from "@packages/domain/task/taskPlan";
import { useMemo } from "react";

import { useInstrument } from "@/instruments/useInstrument";
import { TaskLayers } from "./TaskLayers";

export function TaskOverlay() {
  const { task, next, touch, spot } = useInstrument(({ tracker: { course } }) => ({
    task: course.progress?.task ?? null,
    next: course.progress ? nextIndex(course.progress) : 0,
    touch: course.progress?.way?.touch ?? null,
    spot: course.progress?.spot ?? null,
  }));
  const ahead = useMemo(
    () => (task ? touchesOf(touch).map((point) => unflatten(planOf(task).map, point)) : []),
    [task, touch],
  );
  const route = useMemo(() => (spot ? [spot, ...ahead] : ahead), [spot, ahead]);
  return <TaskLayers task={task} next={next} route={route} />;
}
