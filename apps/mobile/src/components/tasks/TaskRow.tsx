import type { Task } from "@packages/domain/task/task";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { Badge } from "../common/Badge";
import { Row, type RowProps } from "../common/Row";
import { useTaskWords } from "./useTaskWords";

type Props = Pick<RowProps, "trailing" | "className" | "testID"> & {
  task: Task;
  author?: string;
  active?: boolean;
  onPress: () => void;
};

export function TaskRow({ task, author, active, trailing, ...row }: Props) {
  const { t } = useTranslation("tasks");
  return (
    <Row
      {...row}
      title={task.name}
      detail={joined(useTaskWords().summary(task), author)}
      trailing={active ? <Badge accent label={t("active")} /> : trailing}
    />
  );
}
