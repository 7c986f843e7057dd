import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common/EmptyState";
import { Page } from "@/components/common/Page";
import { Pending } from "@/components/common/Pending";
import { FlightDetailsButton } from "@/components/logbook/FlightDetailsButton";
import { replayIds } from "@/testIds/replay";
import { ReplayBody } from "./ReplayBody";
import { ShareButton } from "./ShareButton";
import { useReplayPage } from "./useReplayPage";

export function ReplayPage() {
  const { t } = useTranslation("replay");
  const { flight, entry, loaded, markSegment, title, subtitle } = useReplayPage();
  const replay = loaded.data;

  return (
    <Page
      title={title}
      subtitle={subtitle}
      scroll={false}
      actions={
        entry && (
          <>
            <ShareButton entry={entry} />
            <FlightDetailsButton flightId={entry.id} />
          </>
        )
      }
      testID={replayIds.page}
    >
      {replay === null || flight === null ? (
        <EmptyState icon={SearchX} title={t("missing")} />
      ) : !replay || !flight ? (
        <Pending {...loaded} />
      ) : replay.track.fixes.length === 0 ? (
        <EmptyState icon={SearchX} title={t("empty")} />
      ) : (
        <ReplayBody key={flight.id} flight={flight} replay={replay} markSegment={markSegment} />
      )}
    </Page>
  );
}
