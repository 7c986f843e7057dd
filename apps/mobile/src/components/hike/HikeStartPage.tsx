import { useTranslation } from "react-i18next";

import { hikeIds } from "@/testIds/tasks";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { ActiveTaskRow } from "../tasks/ActiveTaskRow";
import { SAFETY_CHECKS, useHikeStart } from "./useHikeStart";

export function HikeStartPage() {
  const { t } = useTranslation(["session", "tasks"]);
  const { checked, check, checksLeft, lastAchieved, resume, setResume, ready, start } =
    useHikeStart();

  return (
    <Page
      title={t("start.title")}
      footer={
        <Button
          large
          label={checksLeft > 0 ? t("start.checksLeft", { number: checksLeft }) : t("start.go")}
          disabled={!ready}
          className="flex-1"
          testID={hikeIds.start}
          onPress={start}
        />
      }
    >
      <Section title={t("tasks:task")}>
        <ActiveTaskRow />
        {lastAchieved && (
          <SwitchRow
            title={t("start.resume")}
            detail={t("start.resumeHint", { name: lastAchieved })}
            value={resume}
            onChange={setResume}
            testID={hikeIds.resume}
          />
        )}
      </Section>
      <Section title={t("start.checks")}>
        {SAFETY_CHECKS.map((name) => (
          <SwitchRow
            key={name}
            title={t(`check.${name}`)}
            value={checked[name] ?? false}
            onChange={(done) => check(name, done)}
            testID={hikeIds.check(name)}
          />
        ))}
      </Section>
    </Page>
  );
}
