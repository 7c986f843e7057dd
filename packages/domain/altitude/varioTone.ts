import * as z from "zod";

export const VARIO_SOUND_LIMITS = {
  climbMs: { min: 0, max: 1 },
  sinkMs: { min: -6, max: -1 },
  volume: { min: 0.05, max: 1 },
} as const;

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

export const varioSoundSchema = z.object({
  on: z.boolean(),
  /** It beeps from this climb up. */
  climbMs: within(VARIO_SOUND_LIMITS.climbMs),
  /** It hums from this sink down. */
  sinkMs: within(VARIO_SOUND_LIMITS.sinkMs),
  volume: within(VARIO_SOUND_LIMITS.volume),
});
export type VarioSound = z.infer<typeof varioSoundSchema>;

export const DEFAULT_VARIO_SOUND: VarioSound = {
  on: true,
  climbMs: 0.2,
  sinkMs: -2.5,
  volume: 0.7,
};

export type Tone = {
  readonly pitchHz: number;
  /** Null for an unbroken tone. */
  readonly beepsPerSec: number | null;
  readonly volume: number;
};

const STRONGEST_MS = 10;

/** Beeps that rise and quicken with the climb, a falling hum in strong sink, else silence. */
export function varioTone(climbMs: number, sound: VarioSound): Tone | null {
  const strength = Math.min(Math.abs(climbMs), STRONGEST_MS);
  // Loudness is heard on a curve.
  const volume = sound.volume ** 2;
  if (climbMs > 0 && climbMs >= sound.climbMs) {
    return { pitchHz: 600 + 130 * strength, beepsPerSec: 1.7 + 0.7 * strength, volume };
  }
  // A phone's speaker gives little below 250 Hz.
  return climbMs <= sound.sinkMs
    ? { pitchHz: 440 - 19 * strength, beepsPerSec: null, volume }
    : null;
}
