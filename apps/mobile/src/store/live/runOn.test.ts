import { runSaga, stdChannel } from "redux-saga";
import { expect, it, onTestFinished, vi } from "vitest";

import { runOn } from "./runOn";

it("repeats a failed job at a tick only after its wait, with timers stopped", () => {
  vi.useFakeTimers();
  const channel = stdChannel();
  const attempt = vi.fn(() => {
    throw new Error("offline");
  });
  const is = (wanted) => (action) => action.type === wanted;
  const job = function* () {
    yield attempt();
  };
  const task = runSaga({ channel }, runOn, [is("online")], job, is("tick"));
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
  channel.put({ type: "online" });
  expect(attempt).toHaveBeenCalledTimes(6);
});
