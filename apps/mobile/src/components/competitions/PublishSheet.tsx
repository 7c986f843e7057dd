import { type Task, type TaskId, taskIdSchema } from "@packages/domain/task/task";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServerCall } from "@/hooks/useServerCall";
import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Pending } from "../common/Pending";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { TaskRow } from "../tasks/TaskRow";
import { useTasks } from "../tasks/useTasks";

type Props = {
  title: string;
  /** Gets a copy of the chosen task, under an id of its own, and the id of the original. */
  publish: (task: Task, originalId: TaskId) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

export function PublishSheet({ title, publish, onClose, children }: Props) {
  const { t } = useTranslation("competitions");
  const { data: tasks, error, reload } = useTasks();
  const { run, fault } = useServerCall();
  // One id for the sheet, so that a second press or try publishes no second task.
  const [id] = useState<TaskId>(() => taskIdSchema.parse(randomUUID()));

  return (
    <Sheet title={title} onClose={onClose}>
      <FaultBanner fault={fault} />
      {children}
      {!tasks && <Pending error={error} reload={reload} />}
      {tasks?.length === 0 && <Text>{t("noLocalTasks")}</Text>}
      {tasks?.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          testID={ids.pickTask}
          onPress={() => run(() => publish({ ...task, id }, task.id).then(onClose))}
        />
      ))}
    </Sheet>
  );
}
