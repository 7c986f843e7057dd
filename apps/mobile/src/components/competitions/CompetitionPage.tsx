import { useNavigation } from "@react-navigation/native";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MessageSquare from "lucide-react-native/icons/message-square";
import Share2 from "lucide-react-native/icons/share-2";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppSelector } from "@/store/hooks";
import { activeTaskPreference } from "@/store/tasks/taskPreferences";
import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { useLastMessage } from "../messenger/useLastMessage";
import { TaskRow } from "../tasks/TaskRow";
import { type Membership, memberPage } from "./memberPage";
import { PublishSheet } from "./PublishSheet";
import { TASK_DAYS, useCompetitionPage } from "./useCompetitionPage";
import { useOpenTask } from "./useOpenTask";

function Overview(membership: Membership) {
  const { competition, organiser } = membership;
  const { id: competitionId, tasks } = competition;
  const { t } = useTranslation(["competitions", "common"]);
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const { day, setDay, share, publish, leave, busy, fault } = useCompetitionPage(membership);
  const lastMessage = useLastMessage(membership.user.id, competition);
  const activeId = useAppSelector(activeTaskPreference.select);
  const [publishing, setPublishing] = useState(false);

  return (
    <Page title={competition.name} subtitle={organiser ? t("organiser") : undefined}>
      <Row
        icon={MessageSquare}
        title={t("messenger.title")}
        detail={lastMessage}
        testID={ids.messenger}
        onPress={() => navigation.navigate("Messenger", { competitionId })}
      />
      <Section title={t("common:tab.tasks")}>
        {organiser && (
          <Button label={t("publish")} testID={ids.publish} onPress={() => setPublishing(true)} />
        )}
        {tasks.length === 0 && <Text className="px-1 text-muted">{t("noTasks")}</Text>}
        {tasks.map((task) => (
          <Card key={task.id} className="p-0">
            <TaskRow
              task={task}
              active={task.id === activeId}
              className="border-0"
              testID={ids.task}
              onPress={() => openTask(task)}
            />
            <View className="mx-4 h-px bg-line" />
            <Row
              icon={ListOrdered}
              title={t("results.title")}
              className="border-0"
              testID={ids.results}
              onPress={() => navigation.navigate("Results", { competitionId, taskId: task.id })}
            />
          </Card>
        ))}
      </Section>
      <Section title={t("competition")}>
        <Row
          icon={Users}
          title={t("members")}
          testID={ids.members}
          onPress={() => navigation.navigate("Members", { competitionId })}
        />
        <Row
          icon={Share2}
          title={competition.code}
          detail={t("code")}
          trailing={null}
          onPress={share}
        />
      </Section>
      <FaultBanner fault={fault} />
      <DeleteButton label={t("leave")} busy={busy} onDelete={leave} testID={ids.leave} />
      {publishing && (
        <PublishSheet title={t("publish")} publish={publish} onClose={() => setPublishing(false)}>
          <Segmented
            choices={TASK_DAYS}
            value={day}
            labelOf={(each) => t(each)}
            onChange={setDay}
          />
        </PublishSheet>
      )}
    </Page>
  );
}

export const CompetitionPage = memberPage(Overview);
