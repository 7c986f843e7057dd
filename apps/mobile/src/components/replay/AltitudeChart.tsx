import { altitudeOn } from "@packages/domain/altitude/sourceHealth";
import type { AltitudeSource } from "@packages/domain/altitude/sourceRules";
import { zoom } from "@packages/domain/replay/player";
import { clamp, indexAt } from "@packages/domain/replay/timeline";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { replayIds } from "@/testIds/replay";
import { useColors } from "@/theme/theme";
import { AXIS_DP, ChartPlot } from "./ChartPlot";
import { type Player, usePlayback } from "./usePlayer";
import { useSize } from "./useSize";

const SOURCES = ["baro", "gnss"] as const;
const STEPS = [{ name: "increment" }, { name: "decrement" }];

type LegendProps = {
  player: Player;
  shown: AltitudeSource[];
  onToggle: (source: AltitudeSource) => void;
};

function Legend({ player, shown, onToggle }: LegendProps) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const colors = useColors();
  const { fixes, gapMs } = player.replay.track;
  const fix = usePlayback(player, (playback) => {
    const index = indexAt(fixes, playback.t);
    const at = fixes[index];
    const inGap = at && playback.t > at.t && (fixes[index + 1]?.t ?? 0) - at.t > gapMs;
    return inGap ? undefined : at;
  });
  const apartM =
    fix && fix.gnssAlt !== null && fix.baroAlt !== null ? fix.gnssAlt - fix.baroAlt : null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      {SOURCES.map((source) => {
        const on = shown.includes(source);
        const color = on ? colors[source] : colors.muted;
        return (
          <Pressable
            key={source}
            role="switch"
            aria-checked={on}
            disabled={!player.replay.recording.summary[`${source}Alt`]}
            onPress={() => onToggle(source)}
            testID={replayIds.altitude(source)}
            className="min-h-11 min-w-28 flex-row items-center gap-1.5 active:opacity-60"
          >
            <View
              className="h-3 w-3 rounded-full border-2"
              style={{ borderColor: color, backgroundColor: on ? color : "transparent" }}
            />
            <Text tabular className="font-bold text-sm" style={{ color }}>
              {`${t(`source.${source}`)} ${format.altitude(fix ? altitudeOn(fix, source) : null).text}`}
            </Text>
          </Pressable>
        );
      })}
      <Text tabular variant="caption" className="min-w-16 text-right" testID={replayIds.difference}>
        {`Δ ${format.altitude(apartM, { signed: true }).text}`}
      </Text>
    </View>
  );
}

function Cursor({ player, width }: { player: Player; width: number }) {
  const x = usePlayback(player, ({ t, window: { start, end } }) =>
    Math.round(((t - start) / (end - start || 1)) * (width - 2)),
  );
  return (
    <View
      className="absolute top-0 left-0 w-0.5 bg-ink"
      style={{ bottom: AXIS_DP, transform: [{ translateX: x }] }}
    />
  );
}

/** A drag on the plot moves within the window; one on the time axis, over the whole recording. */
function chartGesture(player: Player, width: number, height: number) {
  const { track } = player.replay;
  let onAxis = false;
  function scrub({ x }: { x: number }) {
    const { start, end } = onAxis ? track.whole : player.read().window;
    player.seekTo(start + clamp(x / width, 0, 1) * (end - start));
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-3, 3])
    .onBegin(({ y }) => {
      onAxis = y > height - AXIS_DP;
    })
    .onStart(scrub)
    .onUpdate(scrub);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onStart(scrub);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => player.update((now) => zoom(now, track, scaleChange)));
  return Gesture.Simultaneous(drag, tap, pinch);
}

export function AltitudeChart({ player, height }: { player: Player; height: number }) {
  const { t } = useTranslation("replay");
  const [{ width }, onLayout] = useSize();
  const [hidden, setHidden] = useState<Partial<Record<AltitudeSource, boolean>>>({});
  const window = useDeferredValue(usePlayback(player, (playback) => playback.window));
  const gesture = useMemo(() => chartGesture(player, width, height), [player, width, height]);
  const { replay } = player;
  const shown = useMemo(
    () => SOURCES.filter((source) => replay.recording.summary[`${source}Alt`] && !hidden[source]),
    [replay, hidden],
  );
  const plot = useMemo(
    () => <ChartPlot replay={replay} window={window} shown={shown} width={width} height={height} />,
    [replay, window, shown, width, height],
  );

  return (
    <>
      <Legend
        player={player}
        shown={shown}
        onToggle={(source) => setHidden({ ...hidden, [source]: !hidden[source] })}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t("control.chart")}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const stepMs = (window.end - window.start) / (actionName === "increment" ? 20 : -20);
            player.seekTo(player.read().t + stepMs);
          }}
          collapsable={false}
          style={{ height }}
          onLayout={onLayout}
          testID={replayIds.chart}
        >
          {width > 0 && plot}
          <Cursor player={player} width={width} />
        </View>
      </GestureDetector>
    </>
  );
}
