import { readBoards } from "@packages/domain/task/boards";
import { isTaskRule, type Task, taskIdSchema } from "@packages/domain/task/task";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { setIn, useFormik } from "formik";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useFormat } from "@/hooks/useFormat";
import { useNotice } from "@/hooks/useNotice";
import { usePreference } from "@/hooks/usePreference";
import { saveTask } from "@/repositories/taskRepository";
import { activeTaskPreference } from "@/store/tasks/taskPreferences";
import {
  hasThousandsMark,
  parseValues,
  type TaskValues,
  type TurnpointValues,
  valuesOf,
  withBoards,
} from "./taskForm";
import { refusalText } from "./taskSources";

export type TaskFormik = ReturnType<typeof useFormik<TaskValues>>;

export function useTaskForm(saved: Task | null) {
  const { t } = useTranslation(["tasks", "common"]);
  const navigation = useNavigation();
  const format = useFormat();
  const notify = useNotice();
  const [activeId, setActiveId] = usePreference(activeTaskPreference);
  const [id] = useState(() => taskIdSchema.parse(randomUUID()));
  const [initialValues] = useState(() => valuesOf(saved, format));
  const [stored, setStored] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [boardsError, setBoardsError] = useState<string | null>(null);

  function wording(issue: z.core.$ZodIssue): string {
    const rule: unknown = issue.code === "custom" && issue.params?.rule;
    if (isTaskRule(rule)) return t(`rule.${rule}`);
    if (typeof issue.input === "string" && hasThousandsMark(issue.input))
      return t("form.thousandsMark");
    return t(issue.input === "" ? "common:error.required" : "common:error.invalid");
  }

  const form = useFormik<TaskValues>({
    initialValues,
    validate: (values) =>
      (parseValues(values, id, saved, format).error?.issues ?? []).reduce((errors, issue) => {
        const path = issue.path[0] === "laterGates" ? "startTime" : issue.path.join(".");
        return setIn(errors, path === "turnpoints" ? "count" : path, wording(issue));
      }, {}),
    async onSubmit(values) {
      const { data: task } = parseValues(values, id, saved, format);
      if (!task) return;
      try {
        await saveTask(task);
      } catch {
        return notify(t("common:error.save"));
      }
      // Choosing it again hands the correction to a flight under way.
      if (task.id === activeId) setActiveId(task.id);
      setStored(true);
    },
  });

  usePreventRemove(form.dirty && !stored, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (stored) navigation.goBack();
  }, [stored, navigation]);

  const setTurnpoints = (turnpoints: TurnpointValues[]) =>
    form.setFieldValue("turnpoints", turnpoints);

  return {
    form,
    setTurnpoints,
    boardsError,
    cancel: () => navigation.goBack(),
    question: leaving && {
      stay: () => setLeaving(null),
      leave: () => navigation.dispatch(leaving),
    },
    async save() {
      await form.submitForm();
      if (Object.keys(await form.validateForm()).length > 0) notify(t("form.fix"));
    },
    async importBoards(text: Promise<string>) {
      try {
        const { turnpoints, found } = withBoards(
          form.values.turnpoints,
          readBoards(await text),
          format,
        );
        await setTurnpoints(turnpoints);
        setBoardsError(null);
        notify(t("form.boardsPlaced", { found }));
      } catch (error) {
        setBoardsError(refusalText(error));
      }
    },
  };
}
