import type { TaskId } from "@packages/domain/task/task";
import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { taskIds } from "@/testIds/tasks";
import { Button } from "../common/Button";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { TaskRow } from "./TaskRow";
import { useTasks } from "./useTasks";
import { useTaskWords } from "./useTaskWords";

/** Shows, chooses and clears the task of the next flight, or of the one under way. */
export function ActiveTaskRow() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const words = useTaskWords();
  const { data: tasks = [], activeId, setActiveId } = useTasks();
  const [choosing, setChoosing] = useState(false);
  const active = tasks.find(({ id }) => id === activeId);

  function choose(id: TaskId | null): void {
    setChoosing(false);
    setActiveId(id);
  }

  return (
    <>
      <Row
        icon={Flag}
        title={active?.name ?? t("noTask")}
        detail={active ? words.summary(active) : t("choose")}
        testID={taskIds.active}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t("choose")} onClose={() => setChoosing(false)}>
          <Row
            title={t("noTask")}
            trailing={null}
            testID={taskIds.noTask}
            onPress={() => choose(null)}
          />
          {tasks.map((task) => (
            <TaskRow
              key={task.id}
              task={task}
              active={task === active}
              testID={taskIds.choice}
              onPress={() => choose(task.id)}
            />
          ))}
          <Button
            variant="secondary"
            icon={QrCode}
            label={t("import.title")}
            onPress={() => {
              setChoosing(false);
              navigation.navigate("TaskImport", { toFly: true });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
