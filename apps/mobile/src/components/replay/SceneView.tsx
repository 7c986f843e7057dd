import type { Projection, ScenePoint } from "@packages/domain/replay/perspective";
import { type Scene, sceneOf } from "@packages/domain/replay/scene";
import { drawScene, placeStrands } from "@packages/domain/replay/sceneDrawing";
import { type Knot, strandsOf } from "@packages/domain/replay/strands";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { Text } from "@/components/common/Text";
import { replayIds } from "@/testIds/replay";
import { useColors } from "@/theme/theme";
import { PILOT_DP, PilotDot, StageButton } from "./StageParts";
import { useOrbit } from "./useOrbit";
import { type Player, useCursorFix, usePlayback } from "./usePlayer";
import { type Size, useSize } from "./useSize";

const STEP_DP = 2;

type PilotProps = {
  player: Player;
  scene: Scene;
  size: Size;
  project: Projection;
  /** Given while zoomed in, to keep the pilot in view. */
  lookAt?: (focus: ScenePoint) => void;
};

function Pilot({ player, scene, size, project, lookAt }: PilotProps) {
  const fix = useCursorFix(player);
  const { heightOf } = player.replay.track;
  const place = useMemo(() => fix && scene.place(fix, heightOf(fix)), [fix, scene, heightOf]);
  const air = place && project(place.east, place.north, place.up);
  const straying =
    air && Math.max(Math.abs(air.x / size.width - 0.5), Math.abs(air.y / size.height - 0.5)) > 0.35;
  useEffect(() => {
    if (place && straying) lookAt?.(place);
  }, [place, straying, lookAt]);
  if (!place || !air) return null;

  const foot = project(place.east, place.north, scene.groundUp);
  return (
    <>
      <View
        className="absolute w-px bg-ink"
        style={{ left: air.x, top: air.y, height: Math.max(0, foot.y - air.y) }}
      />
      <PilotDot
        style={{ position: "absolute", left: air.x - PILOT_DP / 2, top: air.y - PILOT_DP / 2 }}
      />
    </>
  );
}

/** The part of the flight that the chart shows, in perspective. */
export function SceneView({
  player,
  colorOf,
}: {
  player: Player;
  colorOf: (knot: Knot) => string;
}) {
  const { t } = useTranslation("replay");
  const colors = useColors();
  const { track } = player.replay;
  const [size, onLayout] = useSize();
  const window = useDeferredValue(usePlayback(player, (playback) => playback.window));
  const scene = useMemo(() => sceneOf(track, window), [track, window]);
  const { gesture, project, radiusDp, zoom, zoomBy, lookAt } = useOrbit(scene, size);

  const stepM = (STEP_DP * scene.radiusM) / (radiusDp * 2 ** Math.floor(Math.log2(zoom)));
  const strands = useMemo(
    () => placeStrands(scene, strandsOf(track, window, stepM, scene.stretch), colorOf),
    [scene, track, window, stepM, colorOf],
  );
  const drawing = useMemo(
    () => drawScene(strands, scene.groundUp, project, size),
    [strands, scene, project, size],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1 }} onLayout={onLayout} testID={replayIds.scene}>
          <Svg width={size.width} height={size.height} style={{ position: "absolute" }}>
            <Defs>
              <LinearGradient id="replaySky" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.sky} />
                <Stop offset="0.7" stopColor={colors.mapGround} />
              </LinearGradient>
            </Defs>
            <Rect width={size.width} height={size.height} fill="url(#replaySky)" />
            <Path d={drawing.curtain} fill={colors.ink} fillOpacity={0.07} />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path
                d={drawing.shadow}
                stroke={colors.outline}
                strokeOpacity={0.3}
                strokeWidth={2}
              />
              <Path d={drawing.ribs} stroke={colors.ink} strokeOpacity={0.12} strokeWidth={0.7} />
              <Path d={drawing.lines.gap} stroke={colors.muted} strokeDasharray="4 5" />
              <Path d={drawing.lines.ground} stroke={colors.muted} strokeWidth={1.5} />
              <Path
                d={drawing.lines.walk}
                stroke={colors.good}
                strokeWidth={3}
                strokeDasharray="0.1 5"
              />
              <Path
                d={drawing.lines.flight}
                stroke={colors.outline}
                strokeWidth={4}
                testID={replayIds.sceneTrack}
              />
              {[...drawing.colored].map(([color, path]) => (
                <Path key={color} d={path} stroke={color} strokeWidth={2.4} />
              ))}
            </G>
          </Svg>
          {size.width > 0 && (
            <Pilot
              player={player}
              scene={scene}
              size={size}
              project={project}
              lookAt={zoom > 1 ? lookAt : undefined}
            />
          )}
        </View>
      </GestureDetector>
      <Text variant="caption" className="absolute bottom-2 left-3 text-xs">
        {t("stretch", { factor: scene.stretch })}
      </Text>
      <View className="absolute right-2 bottom-[70px] gap-1.5">
        <StageButton
          icon={Plus}
          label={t("control.zoomIn")}
          testID={replayIds.sceneZoomIn}
          onPress={() => zoomBy(2)}
        />
        <StageButton icon={Minus} label={t("control.zoomOut")} onPress={() => zoomBy(0.5)} />
      </View>
    </>
  );
}
