import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hikeIds } from "@/testIds/tasks";
import { cn } from "@/theme/cn";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Stat } from "../common/Stat";
import { OpenQuestion } from "../session/OpenQuestion";
import { ActiveTaskRow } from "../tasks/ActiveTaskRow";
import { NextTurnpoint } from "./NextTurnpoint";
import { ResumeCourse } from "./ResumeCourse";
import { useHikeRace } from "./useHikeRace";

export function HikeRacePage() {
  const { t } = useTranslation(["session", "tasks"]);
  const { task, turnpoints, next, late, question, ...race } = useHikeRace();

  return (
    <Page
      title={task?.name ?? t("race.title")}
      subtitle={t(`race.${race.mode}`)}
      footer={
        race.signsNext && (
          <Button
            large
            label={t("race.confirm")}
            disabled={!race.canConfirm}
            className="flex-1"
            testID={hikeIds.confirm}
            onPress={race.confirm}
          />
        )
      }
    >
      {question && <OpenQuestion question={question} />}
      {late && !race.lateOnCard && (
        <Banner tone="warning" title={t("tasks:late")} text={t("tasks:lateHint")} />
      )}
      {turnpoints ? (
        <>
          <View className="gap-2">
            {race.nextName && <NextTurnpoint name={race.nextName} step={race.step} />}
            <View className="flex-row flex-wrap gap-2">
              <Stat label={t("tasks:role.goal")} value={race.remaining} />
              <Stat label={t("tasks:deadline")} value={race.deadline} />
            </View>
          </View>
          {task && <ResumeCourse task={task} next={next} />}
          <Section title={t("tasks:turnpoints")}>
            {turnpoints.map(({ index, name, detail }) => (
              <Row
                key={index}
                icon={index < next ? CircleCheck : index === next && !late ? CircleDot : Circle}
                title={name}
                detail={detail}
                testID={hikeIds.turnpoint}
                className={cn(
                  index < next && "border-good bg-goodSoft",
                  index === next && !late && "border-accent bg-accentSoft",
                )}
              />
            ))}
          </Section>
        </>
      ) : (
        <ActiveTaskRow />
      )}
    </Page>
  );
}
