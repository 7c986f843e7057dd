import type { Flight } from "@packages/domain/track/flight";
import { readVario } from "@packages/domain/tracker/readings";
import type { XcScore } from "@packages/domain/xc/xcScore";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { LayoutPages } from "@/components/cockpit/LayoutPages";
import { Segmented } from "@/components/common/Segmented";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import {
  type InstrumentSource,
  InstrumentSourceContext,
  type Instruments,
} from "@/instruments/source";
import { replayIds } from "@/testIds/replay";
import { SceneView } from "./SceneView";
import { TrackMap } from "./TrackMap";
import { useColouring } from "./useColouring";
import { type Player, usePlayback } from "./usePlayer";

const VIEWS = ["map", "scene", "cockpit"] as const;
export type StageView = (typeof VIEWS)[number];

type Props = {
  flight: Flight;
  player: Player;
  score: XcScore | null;
  view: StageView;
  onView: (view: StageView) => void;
};

function replaySource(flight: Flight, player: Player): InstrumentSource {
  let shown: Instruments | undefined;
  return {
    live: false,
    subscribe: player.subscribe,
    read() {
      const { tracker, trail } = player.replay.momentAt(player.read().t);
      if (shown?.tracker !== tracker) shown = { flight, tracker, trail };
      return shown;
    },
  };
}

function Motion({ player }: { player: Player }) {
  const format = useFormat();
  const shown = usePlayback(player, ({ t }) => {
    const { tracker } = player.replay.momentAt(t);
    const inGap = t - (tracker.fix?.t ?? 0) > player.replay.track.gapMs;
    const climb = format.vario(inGap ? null : (readVario(tracker)?.climbMs ?? null));
    return `${climb.text}\n${format.speed(inGap ? null : tracker.motion.speedMs).text}`;
  });
  return (
    <View className="absolute top-2 right-2 min-w-20 rounded-xl border border-line bg-surface px-2 py-1">
      <Text tabular testID={replayIds.motion} className="text-right font-semibold text-sm">
        {shown}
      </Text>
    </View>
  );
}

export function Stage({ flight, player, score, view, onView }: Props) {
  const { t } = useTranslation("replay");
  const { colorOf, colors, range, by, next } = useColouring(player.replay);
  const source = useMemo(() => replaySource(flight, player), [flight, player]);

  return (
    <View className="flex-1 overflow-hidden">
      {view === "map" && <TrackMap player={player} score={score} colorOf={colorOf} />}
      {view === "scene" && <SceneView player={player} colorOf={colorOf} />}
      {view === "cockpit" ? (
        <View className="flex-1 pt-14">
          <InstrumentSourceContext value={source}>
            <LayoutPages />
          </InstrumentSourceContext>
        </View>
      ) : (
        <>
          <Motion player={player} />
          <Pressable
            role="button"
            onPress={next}
            testID={replayIds.colouring}
            className="absolute right-2 bottom-5 min-h-11 justify-center gap-1 rounded-xl border border-line bg-surface px-2 active:opacity-60"
          >
            <Text className="font-medium text-xs">{`${t(`colouring.${by}`)}  ${range}`}</Text>
            <View className="h-1.5 flex-row overflow-hidden rounded-full">
              {colors.map((color) => (
                <View key={color} className="flex-1" style={{ backgroundColor: color }} />
              ))}
            </View>
          </Pressable>
        </>
      )}
      <Segmented
        choices={VIEWS}
        value={view}
        labelOf={(choice) => t(`view.${choice}`)}
        onChange={onView}
        testID={replayIds.view}
        className="absolute top-2 left-2 border border-edge"
      />
    </View>
  );
}
