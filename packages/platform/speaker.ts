import type { Tone } from "@packages/domain/altitude/varioTone";

/** The vario's voice. It needs no timers, so it goes on with the screen off. Neither call rejects. */
export type SpeakerPort = {
  /** Sounds until the next call, or for a few seconds if none comes. Null is silence. */
  play(tone: Tone | null): Promise<void>;
  /** Falls silent and lets the audio hardware sleep. */
  rest(): Promise<void>;
};
