import { boundsOf } from "@packages/domain/geo/bounds";
import { outlinesOf } from "@packages/domain/task/outlines";
import type { Task } from "@packages/domain/task/task";
import { deadlineOf, gatesOf, taskOnDayOf } from "@packages/domain/task/taskDay";
import { planOf } from "@packages/domain/task/taskPlan";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DASHES } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import { taskIds } from "@/testIds/tasks";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { MapView } from "../map/MapView";
import { TaskLayers } from "./TaskLayers";
import { useTaskWords } from "./useTaskWords";

/** A map, the figures and the turnpoints, for a page that scrolls. */
export function TaskPreview({ task }: { task: Task }) {
  const { t } = useTranslation("tasks");
  const format = useFormat();
  const words = useTaskWords();
  const { route, cumulativeM, distanceM, first } = planOf(task);
  const bounds = useMemo(() => boundsOf(outlinesOf(task).flat()), [task]);
  const today = taskOnDayOf(task, Date.now());
  const gates = gatesOf(today).map((gate) => format.time(gate));
  const deadline = deadlineOf(today);
  const { value, unit } = format.distance(distanceM);

  return (
    <>
      <View className="gap-2">
        <View className="h-56 overflow-hidden rounded-2xl border border-line">
          {bounds && (
            <MapView interactive={false} camera={{ bounds, padding: 16 }} testID={taskIds.map}>
              <TaskLayers task={task} next={first} route={route} />
            </MapView>
          )}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Stat label={t("distance")} value={value} unit={unit} />
          <Stat label={t("role.start")} value={gates[0] ?? DASHES} />
          <Stat label={t("deadline")} value={deadline === null ? DASHES : format.time(deadline)} />
        </View>
        {gates.length > 1 && <Row title={t("gates")} detail={gates.join(", ")} />}
      </View>
      <Section title={t("turnpoints")}>
        {task.turnpoints
          .map(({ name }, index) => ({ name, index }))
          .map(({ name, index }) => (
            <Row
              key={index}
              title={name}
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
