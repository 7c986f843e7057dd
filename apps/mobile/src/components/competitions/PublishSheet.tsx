import { type Task, type TaskId, taskIdSchema } from "@packages/domain/task/task";
import { randomUUID } from "expo-crypto";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServerCall } from "@/hooks/useServerCall";
import { competitionIds as ids } from "@/testIds/competitions";
import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { FaultBanner } from "../account/FaultBanner";
import { CancelOr } from "../common/CancelOr";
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
  const { run, busy, fault } = useServerCall();
  const colors = useColors();
  const [chosenId, setChosenId] = useState<TaskId | null>(null);
  const chosen = tasks?.find((task) => task.id === chosenId);
  // One id for the sheet, so that a second press or try publishes no second task.
  const [id] = useState<TaskId>(() => taskIdSchema.parse(randomUUID()));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <CancelOr
          label={t("publishNow")}
          disabled={!chosen}
          busy={busy}
          testID={ids.confirmPublish}
          onCancel={onClose}
          onPress={() => chosen && run(() => publish({ ...chosen, id }, chosen.id).then(onClose))}
        />
      }
    >
      <FaultBanner fault={fault} />
      {children}
      {!tasks && <Pending error={error} reload={reload} />}
      {tasks?.length === 0 && <Text>{t("noLocalTasks")}</Text>}
      {tasks?.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          testID={ids.pickTask}
          className={cn(task === chosen && "border-accent bg-accentSoft")}
          trailing={
            task === chosen ? (
              <CircleCheck size={22} color={colors.accentInk} />
            ) : (
              <Circle size={22} color={colors.muted} />
            )
          }
          onPress={() => setChosenId(task.id)}
        />
      ))}
    </Sheet>
  );
}
