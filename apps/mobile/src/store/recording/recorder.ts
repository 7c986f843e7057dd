import { HOUR_MS } from "@packages/domain/time/durations";
import type { Fix } from "@packages/domain/track/fix";
import type { Flight } from "@packages/domain/track/flight";
import type { FlightId } from "@packages/domain/track/ids";
import type { PressureSample } from "@packages/domain/tracker/samples";
import type { UnknownAction } from "@reduxjs/toolkit";

import { createTurns } from "@/db/turns";
import { flightRepository } from "@/repositories/flightRepository";
import { openRecording, type Recording } from "./recording";
import {
  type Arming,
  type CloseCause,
  keepTrackAsked,
  recordingClosed,
  recordingOpened,
  recoveryEnded,
  type UntimedInput,
} from "./recordingSlice";

/** A recording found open this long after its last fix is over. */
const ABANDONED_AFTER_MS = 2 * HOUR_MS;

/** What feeds a recording: the phone's sensors or a practice flight. Neither call rejects. */
export type Source = { start: () => Promise<void>; stop: () => Promise<void> };

type Dependencies = {
  sensors: Source;
  dispatch: (action: UnknownAction) => void;
  now: () => number;
  newId: () => FlightId;
};

/** Opens, continues and closes recordings, one command at a time. */
export function createRecorder({ sensors, dispatch, now, newId }: Dependencies) {
  const inTurn = createTurns();
  let open: Recording | null = null;
  let source = sensors;
  /** Set from End until the last write succeeds. */
  let closing: CloseCause | null = null;

  function announce(recording: Recording, cause: "armed" | "resumed" | "recovered"): void {
    open = recording;
    dispatch(recordingOpened({ ...recording.snapshot(), cause }));
  }

  async function reopen(flight: Flight, leadMs: number): Promise<Recording> {
    const samples = await flightRepository.samplesOf(flight.id);
    const nextSeq = await flightRepository.nextSeq(flight.id);
    return openRecording({ flight, earlier: { samples, nextSeq, leadMs }, dispatch, now });
  }

  /** False if the disk is full; the recording then stays in memory for another try. */
  async function close(recording: Recording, wanted: CloseCause): Promise<boolean> {
    const { fix } = recording.snapshot().tracker;
    const cause = fix ? wanted : "empty";
    if (cause === "discarded" || cause === "empty") {
      await recording.flush();
      await flightRepository.remove(recording.snapshot().flight.id).catch(() => {});
    } else {
      recording.update({ state: "ended", endedAt: fix?.t });
      if (!(await recording.flush())) return false;
    }
    dispatch(recordingClosed({ flight: recording.snapshot().flight, cause }));
    return true;
  }

  async function finish(cause: CloseCause): Promise<void> {
    if (!open) return;
    if (!closing) await source.stop();
    closing ??= cause;
    if (!(await close(open, closing))) return;
    open = null;
    closing = null;
    source = sensors;
  }

  /** The write is awaited outside the turn, so a slow disk never holds up the instruments. */
  async function withOpen(work: (recording: Recording) => unknown): Promise<void> {
    const recording = await inTurn(async () => {
      if (open && !closing) await work(open);
      return open;
    });
    await recording?.flush();
  }

  return {
    /** Continues a recording that a kill left open, and closes one left open for hours. */
    recover: (leadMs = 0) =>
      inTurn(async () => {
        try {
          for (const flight of open ? [] : await flightRepository.unfinished()) {
            const recording = await reopen(flight, leadMs);
            const over = flight.origin === "practice" || recording.idleMs() > ABANDONED_AFTER_MS;
            if (over || open) await close(recording, "abandoned");
            else open = recording;
          }
          if (open) announce(open, "recovered");
        } finally {
          dispatch(recoveryEnded());
        }
        await (open ? sensors.start() : sensors.stop());
      }),

    arm: ({ kind, inputs = [] }: Arming, practice?: Source & { startT: number }) =>
      inTurn(async () => {
        if (open) return;
        const flight: Flight = {
          id: newId(),
          kind,
          origin: practice ? "practice" : "recorded",
          // A hike or a session is wanted from its first step.
          state: kind === "flight" ? "armed" : "recording",
          startedAt: practice?.startT ?? now(),
          endedAt: null,
          taskId: null,
          title: "",
        };
        const recording = openRecording({ flight, dispatch, now });
        announce(recording, "armed");
        for (const input of inputs) recording.trackInput(input);
        source = practice ?? sensors;
        await Promise.all([source.start(), recording.flush()]);
      }),

    resume: (flightId: string, leadMs = 0) =>
      inTurn(async () => {
        const ended = await flightRepository.find(flightId);
        if (open || ended?.origin !== "recorded") return;
        const { summary: _, ...flight } = ended;
        const recording = await reopen({ ...flight, state: "recording", endedAt: null }, leadMs);
        announce(recording, "resumed");
        await Promise.all([sensors.start(), recording.flush()]);
      }),

    receive: (fixes: readonly Fix[]) =>
      withOpen(async (recording) => {
        const events = fixes.flatMap(recording.trackFix);
        if (events.some(({ type }) => type === "autoEnd")) await finish("autoEnded");
      }),

    receivePressure(sample: PressureSample): void {
      if (source === sensors && !closing) open?.trackPressure(sample);
    },

    give: (input: UntimedInput) => withOpen((recording) => recording.trackInput(input)),
    startNow: () => withOpen((recording) => recording.startNow()),

    /** A track with no takeoff may be a missed flight, so the pilot is asked about it first. */
    end: () =>
      inTurn(() => {
        const { flight, tracker } = open?.snapshot() ?? {};
        return flight?.state === "armed" && tracker?.fix
          ? dispatch(keepTrackAsked())
          : finish("ended");
      }),

    endArmed: (keep: boolean) =>
      inTurn(async () => {
        if (open?.snapshot().flight.state === "armed") await finish(keep ? "ended" : "discarded");
      }),

    /** Another try at what a full disk refused. */
    retryStorage: () =>
      inTurn(async () => void (await (closing ? finish(closing) : open?.flush()))),

    /** After the pilot has been in the system's settings, where location may have come back. */
    restartSensors: () =>
      inTurn(() => (open && !closing && source === sensors ? sensors.start() : undefined)),
  };
}
