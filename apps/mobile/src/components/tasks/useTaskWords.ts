import type { Task } from "@packages/domain/task/task";
import { deadlineOf, gatesOf, taskOnDayOf } from "@packages/domain/task/taskDay";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";

export function useTaskWords() {
  const { t } = useTranslation("tasks");
  const format = useFormat();
  /** Radii are set in metres whatever the pilot's units. */
  const metres = (value: number) => format.altitude(value, { unit: "m" }).text;

  return {
    summary(task: Task): string {
      const [gate] = gatesOf(taskOnDayOf(task, Date.now()));
      const when = task.anyDay ? format.time : format.dateTime;
      const lastDay = task.anyDay ? null : deadlineOf(task);
      const time = gate === undefined ? lastDay !== null && format.date(lastDay) : when(gate);
      return joined(t(`type.${task.type}`), time);
    },

    turnpoint(task: Task, index: number): string {
      const turnpoint = task.turnpoints[index];
      if (!turnpoint) return "";
      const { role, kind, radius, boardCode } = turnpoint;
      const isGoal = index === task.turnpoints.length - 1;
      const altitude = format.altitude(task.goalAlt).text;
      return joined(
        role !== "turn" && t(`role.${role}`),
        isGoal && t("role.goal"),
        isGoal && task.goal === "line"
          ? t("lineLength", { length: metres(2 * radius) })
          : metres(radius),
        isGoal && task.goalAlt !== null && t("atLeast", { altitude }),
        kind === "landSign" && t("kind.landSign"),
        kind === "landSign" && boardCode && t("board", { code: boardCode }),
      );
    },
  };
}
