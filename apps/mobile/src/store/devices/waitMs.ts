import type { Action } from "@reduxjs/toolkit";
import { delay, race, take } from "typed-redux-saga";

import { pressureTracked, sampleTracked } from "../recording/recordingSlice";

/** A delay that also ends with the screen off, when Android runs no timers but samples still arrive. */
export function* waitMs(ms: number) {
  const untilT = Date.now() + ms;
  const isLateSample = (action: Action) =>
    (sampleTracked.match(action) || pressureTracked.match(action)) && Date.now() >= untilT;
  yield* race([delay(ms), take(isLateSample)]);
}
