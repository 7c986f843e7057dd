import { TURNPOINT_KINDS, TURNPOINT_ROLES } from "@packages/domain/task/task";
import { getIn } from "formik";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { taskIds } from "@/testIds/tasks";
import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { IconButton } from "../common/IconButton";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import type { TurnpointValues } from "./taskForm";
import type { TaskFormik } from "./useTaskForm";

/** The number pads have no minus sign. */
const SIGNED = { keyboardType: "numbers-and-punctuation" } as const;

type Props = {
  form: TaskFormik;
  turnpoint: TurnpointValues;
  index: number;
  onChange: (turnpoints: TurnpointValues[]) => void;
};

export function TurnpointFields({ form, turnpoint, index, onChange }: Props) {
  const { t } = useTranslation(["tasks", "common"]);
  const format = useFormat();
  const { turnpoints, type } = form.values;
  const others = turnpoints.filter((other) => other !== turnpoint);
  const path = (name: string) => `turnpoints.${index}.${name}`;
  const field = (name: string) => ({ form, name: path(name), testID: taskIds.field(path(name)) });
  const isGoal = index === turnpoints.length - 1;
  const brokenRule: unknown = getIn(form.errors, path("role")) ?? getIn(form.errors, path("kind"));

  return (
    <Card className="gap-3 p-3">
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text variant="strong" className="flex-1 px-1">
          {isGoal ? t("role.goal") : t("form.turnpoint", { number: index + 1 })}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t("form.moveUp")}
          disabled={index === 0}
          onPress={() =>
            onChange([...others.slice(0, index - 1), turnpoint, ...others.slice(index - 1)])
          }
        />
        <IconButton
          icon={Trash}
          label={t("common:delete")}
          disabled={others.length < 2}
          onPress={() => onChange(others)}
        />
      </View>
      <Field {...field("name")} label={t("form.name")} />
      <View className="flex-row gap-3">
        <Field {...field("lat")} {...SIGNED} label={t("form.lat")} className="flex-1" />
        <Field {...field("lon")} {...SIGNED} label={t("form.lon")} className="flex-1" />
      </View>
      <View className="flex-row gap-3">
        <Field
          {...field("radius")}
          inputMode="decimal"
          label={t("form.radius")}
          className="flex-1"
        />
        <Field
          {...field("altitude")}
          {...SIGNED}
          label={t("form.altitude", { unit: format.unitLabel(format.units.altitude) })}
          className="flex-1"
        />
      </View>
      <Segmented
        choices={TURNPOINT_ROLES}
        value={turnpoint.role}
        labelOf={(role) => t(`role.${role}`)}
        onChange={(role) => form.setFieldValue(path("role"), role)}
        testID={taskIds.field(path("role"))}
      />
      {type === "hikefly" && (
        <Segmented
          choices={TURNPOINT_KINDS}
          value={turnpoint.kind}
          labelOf={(kind) => t(`kind.${kind}`)}
          onChange={(kind) => form.setFieldValue(path("kind"), kind)}
          testID={taskIds.field(path("kind"))}
        />
      )}
      {type === "hikefly" && turnpoint.kind === "landSign" && (
        <Field {...field("boardCode")} label={t("form.boardCode")} />
      )}
      {typeof brokenRule === "string" && (
        <Text variant="caption" role="alert" className="px-1 text-danger">
          {brokenRule}
        </Text>
      )}
    </Card>
  );
}
