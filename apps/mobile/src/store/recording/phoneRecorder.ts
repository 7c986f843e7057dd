import { flightIdSchema } from "@packages/domain/track/ids";
import type { BarometerAccess } from "@packages/platform/barometer";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { buffers, channel } from "redux-saga";

import { location } from "@/platform/location";
import { heldWork } from "./holdAwake";
import { createRecorder } from "./recorder";
import { createSensors } from "./sensors";

export const barometerStarted = createAction<BarometerAccess>("recording/barometerStarted");
export const locationChanged = createAction<{ working: boolean }>("recording/locationChanged");

/** What the recorder announces, on its way to the store. */
export const recorderActions = channel<UnknownAction>(buffers.expanding());
const dispatch = recorderActions.put;

export const sensors = createSensors({
  location,
  barometer: { start: async () => "unavailable", stop() {} },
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
