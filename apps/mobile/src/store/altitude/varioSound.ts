import {
  DEFAULT_VARIO_SOUND,
  varioSoundSchema,
  varioTone,
} from "@packages/domain/altitude/varioTone";
import { readVario } from "@packages/domain/tracker/readings";
import { select, take } from "typed-redux-saga";

import { speaker } from "@/platform/speaker";
import { definePreference } from "../preferences/definePreference";
import { pressureTracked, recordingClosed, sampleTracked } from "../recording/recordingSlice";

export const varioSoundPreference = definePreference(
  "varioSound",
  varioSoundSchema,
  DEFAULT_VARIO_SOUND,
);

/** Each reading sets the tone; on the ground the speaker rests. */
export function* soundVario() {
  let sounding = false;
  while (true) {
    yield* take([
      sampleTracked.match,
      pressureTracked.match,
      recordingClosed.match,
      varioSoundPreference.changed,
    ]);
    const sound = yield* select(varioSoundPreference.select);
    const tracker = yield* select((state: RootState) => state.recording.tracker);
    const wanted = sound.on && tracker.phase.mode === "fly";
    if (wanted) {
      const vario = readVario(tracker);
      void speaker.play(vario && varioTone(vario.climbMs, sound));
    } else if (sounding) {
      void speaker.rest();
    }
    sounding = wanted;
  }
}
