import type { ReplayTrack } from "./replayTrack";
import { clamp, indexAt, type TimeSpan, windowAt } from "./timeline";

const PLAY_RATES = [1, 2, 4, 8, 16, 32, 64] as const;

export type Playback = {
  /** The one cursor. */
  readonly t: number;
  readonly playing: boolean;
  readonly rate: number;
  /** The time that the chart shows. It always holds the cursor. */
  readonly window: TimeSpan;
};

type Track = Pick<ReplayTrack, "fixes" | "whole" | "gapMs">;

const lengthOf = ({ start, end }: TimeSpan) => end - start;

export function openPlayback(window: TimeSpan, t: number): Playback {
  return { t, playing: false, rate: 16, window };
}

export function seek(playback: Playback, { whole }: Track, to: number): Playback {
  const t = clamp(to, whole.start, whole.end);
  const { window } = playback;
  if (t >= window.start && t <= window.end) return { ...playback, t };
  const share = t > window.end ? 0.2 : 0.8;
  return { ...playback, t, window: windowAt(whole, lengthOf(window), t, share) };
}

/** Plays on by the time between two frames; no clock is read. Gaps are skipped. */
export function advance(playback: Playback, track: Track, elapsedMs: number): Playback {
  const { fixes, whole, gapMs } = track;
  const due = playback.t + elapsedMs * playback.rate;
  const index = indexAt(fixes, due);
  const nextT = fixes[index + 1]?.t ?? due;
  const t = nextT - (fixes[index]?.t ?? due) > gapMs ? nextT : due;
  return { ...seek(playback, track, t), playing: t < whole.end };
}

export function togglePlaying(playback: Playback, track: Track): Playback {
  const from = playback.t < track.whole.end ? playback.t : track.whole.start;
  return playback.playing
    ? { ...playback, playing: false }
    : { ...seek(playback, track, from), playing: true };
}

export function nextRate(playback: Playback): Playback {
  return { ...playback, rate: PLAY_RATES.find((rate) => rate > playback.rate) ?? PLAY_RATES[0] };
}

/** Magnifies the chart around the cursor, which keeps its place on the screen. */
export function zoom(playback: Playback, { whole }: Track, factor: number): Playback {
  const { t, window } = playback;
  const share = (t - window.start) / (lengthOf(window) || 1);
  return { ...playback, window: windowAt(whole, lengthOf(window) / factor, t, share) };
}

/** Moves to the start of `span`, and fills the chart with it. */
export function frame(playback: Playback, { whole }: Track, span: TimeSpan): Playback {
  const window = windowAt(whole, lengthOf(span) * 1.2, (span.start + span.end) / 2);
  return { ...playback, t: clamp(span.start, window.start, window.end), window };
}
