import { writeFileSync } from "node:fs";

/** Writes the alert sounds in apps/mobile/assets/sounds. Run it with tsx after changing one. */

const RATE_HZ = 11_025;
const FADE_SEC = 0.008;

/** Seconds, then the pitch at the start and the end. A pitch of 0 is silence. */
type Tone = [seconds: number, fromHz: number, toHz?: number];

const pause: Tone = [0.07, 0];
const SOUNDS: Record<string, Tone[]> = {
  chime: [
    [0.14, 880],
    [0.26, 1320],
  ],
  warning: [[0.2, 1100], pause, [0.2, 1100], pause, [0.3, 830]],
  alarm: Array.from({ length: 4 }, (): Tone[] => [[0.12, 1760], [0.12, 1320], pause]).flat(),
  siren: [
    [0.7, 650, 1600],
    [0.7, 1600, 650],
  ],
};

function samplesOf([seconds, fromHz, toHz = fromHz]: Tone): number[] {
  return Array.from({ length: Math.round(seconds * RATE_HZ) }, (_, index) => {
    const at = index / RATE_HZ;
    const cycles = fromHz * at + ((toHz - fromHz) * at * at) / (2 * seconds);
    const level = Math.min(1, at / FADE_SEC, (seconds - at) / FADE_SEC);
    return Math.round(30_000 * level * Math.sin(2 * Math.PI * cycles));
  });
}

function wavOf(samples: number[]): Buffer {
  const sound = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + sound.length, 4);
  header.write("WAVEfmt ", 8);
  // The format chunk: its length, PCM and one channel, the two rates, two bytes of 16 bits a sample.
  [16, 0x0001_0001, RATE_HZ, RATE_HZ * 2, 0x0010_0002].forEach((field, index) => {
    header.writeUInt32LE(field, 16 + 4 * index);
  });
  header.write("data", 36);
  header.writeUInt32LE(sound.length, 40);
  return Buffer.concat([header, sound]);
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(`apps/mobile/assets/sounds/${name}.wav`, wavOf(tones.flatMap(samplesOf)));
}
