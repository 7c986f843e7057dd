import type { Saga, SagaMiddleware } from "redux-saga";
import { take } from "typed-redux-saga";

import { recordingOpened, sampleTracked } from "./recording/recordingSlice";

/** After so many it waits for a sample each time, lest one that throws as it starts spin for ever. */
const PROMPT_RESTARTS = 20;

function* awaitSample() {
  yield* take([sampleTracked, recordingOpened]);
}

/** Each saga runs alone and starts again if it throws, so no fault elsewhere stops a recording. */
export async function keepRunning(sagas: Pick<SagaMiddleware, "run">, saga: Saga): Promise<void> {
  for (let restarts = 0; ; restarts++) {
    try {
      return await sagas.run(saga).toPromise();
    } catch {
      if (restarts >= PROMPT_RESTARTS) await sagas.run(awaitSample).toPromise();
    }
  }
}
