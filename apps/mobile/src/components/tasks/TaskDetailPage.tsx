import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { useNotice } from "@/hooks/useNotice";
import { usePreference } from "@/hooks/usePreference";
import { useRouteParams } from "@/navigation/useRouteParams";
import { taskRepository } from "@/repositories/taskRepository";
import { activeTaskPreference } from "@/store/tasks/taskPreferences";
import { taskIds } from "@/testIds/tasks";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { TaskPreview } from "./TaskPreview";
import { useTask } from "./useTasks";
import { useTaskWords } from "./useTaskWords";

export function TaskDetailPage() {
  const { t } = useTranslation(["tasks", "common"]);
  const navigation = useNavigation();
  const notify = useNotice();
  const words = useTaskWords();
  const { id } = useRouteParams<"TaskDetail">();
  const { data: task, ...loading } = useTask(id);
  const [activeId, setActiveId] = usePreference(activeTaskPreference);
  if (!task) {
    return (
      <Page title={t("task")}>
        {task === null ? <EmptyState icon={Flag} title={t("missing")} /> : <Pending {...loading} />}
      </Page>
    );
  }

  const active = activeId === task.id;
  return (
    <Page
      title={task.name}
      subtitle={words.summary(task)}
      actions={
        <IconButton
          icon={Pencil}
          label={t("common:edit")}
          testID={taskIds.edit}
          onPress={() => navigation.navigate("TaskEdit", { id })}
        />
      }
      footer={
        <Button
          variant={active ? "secondary" : "primary"}
          label={t(active ? "deactivate" : "activate")}
          className="flex-1"
          testID={taskIds.fly}
          onPress={() => {
            setActiveId(active ? null : task.id);
            if (!active) navigation.navigate("Home", { screen: "fly" }, { pop: true });
          }}
        />
      }
    >
      <TaskPreview task={task} />
      <DeleteButton
        testID={taskIds.delete}
        onDelete={() =>
          taskRepository.remove(id).then(navigation.goBack, () => notify(t("common:error.save")))
        }
      />
    </Page>
  );
}
