import { routePageSchema } from "@packages/types/guide";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { api } from "@/api/client";
import { useServerCall } from "@/hooks/useServerCall";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/live/account";
import { guideIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { PublishSheet } from "../competitions/PublishSheet";
import { useOpenTask } from "../competitions/useOpenTask";
import { TaskRow } from "../tasks/TaskRow";
import { PagedRows } from "./PagedRows";
import { useGuideList } from "./useGuideList";

export function Routes() {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const account = useAppSelector(selectAccount);
  const listing = useGuideList("routes", routePageSchema);
  const { run, fault } = useServerCall();
  const [publishing, setPublishing] = useState(false);

  return (
    <>
      <Button
        label={t("guide.publishRoute")}
        testID={ids.publish}
        onPress={() => (account ? setPublishing(true) : navigation.navigate("Account"))}
      />
      <FaultBanner fault={fault} />
      <PagedRows
        listing={listing}
        emptyTitle={t("guide.noRoutes")}
        rowOf={({ task, author, own }) => (
          <Card className="p-0">
            <TaskRow
              className="border-0"
              task={task}
              author={author}
              testID={ids.row}
              onPress={() => openTask(task)}
            />
            {own && (
              <DeleteButton
                key={task.id}
                className="mx-4 mb-3"
                onDelete={() =>
                  run(() => api.delete(`/guide/routes/${task.id}`).then(listing.reload))
                }
              />
            )}
          </Card>
        )}
      />
      {publishing && (
        <PublishSheet
          title={t("guide.publishRoute")}
          publish={(task) => api.post("/guide/routes", task).then(listing.reload)}
          onClose={() => setPublishing(false)}
        />
      )}
    </>
  );
}
