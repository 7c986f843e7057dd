import { expect, it } from "vitest";

import { stepBarometer } from "./barometer";

const hpaAt = (metres) => 1013.25 * (1 - metres / 44330.77) ** 5.25588;

/** The climb shown after each reading, which is timed when it arrives and not when it was taken. */
function shownClimbs(takenTimes, heightAt, arrivalOf = (t) => t) {
  let live = null;
  return takenTimes.map((t) => {
    const sample = { kind: "pressure", t: arrivalOf(t), hpa: hpaAt(heightAt(t)), source: "Vario" };
    live = stepBarometer(live, sample, 3);
    return live.filter.climbMs;
  });
}

const everyMs = (stepMs) => Array.from({ length: 30_000 / stepMs }, (_, at) => at * stepMs);

it.each([
  [100, 500],
  [100, 2000],
  [200, 1000],
  [1000, 600],
  [1000, 1700],
])(
  "readings every %d ms that wait %d ms for a busy app leave a steady climb steady",
  (step, wait) => {
    const heldUp = (t) => (t >= 15_000 && t < 15_000 + wait ? 15_000 + wait - 30 + t / 1000 : t);
    const climbs = shownClimbs(everyMs(step), (t) => 1500 + 0.003 * t, heldUp);
    expect(Math.max(...climbs.map((climb) => Math.abs(climb - 3)))).toBeLessThan(0.1);
  },
);

it("an instrument that always sends in bursts is still followed into sink", () => {
  const bursts = everyMs(1000).flatMap((t) => [t, t + 100]);
  expect(shownClimbs(bursts, (t) => 1500 - 0.002 * t).at(16)).toBeCloseTo(-2, 0);
});
