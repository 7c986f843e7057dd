import { runSaga, stdChannel } from "redux-saga";
import { expect, test, vi } from "vitest";

import { keepRunning } from "./keepRunning";
import { sampleTracked } from "./recording/recordingSlice";

test("a saga that keeps throwing does not spin, and works again once its fault has passed", async () => {
  const channel = stdChannel();
  const work = vi.fn(() => {
    throw new Error("a fault");
  });
  const running = keepRunning(
    { run: (saga) => runSaga({ channel, onError() {} }, saga) },
    function* () {
      yield work();
    },
  );
  await new Promise((resolve) => setImmediate(resolve));
  expect(work).toHaveBeenCalledTimes(21);

  work.mockReturnValue();
  channel.put(sampleTracked({}));
  await running;
  expect(work).toHaveBeenCalledTimes(22);
});
