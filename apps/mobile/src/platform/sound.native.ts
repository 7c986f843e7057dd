import type { SoundName, SoundPort } from "@packages/platform/sound";
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { SOUND_ASSETS } from "./soundAssets";

const players: Partial<Record<SoundName, AudioPlayer>> = {};

export const sound: SoundPort = {
  async play(name) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "mixWithOthers",
    });
    // Releasing the audio session after a sound would silence the vario with it.
    players[name] ??= createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true });
    const player = players[name];
    player.loop = name === "siren";
    await player.seekTo(0);
    player.play();
  },

  stop: (name) => players[name]?.pause(),
};
