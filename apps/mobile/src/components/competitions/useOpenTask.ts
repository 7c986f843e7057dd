import type { Task } from "@packages/domain/task/task";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useNotice } from "@/hooks/useNotice";
import { saveTask } from "@/repositories/taskRepository";

/** Saves a published task or route in the Local list, and opens it there. */
export function useOpenTask(): (task: Task) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notify = useNotice();
  return (task) =>
    void saveTask(task).then(
      () => navigation.navigate("TaskDetail", { id: task.id }),
      () => notify(t("error.save")),
    );
}
