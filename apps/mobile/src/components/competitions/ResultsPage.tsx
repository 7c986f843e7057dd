import { SECOND_MS } from "@packages/domain/time/durations";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { competitionIds as ids } from "@/testIds/competitions";
import { cn } from "@/theme/cn";
import { FaultBanner } from "../account/FaultBanner";
import { Banner } from "../common/Banner";
import { DeleteButton } from "../common/DeleteButton";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Text } from "../common/Text";
import { type Membership, memberPage } from "./memberPage";
import { RankRow } from "./RankRow";
import { TracklessButton } from "./TracklessButton";
import { useResults } from "./useResults";

/** Below this the points look like a fault, and the page says what lowers them. */
const LOW_QUALITY = 0.5;

function Results(membership: Membership) {
  const { t } = useTranslation(["competitions", "common", "tasks"]);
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
            detail={joined(
              format.distance(distanceKm * 1000).text,
              timeSec !== null && format.duration(timeSec * SECOND_MS, true),
              inGoal ? t("results.goal") : timeSec !== null && t("tasks:role.ess"),
              late && t("results.late"),
            )}
            className={cn(pilotId === membership.user.id && "border-accent bg-accentSoft")}
            testID={ids.result}
          />
        ))}
        {results?.[0] && (
          <Text variant="caption" className="px-1">
            {t("results.quality", { points: format.number(1000 * quality) })}
            {quality < LOW_QUALITY && ` ${t("nominalHint")}`}
          </Text>
        )}
      </View>
      <FaultBanner fault={fault} />
      {judging === 0 && results?.every(({ pilotId }) => pilotId !== membership.user.id) && (
        <TracklessButton busy={busy} onEnter={markTrackless} />
      )}
      {membership.organiser && <DeleteButton label={t("withdraw")} onDelete={withdraw} />}
    </Page>
  );
}

export const ResultsPage = memberPage(Results);
