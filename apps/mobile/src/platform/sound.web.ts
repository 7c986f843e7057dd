import type { SoundName, SoundPort } from "@packages/platform/sound";
import { Asset } from "expo-asset";

import { SOUND_ASSETS } from "./soundAssets";

const players: Partial<Record<SoundName, HTMLAudioElement>> = {};

export const sound: SoundPort = {
  play(name) {
    players[name] ??= new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri);
    return Object.assign(players[name], { loop: name === "siren", currentTime: 0 }).play();
  },

  stop: (name) => players[name]?.pause(),
};
