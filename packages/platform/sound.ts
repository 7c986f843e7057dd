export type SoundName = "chime" | "warning" | "alarm" | "siren";

export type SoundPort = {
  /** Also heard in silent mode and with the screen off. The siren repeats until it is stopped. */
  play: (name: SoundName) => Promise<void>;
  stop: (name: SoundName) => void;
};
