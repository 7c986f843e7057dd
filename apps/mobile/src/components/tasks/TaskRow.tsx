import type { Task } from "@packages/domain/task/task";
import { useTranslation } from "react-i18next";

import { Badge } from "../common/Badge";
import { Row } from "../common/Row";
import { useTaskWords } from "./useTaskWords";

type Props = { task: Task; active?: boolean; onPress: () => void; testID?: string };

export function TaskRow({ task, active, ...row }: Props) {
  const { t } = useTranslation("tasks");
  return (
    <Row
      {...row}
      title={task.name}
      detail={useTaskWords().summary(task)}
      trailing={active ? <Badge accent label={t("active")} /> : undefined}
    />
  );
}
