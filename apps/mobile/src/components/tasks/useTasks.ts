import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { usePreference } from "@/hooks/usePreference";
import { TASKS, taskRepository } from "@/repositories/taskRepository";
import { activeTaskPreference } from "@/store/tasks/taskPreferences";

export function useTask(id: string | null) {
  return useLoaded(
    useCallback(() => taskRepository.find(id), [id]),
    TASKS,
  );
}

export function useTasks() {
  const [activeId, setActiveId] = usePreference(activeTaskPreference);
  return { ...useLoaded(taskRepository.all, TASKS), activeId, setActiveId };
}
