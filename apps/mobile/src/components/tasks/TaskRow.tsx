import type { Task } from "@packages/domain/task/task";
import { useTranslation } from "react-i18next";

import { Badge } from "../common/Badge";
import { Row, type RowProps } from "../common/Row";
import { useTaskWords } from "./useTaskWords";

type Props = Pick<RowProps, "trailing" | "className" | "testID"> & {
  task: Task;
  active?: boolean;
  onPress: () => void;
};

export function TaskRow({ task, active, trailing, ...row }: Props) {
  const { t } = useTranslation("tasks");
  return (
    <Row
      {...row}
      title={task.name}
      detail={useTaskWords().summary(task)}
      trailing={active ? <Badge accent label={t("active")} /> : trailing}
    />
  );
}
