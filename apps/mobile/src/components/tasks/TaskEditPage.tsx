import { GOAL_KINDS, MAX_TURNPOINTS, TASK_TYPES, type Task } from "@packages/domain/task/task";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useRouteParams } from "@/navigation/useRouteParams";
import { taskIds } from "@/testIds/tasks";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { CancelOr } from "../common/CancelOr";
import { Field } from "../common/Field";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Sheet } from "../common/Sheet";
import { SourceRows } from "./SourceRows";
import { TurnpointFields } from "./TurnpointFields";
import { blankTurnpoint } from "./taskForm";
import { textOfFile, textOfLink } from "./taskSources";
import { useTaskForm } from "./useTaskForm";
import { useTask } from "./useTasks";

/** The number pads have no colon. */
const TIME = { keyboardType: "numbers-and-punctuation" } as const;

function TaskForm({ saved }: { saved: Task | null }) {
  const { t } = useTranslation(["tasks", "common"]);
  const format = useFormat();
  const { form, setTurnpoints, save, cancel, question, importBoards, boardsError } =
    useTaskForm(saved);
  const { type, goal, turnpoints } = form.values;
  const field = (name: string) => ({ form, name, testID: taskIds.field(name) });
  const count = { max: MAX_TURNPOINTS, found: turnpoints.length };

  return (
    <Page
      title={saved?.name ?? t("new")}
      footer={<CancelOr testID={taskIds.save} onCancel={cancel} onPress={save} />}
    >
      <Field {...field("name")} label={t("form.name")} />
      <Segmented
        choices={TASK_TYPES}
        value={type}
        labelOf={(choice) => t(`type.${choice}`)}
        onChange={(choice) => form.setFieldValue("type", choice)}
        testID={taskIds.field("type")}
      />
      <Field {...field("startTime")} {...TIME} label={t("gates")} hint={t("form.gatesHint")} />
      <Field {...field("deadline")} {...TIME} label={t("deadline")} hint={t("form.timeHint")} />
      <Section title={t("role.goal")}>
        <Segmented
          choices={GOAL_KINDS}
          value={goal}
          labelOf={(choice) => t(`goal.${choice}`)}
          onChange={(choice) => form.setFieldValue("goal", choice)}
          testID={taskIds.field("goal")}
        />
        {goal !== "cylinder" && (
          <Field
            {...field("goalAlt")}
            inputMode="numeric"
            label={t("form.goalAlt", { unit: format.unitLabel(format.units.altitude) })}
          />
        )}
      </Section>
      {type === "hikefly" && (
        <Section title={t("form.boards")}>
          <SourceRows
            onScanned={(text) => importBoards(textOfLink(text))}
            onPicked={(file) => importBoards(textOfFile(file))}
          />
          {boardsError && <Banner tone="danger" text={boardsError} testID={taskIds.error} />}
        </Section>
      )}
      <Section title={t("turnpoints")}>
        {turnpoints.map((turnpoint, index) => (
          <TurnpointFields
            key={turnpoint.key}
            form={form}
            turnpoint={turnpoint}
            index={index}
            onChange={setTurnpoints}
          />
        ))}
        {"count" in form.errors && <Banner tone="danger" text={t("error.turnpointCount", count)} />}
        <Button
          variant="secondary"
          icon={Plus}
          label={t("form.addTurnpoint")}
          testID={taskIds.addTurnpoint}
          onPress={() => setTurnpoints([...turnpoints, blankTurnpoint()])}
        />
      </Section>
      {question && (
        <Sheet title={t("form.discard")} onClose={question.stay}>
          <Button variant="danger" label={t("form.discardNow")} onPress={question.leave} />
          <Button variant="secondary" label={t("common:cancel")} onPress={question.stay} />
        </Sheet>
      )}
    </Page>
  );
}

export function TaskEditPage() {
  const { t } = useTranslation("tasks");
  const { data: saved, ...loading } = useTask(useRouteParams<"TaskEdit">()?.id ?? null);
  if (saved !== undefined) return <TaskForm saved={saved} />;
  return (
    <Page title={t("task")}>
      <Pending {...loading} />
    </Page>
  );
}
