import type { Tone } from "@packages/domain/altitude/varioTone";
import { AudioContext, AudioManager } from "react-native-audio-api";

/** If readings stop, the last tone must not go on promising lift. */
const HOLD_SEC = 2.5;
const FADE_SEC = 0.02;

/** A tone chopped into beeps by a second, slow oscillator, all on the audio thread. */
export function createToneGraph() {
  AudioManager.setAudioSessionOptions({ iosCategory: "playback", iosOptions: ["mixWithOthers"] });
  const context = new AudioContext();
  const voice = context.createOscillator();
  const beat = context.createOscillator();
  const beatDepth = context.createGain();
  const chopper = context.createGain();
  const loudness = context.createGain();
  voice.type = "triangle";
  beat.type = "square";
  loudness.gain.value = 0;
  beat.connect(beatDepth);
  beatDepth.connect(chopper.gain);
  voice.connect(chopper);
  chopper.connect(loudness);
  loudness.connect(context.destination);
  voice.start();
  beat.start();
  let held = { volume: 0, untilSec: 0 };

  function fadeTo(volume: number): void {
    const nowSec = context.currentTime;
    const { gain } = loudness;
    gain.cancelScheduledValues(nowSec);
    gain.setValueAtTime(nowSec < held.untilSec ? held.volume : 0, nowSec);
    gain.linearRampToValueAtTime(volume, nowSec + FADE_SEC);
    gain.setValueAtTime(0, nowSec + HOLD_SEC);
    held = { volume, untilSec: nowSec + HOLD_SEC };
  }

  return {
    async play(tone: Tone | null): Promise<void> {
      if (!tone) return held.volume > 0 ? fadeTo(0) : undefined;
      const depth = tone.beepsPerSec === null ? 0 : 0.5;
      voice.frequency.value = tone.pitchHz;
      beat.frequency.value = tone.beepsPerSec ?? 1;
      beatDepth.gain.value = depth;
      chopper.gain.value = 1 - depth;
      fadeTo(tone.volume);
      // After a rest, or a phone call.
      if (context.state !== "running") await context.resume();
    },

    async rest(): Promise<void> {
      fadeTo(0);
      await context.suspend();
    },
  };
}
