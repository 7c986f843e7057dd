import { runSaga, stdChannel } from "redux-saga";
import { expect, it, onTestFinished, vi } from "vitest";

import { chanceToSend } from "./liveSlice";
import { runOn } from "./runOn";

it("repeats a failed job at a tick only after its wait, and soon once the network is back", async () => {
  vi.useFakeTimers();
  const channel = stdChannel();
  const attempt = vi.fn(() => {
    throw new Error("offline");
  });
  const is = (wanted) => (action) => action.type === wanted;
  const job = function* () {
    yield attempt();
  };
  const task = runSaga({ channel }, runOn, [chanceToSend.match], job, is("tick"));
  onTestFinished(() => {
    task.cancel();
    vi.useRealTimers();
  });

  for (let sec = 0; sec < 60; sec++) {
    vi.setSystemTime(Date.now() + 1000);
    channel.put({ type: "tick" });
  }
  // At once, and after 2, 4, 8 and 16 s.
  expect(attempt).toHaveBeenCalledTimes(5);
  channel.put(chanceToSend());
  expect(attempt).toHaveBeenCalledTimes(6);
  await vi.advanceTimersByTimeAsync(2000);
  expect(attempt).toHaveBeenCalledTimes(7);
});
