import type { Replay } from "@packages/domain/replay/openReplay";
import type { Flight } from "@packages/domain/track/flight";
import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useLoaded } from "@/hooks/useLoaded";
import { FLIGHTS } from "@/repositories/flightRepository";
import { scoreOf } from "@/store/logbook/scoring";
import { AltitudeChart } from "./AltitudeChart";
import { PlayControls } from "./PlayControls";
import { ReplayDetails } from "./ReplayDetails";
import { Stage, type StageView } from "./Stage";
import { usePlayer } from "./usePlayer";
import type { MarkSegment } from "./useReplayPage";
import { useSize } from "./useSize";

type Props = { flight: Flight; replay: Replay; markSegment: MarkSegment | null };

const TIMELINE_DP = 216;
const SIDE_DP = 400;
/** From this height, the timeline fits under the stage in landscape. */
const TALL_DP = 520;

export function ReplayBody({ flight, replay, markSegment }: Props) {
  const player = usePlayer(replay);
  const score =
    useLoaded(
      useCallback(() => scoreOf(flight.id), [flight.id]),
      FLIGHTS,
    ).data ?? null;
  const [view, setView] = useState<StageView>("map");
  const [{ width, height }, onLayout] = useSize();
  const scroller = useRef<ScrollView>(null);
  const wide = width > height;
  const timelineUnderStage = wide && height >= TALL_DP;

  const stage = (
    <Stage flight={flight} player={player} score={score} view={view} onView={setView} />
  );
  const timeline = (
    <View className="px-3">
      <AltitudeChart player={player} height={timelineUnderStage ? 160 : 116} />
      <PlayControls player={player} />
    </View>
  );
  const portraitStageDp =
    view === "cockpit" ? height - TIMELINE_DP : Math.min(height * 0.44, TALL_DP);

  return (
    <View className="flex-1 flex-row" onLayout={onLayout}>
      {wide && (
        <View className="flex-1">
          {stage}
          {timelineUnderStage && timeline}
        </View>
      )}
      {width > 0 && (
        <View style={{ width: wide ? Math.min(SIDE_DP, width / 2) : width }}>
          <ScrollView ref={scroller}>
            {!wide && <View style={{ height: portraitStageDp }}>{stage}</View>}
            {!timelineUnderStage && timeline}
            <ReplayDetails
              flight={flight}
              player={player}
              score={score}
              markSegment={markSegment}
              onShown={() => wide || scroller.current?.scrollTo({ y: 0 })}
            />
          </ScrollView>
        </View>
      )}
    </View>
  );
}
