import { SECOND_MS } from "@packages/domain/time/durations";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Text } from "../common/Text";
import { type Membership, memberPage } from "./memberPage";
import { RankRow } from "./RankRow";
import { useResults } from "./useResults";

function Results(membership: Membership) {
  const { t } = useTranslation(["competitions", "common"]);
  const format = useFormat();
  const { task, loaded, busy, fault, markTrackless, withdraw } = useResults(membership);
  const { results, quality = 0, judging = 0 } = loaded.data ?? {};

  return (
    <Page title={t("results.title")} subtitle={task?.name}>
      {loaded.data?.offline && <Banner tone="warning" text={t("common:error.offline")} />}
      {judging > 0 && <Banner tone="info" text={t("results.judging", { number: judging })} />}
      {!results && <Pending {...loaded} />}
      {results?.length === 0 && judging === 0 && (
        <EmptyState icon={ListOrdered} title={t("results.empty")} text={t("results.emptyHint")} />
      )}
      <View className="gap-2">
        {results?.map(({ pilotId, rank, pilot, distanceKm, timeSec, inGoal, late, points }) => (
          <RankRow
            key={pilotId}
            rank={rank}
            pilot={pilot}
            figure={format.number(points.total, 1)}
            detail={[
              format.distance(distanceKm * 1000).text,
              timeSec !== null && format.duration(timeSec * SECOND_MS, true),
              inGoal && t("results.goal"),
              late && t("results.late"),
            ]
              .filter(Boolean)
              .join(" · ")}
            testID={ids.result}
          />
        ))}
        {results?.[0] && (
          <Text variant="caption" className="px-1">
            {t("results.quality", { points: format.number(1000 * quality) })}
          </Text>
        )}
      </View>
      <FaultBanner fault={fault} />
      {judging === 0 && results?.every(({ pilotId }) => pilotId !== membership.user.id) && (
        <Button
          variant="secondary"
          label={t("results.trackless")}
          disabled={busy}
          onPress={markTrackless}
          testID={ids.trackless}
        />
      )}
      {membership.organiser && <DeleteButton label={t("withdraw")} onDelete={withdraw} />}
    </Page>
  );
}

export const ResultsPage = memberPage(Results);
