import { MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";
import type { Action } from "@reduxjs/toolkit";
import { buffers } from "redux-saga";
import { actionChannel, call, delay, race, take } from "typed-redux-saga";

import { chanceToSend } from "./liveSlice";

type Trigger = (action: Action) => boolean;

const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/**
 * Runs `job` now and after each trigger, one run at a time. The job may ask to run again after a
 * wait. Waits are for when no fix arrives, as after End: in flight a trigger always comes first.
 * A `tick` is a trigger that sits out the wait after a failure, for a job that is costly to repeat.
 */
export function* runOn(
  triggers: Trigger[],
  job: () => Generator<unknown, number | undefined>,
  tick: Trigger = () => false,
) {
  const triggered = yield* actionChannel([...triggers, tick], buffers.sliding(1));
  let failures = 0;

  function* nextTrigger(ticksCountFromT: number) {
    for (;;) {
      const action = yield* take(triggered);
      // A network is announced a moment before it carries calls, so the next waits are short again.
      if (chanceToSend.match(action)) failures = 0;
      if (!tick(action) || Date.now() >= ticksCountFromT) return;
    }
  }

  for (;;) {
    let waitMs = 0;
    try {
      waitMs = (yield* job()) ?? 0;
      failures = 0;
    } catch {
      waitMs = Math.min(LONGEST_WAIT_MS, 2 * SECOND_MS * 2 ** failures++);
    }
    yield* race([
      call(nextTrigger, waitMs && Date.now() + waitMs),
      ...(waitMs ? [delay(waitMs)] : []),
    ]);
  }
}
