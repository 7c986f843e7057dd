import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { CancelOr } from "../common/CancelOr";
import { Input } from "../common/Input";
import { Page } from "../common/Page";
import { Text } from "../common/Text";
import { SourceRows } from "./SourceRows";
import { TaskPreview } from "./TaskPreview";
import { useTaskImport } from "./useTaskImport";
import { useTaskWords } from "./useTaskWords";

export function TaskImportPage() {
  const { t } = useTranslation("tasks");
  const words = useTaskWords();
  const { task, error, busy, save, discard, scanned, pasted, picked } = useTaskImport();
  const [link, setLink] = useState("");

  if (task) {
    return (
      <Page
        title={task.name}
        subtitle={words.summary(task)}
        footer={<CancelOr testID={taskIds.save} onCancel={discard} onPress={() => save(task)} />}
      >
        <TaskPreview task={task} />
      </Page>
    );
  }
  return (
    <Page title={t("import.title")}>
      {error && <Banner tone="danger" text={error} testID={taskIds.error} />}
      <SourceRows onScanned={scanned} onPicked={picked} />
      <View className="gap-2">
        <Input
          label={t("import.link")}
          value={link}
          onChangeText={setLink}
          onSubmitEditing={() => pasted(link)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          testID={taskIds.link}
        />
        <Button
          label={t("import.load")}
          busy={busy}
          disabled={!link.trim()}
          testID={taskIds.loadLink}
          onPress={() => pasted(link)}
        />
      </View>
      <Text variant="caption" className="px-1">
        {t("import.hint")}
      </Text>
    </Page>
  );
}
