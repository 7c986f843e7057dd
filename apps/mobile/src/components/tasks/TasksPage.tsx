import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PAGE_COLUMN, Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Segmented } from "../common/Segmented";
import { CompetitionList } from "../competitions/CompetitionList";
import { GuideList } from "../competitions/GuideList";
import { TaskRow } from "./TaskRow";
import { useTasks } from "./useTasks";

const LISTS = ["local", "competition", "guide"] as const;

function LocalList() {
  const { t } = useTranslation(["tasks", "common"]);
  const navigation = useNavigation();
  const { data: tasks, activeId, ...loading } = useTasks();
  if (!tasks) return <Pending {...loading} />;

  return (
    <FlatList
      data={tasks}
      extraData={activeId}
      keyExtractor={({ id }) => id}
      contentContainerClassName={`${PAGE_COLUMN} gap-2`}
      ListHeaderComponent={
        <View className="mb-2 flex-row gap-3">
          <Button
            variant="secondary"
            icon={Plus}
            label={t("new")}
            className="flex-1"
            testID={taskIds.create}
            onPress={() => navigation.navigate("TaskEdit")}
          />
          <Button
            icon={QrCode}
            label={t("common:import")}
            className="flex-1"
            testID={taskIds.import}
            onPress={() => navigation.navigate("TaskImport")}
          />
        </View>
      }
      ListEmptyComponent={<EmptyState icon={Flag} title={t("empty")} text={t("emptyHint")} />}
      renderItem={({ item }) => (
        <TaskRow
          task={item}
          active={item.id === activeId}
          testID={taskIds.row}
          onPress={() => navigation.navigate("TaskDetail", { id: item.id })}
        />
      )}
    />
  );
}

/** Each list scrolls by itself. */
export function TasksPage() {
  const { t } = useTranslation(["tasks", "common"]);
  const [list, setList] = useState<(typeof LISTS)[number]>("local");

  return (
    <Page tab scroll={false} title={t("common:tab.tasks")}>
      <View className="w-full max-w-2xl self-center px-4 pb-1">
        <Segmented
          choices={LISTS}
          value={list}
          labelOf={(choice) => t(`list.${choice}`)}
          onChange={setList}
          testID={taskIds.lists}
        />
      </View>
      {list === "local" && <LocalList />}
      {list === "competition" && <CompetitionList />}
      {list === "guide" && <GuideList />}
    </Page>
  );
}
