import { frame } from "@packages/domain/replay/player";
import type { TimeSpan } from "@packages/domain/replay/timeline";
import type { Flight } from "@packages/domain/track/flight";
import type { XcScore } from "@packages/domain/xc/xcScore";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "@/components/common/Section";
import { ExportIgcButton } from "@/components/logbook/ExportIgcButton";
import { AltitudeFigures, MainFigures } from "./Figures";
import { PhaseTable } from "./PhaseTable";
import { SegmentCard } from "./SegmentCard";
import type { Player } from "./usePlayer";
import type { MarkSegment } from "./useReplayPage";
import { WindProfile } from "./WindProfile";

type Props = {
  flight: Flight;
  player: Player;
  score: XcScore | null;
  markSegment: MarkSegment | null;
  /** After the cursor has moved to a part that the pilot picked here. */
  onShown: () => void;
};

export function ReplayDetails({ flight, player, score, markSegment, onShown }: Props) {
  const { t } = useTranslation("replay");
  const { replay } = player;
  const { analysis } = replay;

  function show(span: TimeSpan) {
    player.update((now) => frame(now, replay.track, span));
    onShown();
  }

  return (
    <View className="gap-5 px-3 pt-1 pb-6">
      <MainFigures replay={replay} score={score} />
      <ExportIgcButton flightId={flight.id} />
      <AltitudeFigures replay={replay} />
      {analysis.segments.length > 0 && (
        <Section title={t("section.day")}>
          {analysis.segments.map((segment) => (
            <SegmentCard
              key={segment.start}
              segment={segment}
              markSegment={markSegment}
              onShow={() => show(segment)}
            />
          ))}
        </Section>
      )}
      <WindProfile layers={analysis.windProfile} />
      <PhaseTable analysis={analysis} onShow={show} />
    </View>
  );
}
