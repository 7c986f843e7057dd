import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { playFixes } from "./practiceFeed";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function play(fixes, speed) {
  const feed = { delivered: [], onEnd: vi.fn() };
  const onFixes = async (batch) => void feed.delivered.push(...batch);
  return { ...feed, stop: playFixes({ fixes, speed: () => speed, onFixes, onEnd: feed.onEnd }) };
}

test.each([1, 60])("at %d× fixes come at that multiple of their pace", async (speed) => {
  const feed = play(scriptedTrack([{ sec: 1000 }]), speed);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(feed.delivered).toHaveLength(10 * speed + 1);

  feed.stop();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(feed.delivered).toHaveLength(10 * speed + 1);
  expect(feed.onEnd).not.toHaveBeenCalled();
});

test("row 16: it plays on through midnight on the device's clock, and skips a long gap", async () => {
  vi.setSystemTime(Date.UTC(2026, 6, 14, 23, 59, 50));
  const fixes = scriptedTrack([{ sec: 15 }, { sec: 3600, silent: true }, { sec: 5 }]);
  const feed = play(fixes, 1);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(feed.delivered).toEqual(fixes);
  expect(feed.onEnd).toHaveBeenCalledOnce();
});
