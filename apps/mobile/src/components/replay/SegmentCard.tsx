import type { SegmentFigures } from "@packages/domain/analysis/analyse";
import Car from "lucide-react-native/icons/car";
import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { replayIds } from "@/testIds/replay";
import { utcPreference } from "./preferences";
import type { MarkSegment } from "./useReplayPage";

type Props = { segment: SegmentFigures; onShow: () => void; markSegment: MarkSegment | null };

export function SegmentCard({ segment, onShow, markSegment }: Props) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const [utc] = usePreference(utcPreference);
  const { start, end, totals, groundTravel, mark } = segment;
  const kind = t(groundTravel ? "segment.ground" : "segment.flight");
  const source = t(totals.maxGnssAlt === null ? "source.baro" : "source.gnss");
  const flown = [
    `${t("stat.max", { source })} ${format.altitude(totals.maxGnssAlt ?? totals.maxBaroAlt).text}`,
    `${t("stat.bestClimb")} ${format.vario(totals.maxClimbMs).text}`,
    `${t("list.thermals")} ${segment.thermals}`,
  ];
  const figures = [format.duration(end - start), format.distance(totals.distanceM).text];
  const [label, change] =
    mark !== "auto"
      ? (["unmark", "auto"] as const)
      : groundTravel
        ? (["markFlight", "flight"] as const)
        : (["markGround", "groundTravel"] as const);

  return (
    <Card className="p-0" testID={replayIds.segment}>
      <Row
        icon={groundTravel ? Car : Wind}
        title={`${kind} · ${format.time(start, { utc })}–${format.time(end, { utc })}`}
        detail={[...figures, ...(groundTravel ? [] : flown)].join(" · ")}
        onPress={onShow}
        className="border-0"
      />
      {markSegment && (
        <Button
          variant="quiet"
          label={t(`segment.${label}`)}
          className="rounded-none border-t-line"
          testID={replayIds.mark}
          onPress={() => markSegment(start, change)}
        />
      )}
    </Card>
  );
}
