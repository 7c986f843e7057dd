import type { Replay } from "@packages/domain/replay/openReplay";
import { advance, openPlayback, type Playback, seek } from "@packages/domain/replay/player";
import { indexAt } from "@packages/domain/replay/timeline";
import type { Fix } from "@packages/domain/track/fix";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";

import { useAppVisible } from "@/hooks/useAppVisible";

/** Holds the cursor outside React, so that moving it renders only what shows it. */
export type Player = {
  replay: Replay;
  read: () => Playback;
  subscribe: (onChange: () => void) => () => void;
  update: (change: (playback: Playback) => Playback) => void;
  seekTo: (t: number) => void;
};

const FRAME_MS = 30;
const LONGEST_FRAME_MS = 500;

function createStore({ track, analysis }: Replay) {
  const firstFlight = analysis.segments.find(({ groundTravel }) => !groundTravel);
  let playback = openPlayback(track.main, firstFlight?.start ?? track.main.start);
  const listeners = new Set<() => void>();
  return {
    read: () => playback,
    subscribe(onChange: () => void) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    update(change: (playback: Playback) => Playback) {
      playback = change(playback);
      for (const listener of listeners) listener();
    },
  };
}

export function usePlayback<Value>(player: Player, select: (playback: Playback) => Value): Value {
  return useSyncExternalStore(player.subscribe, () => select(player.read()));
}

/** The last fix at or before the cursor. */
export function useCursorFix(player: Player): Fix | undefined {
  const { fixes } = player.replay.track;
  return usePlayback(player, ({ t }) => fixes[indexAt(fixes, t)]);
}

export function usePlayer(replay: Replay): Player {
  const [store] = useState(() => createStore(replay));
  const playing = useSyncExternalStore(store.subscribe, () => store.read().playing);
  const focused = useIsFocused();
  const running = useAppVisible() && focused && playing;

  useEffect(() => {
    if (!running) return;
    let lastMs = performance.now();
    let frame = requestAnimationFrame(function play() {
      frame = requestAnimationFrame(play);
      const elapsedMs = performance.now() - lastMs;
      if (elapsedMs < FRAME_MS) return;
      lastMs += elapsedMs;
      store.update((now) =>
        now.playing ? advance(now, replay.track, Math.min(elapsedMs, LONGEST_FRAME_MS)) : now,
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [running, store, replay]);

  return useMemo(
    () => ({ ...store, replay, seekTo: (t) => store.update((now) => seek(now, replay.track, t)) }),
    [store, replay],
  );
}
