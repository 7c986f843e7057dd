import type { Task } from "@packages/domain/task/task";
import { deadlineOf, gatesOf, taskOnDayOf } from "@packages/domain/task/taskDay";
import { planOf } from "@packages/domain/task/taskPlan";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DASHES } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import { taskIds } from "@/testIds/tasks";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { TaskMap } from "./TaskMap";
import { useTaskWords } from "./useTaskWords";

/** A map, the figures and the turnpoints, for a page that scrolls. */
export function TaskPreview({ task }: { task: Task }) {
  const { t } = useTranslation("tasks");
  const format = useFormat();
  const words = useTaskWords();
  const { cumulativeM, distanceM } = planOf(task);
  const today = taskOnDayOf(task, Date.now());
  const gates = gatesOf(today).map((gate) => format.time(gate));
  const deadline = deadlineOf(today);
  const { value, unit } = format.distance(distanceM);

  return (
    <>
      <View className="gap-2">
        <TaskMap task={task} />
        <View className="flex-row flex-wrap gap-2">
          <Stat label={t("distance")} value={value} unit={unit} />
          <Stat className="basis-20" label={t("role.start")} value={gates[0] ?? DASHES} />
          <Stat
            className="basis-20"
            label={t("deadline")}
            value={deadline === null ? DASHES : format.time(deadline)}
          />
        </View>
        {gates.length > 1 && <Row title={t("gates")} detail={gates.join(", ")} />}
      </View>
      <Section title={t("turnpoints")}>
        {task.turnpoints
          .map(({ name }, index) => ({ name, index }))
          .map(({ name, index }) => (
            <Row
              key={index}
              title={`${index + 1}. ${name}`}
              detail={words.turnpoint(task, index)}
              testID={taskIds.turnpoint}
              trailing={
                <Text tabular variant="caption">
                  {format.distance(cumulativeM[index] ?? null).text}
                </Text>
              }
            />
          ))}
      </Section>
    </>
  );
}
