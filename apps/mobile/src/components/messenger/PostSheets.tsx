import { nextTimeOfDay } from "@packages/domain/competition/taskWindow";
import type { Task } from "@packages/domain/task/task";
import { gatesOf, isDatedFor, isoTime } from "@packages/domain/task/taskDay";
import { driverCardSchema } from "@packages/types/messenger";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { messengerIds as ids } from "@/testIds/competitions";
import { CancelOr } from "../common/CancelOr";
import { Field, validateWith } from "../common/Field";
import { Segmented } from "../common/Segmented";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import type { Post } from "./useMessenger";

type Props = { post: Post; onClose: () => void };

function Buttons({ onClose, onSend }: { onClose: () => void; onSend: () => void }) {
  const { t } = useTranslation(["competitions", "common"]);
  return (
    <CancelOr onCancel={onClose} label={t("messenger.send")} onPress={onSend} testID={ids.post} />
  );
}

export function DriverSheet({ name, post, onClose }: Props & { name: string }) {
  const { t } = useTranslation("competitions");
  const format = useFormat();
  const initialValues = { name, vehicle: "", seats: "" };
  const cardOf = (typed: typeof initialValues) => ({
    ...typed,
    seats: format.parse(typed.seats) ?? Number.NaN,
  });
  const form = useFormik({
    initialValues,
    validate: (typed) => validateWith(driverCardSchema)(cardOf(typed)),
    async onSubmit(typed) {
      if (await post({ kind: "driverCard", payload: cardOf(typed) })) onClose();
    },
  });

  return (
    <Sheet
      title={t("messenger.driverCard")}
      footer={<Buttons onClose={onClose} onSend={form.submitForm} />}
    >
      <Field form={form} name="name" label={t("name")} />
      <Field form={form} name="vehicle" label={t("messenger.vehicle")} testID={ids.vehicle} />
      <Field
        form={form}
        name="seats"
        label={t("messenger.seats")}
        inputMode="numeric"
        testID={ids.seats}
      />
    </Sheet>
  );
}

export function ReopenSheet({ tasks, post, onClose }: Props & { tasks: Task[] }) {
  const { t } = useTranslation(["competitions", "common", "tasks"]);
  const format = useFormat();

  function deadlineOf({ index, time }: { index: number; time: string }): number | null {
    const task = tasks[index];
    if (!task) return null;
    const fromT = Math.max(Date.now(), ...gatesOf(task));
    return nextTimeOfDay(time, fromT, -new Date(fromT).getTimezoneOffset());
  }

  const form = useFormik({
    // Tomorrow's task may be published already, and is then the newest.
    initialValues: {
      index: Math.max(
        0,
        tasks.findIndex((task) => isDatedFor(task, Date.now())),
      ),
      time: "",
    },
    validate: (typed) => (deadlineOf(typed) ? {} : { time: t("common:error.invalid") }),
    async onSubmit(typed) {
      const [task, deadlineT] = [tasks[typed.index], deadlineOf(typed)];
      if (!task || !deadlineT) return;
      const payload = { taskId: task.id, deadline: isoTime(deadlineT) };
      if (await post({ kind: "taskReopen", payload })) onClose();
    },
  });
  const deadlineT = deadlineOf(form.values);
  const present = tasks[form.values.index]?.deadline;

  return (
    <Sheet
      title={t("messenger.reopen")}
      footer={<Buttons onClose={onClose} onSend={form.submitForm} />}
    >
      <Segmented
        choices={[...tasks.keys()]}
        value={form.values.index}
        labelOf={(index) => tasks[index]?.name ?? ""}
        onChange={(index) => form.setFieldValue("index", index)}
      />
      {present && (
        <Text className="px-1 text-muted">{`${t("tasks:deadline")} · ${format.dateTime(Date.parse(present))}`}</Text>
      )}
      <Field
        form={form}
        name="time"
        label={t("messenger.newDeadline")}
        hint={deadlineT ? format.dateTime(deadlineT) : undefined}
        keyboardType="numbers-and-punctuation"
        testID={ids.deadline}
      />
    </Sheet>
  );
}
