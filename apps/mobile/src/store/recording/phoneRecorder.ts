import { flightIdSchema } from "@packages/domain/track/ids";
import type { UnknownAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { buffers, channel } from "redux-saga";

import { barometer } from "@/platform/barometer";
import { location } from "@/platform/location";
import { isAppVisible } from "@/platform/visibility";
import { heldWork } from "./holdAwake";
import { createRecorder } from "./recorder";
import { barometerStarted, locationChanged } from "./recordingSlice";
import { createSensors } from "./sensors";

/** What the recorder announces, on its way to the store. */
export const recorderActions = channel<UnknownAction>(buffers.expanding());
const dispatch = recorderActions.put;

export const sensors = createSensors({
  location,
  barometer,
  isPrompt: isAppVisible,
  onPressure: (sample) => recorder.receivePressure(sample),
  onBarometer: (access) => dispatch(barometerStarted(access)),
  onLocation: (working) => dispatch(locationChanged({ working })),
});

export const recorder: ReturnType<typeof createRecorder> = createRecorder({
  sensors,
  dispatch,
  now: () => Date.now(),
  newId: () => flightIdSchema.parse(randomUUID()),
});

/** The system may start the program, with no screen, only to deliver fixes. */
export function listenForFixes(startStore: () => Promise<void>): void {
  location.listen({
    async onReadings(readings) {
      await startStore();
      await recorder.receive(await sensors.fixesOf(readings));
      await heldWork();
    },
    onFault: () => dispatch(locationChanged({ working: false })),
  });
}
