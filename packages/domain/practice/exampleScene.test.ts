import { expect, test } from "vitest";

import { readFinalGlide } from "../course/finalGlide";
import { nextIndex } from "../course/progress";
import { exampleScene } from "./exampleScene";

test("the example is in the air, past its start, with airspace and ground known", () => {
  const [climbing, gliding] = [exampleScene("climbing"), exampleScene("gliding")];
  for (const { tracker } of [climbing, gliding]) {
    expect(nextIndex(tracker.course.progress)).toBe(1);
    expect(tracker.hazards.next.name).toBe("TMA 1");
    expect(tracker.hazards.groundM).toBeLessThan(tracker.fix.gnssAlt);
  }
  expect(climbing.tracker.vario.climbMs).toBeGreaterThan(1);
  expect(climbing.scenery.targets).toHaveLength(1);
  expect(readFinalGlide(gliding.tracker).marginM).toBeGreaterThan(0);
  expect(gliding.tracker.vario.glideRatio).toBeGreaterThan(5);
});
