import { nextRate, togglePlaying, zoom } from "@packages/domain/replay/player";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { replayIds } from "@/testIds/replay";
import { utcPreference } from "./preferences";
import { type Player, usePlayback } from "./usePlayer";

const SMALL = "h-11 w-11";

function Clock({ player }: { player: Player }) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const [utc, setUtc] = usePreference(utcPreference);
  const time = usePlayback(player, (playback) => format.time(playback.t, { seconds: true, utc }));
  return (
    <Pressable
      role="button"
      onPress={() => setUtc(!utc)}
      testID={replayIds.time}
      className="min-h-11 grow items-center justify-center active:opacity-60"
    >
      <Text tabular className="font-bold text-sm">
        {time}
      </Text>
      <Text variant="label" className="text-[10px]">
        {t(utc ? "control.utc" : "control.local")}
      </Text>
    </Pressable>
  );
}

export function PlayControls({ player }: { player: Player }) {
  const { t } = useTranslation("replay");
  const { track, analysis } = player.replay;
  const starts = analysis.thermals.map(({ start }) => start);
  const playing = usePlayback(player, (playback) => playback.playing);
  const rate = usePlayback(player, (playback) => playback.rate);
  const hasNext = usePlayback(player, (playback) => playback.t < (starts.at(-1) ?? 0));

  function skipBack() {
    // While playing, the thermal just entered does not count as the previous one.
    const before = player.read().t - (playing ? rate * 1000 : 0);
    player.seekTo(starts.filter((start) => start < before).at(-1) ?? track.main.start);
  }

  return (
    <View className="flex-row flex-wrap items-center py-1">
      <IconButton
        icon={playing ? Pause : Play}
        label={t(playing ? "control.pause" : "control.play")}
        color="onInk"
        className="rounded-full bg-ink"
        testID={replayIds.play}
        onPress={() => player.update((now) => togglePlaying(now, track))}
      />
      <IconButton
        icon={SkipBack}
        label={t("control.previousThermal")}
        className={SMALL}
        testID={replayIds.previousThermal}
        onPress={skipBack}
      />
      <IconButton
        icon={SkipForward}
        label={t("control.nextThermal")}
        className={SMALL}
        disabled={!hasNext}
        testID={replayIds.nextThermal}
        onPress={() =>
          player.seekTo(starts.find((start) => start > player.read().t) ?? track.main.end)
        }
      />
      <Clock player={player} />
      <IconButton
        icon={ZoomOut}
        label={t("control.zoomOut")}
        className={SMALL}
        testID={replayIds.zoomOut}
        onPress={() => player.update((now) => zoom(now, track, 1 / 3))}
      />
      <IconButton
        icon={ZoomIn}
        label={t("control.zoomIn")}
        className={SMALL}
        testID={replayIds.zoomIn}
        onPress={() => player.update((now) => zoom(now, track, 3))}
      />
      <Pressable
        role="button"
        aria-label={t("control.rate", { rate })}
        onPress={() => player.update(nextRate)}
        testID={replayIds.rate}
        className="h-11 min-w-11 items-center justify-center rounded-xl border border-edge active:opacity-60"
      >
        <Text tabular className="font-semibold text-sm">{`${rate}×`}</Text>
      </Pressable>
    </View>
  );
}
