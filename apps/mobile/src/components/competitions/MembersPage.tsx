import type { Member } from "@packages/types/competition";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { competitionApi } from "@/api/competitionApi";
import { useLoaded } from "@/hooks/useLoaded";
import { useServerCall } from "@/hooks/useServerCall";
import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { PAGE_COLUMN, Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { type Membership, memberPage } from "./memberPage";
import { refresh } from "./useCompetitionPage";

function Members(membership: Membership) {
  const { competition, organiser } = membership;
  const { id, name } = competition;
  const { t } = useTranslation("competitions");
  const { data, error, reload } = useLoaded(useCallback(() => competitionApi.members(id), [id]));
  const { run, busy, fault } = useServerCall();
  const [chosen, setChosen] = useState<Member | null>(null);

  const change = (member: Member, how: "addOrganiser" | "removePilot") =>
    run(async () => {
      await competitionApi[how](id, member.id);
      await refresh(membership);
      setChosen(null);
      reload();
    });

  return (
    <Page title={t("members")} subtitle={name} scroll={false}>
      <FlatList
        data={data}
        contentContainerClassName={`${PAGE_COLUMN} gap-2`}
        ListEmptyComponent={<Pending error={error} reload={reload} />}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            trailing={item.organiser ? <Badge label={t("organiser")} /> : undefined}
            onPress={organiser && !item.organiser ? () => setChosen(item) : undefined}
          />
        )}
      />
      {chosen && (
        <Sheet title={chosen.name} onClose={() => setChosen(null)}>
          <FaultBanner fault={fault} />
          <Button
            label={t("makeOrganiser")}
            busy={busy}
            testID={ids.makeOrganiser}
            onPress={() => change(chosen, "addOrganiser")}
          />
          <DeleteButton
            label={t("remove")}
            disabled={busy}
            testID={ids.remove}
            onDelete={() => change(chosen, "removePilot")}
          />
          <Text variant="caption" className="px-1">
            {t("removeHint")}
          </Text>
        </Sheet>
      )}
    </Page>
  );
}

export const MembersPage = memberPage(Members);
