import { afterEach, expect, test, vi } from "vitest";

import { createSensors } from "./sensors";

const T = Date.UTC(2026, 6, 14, 10);

afterEach(() => void vi.useRealTimers());

test.each([
  [0, true],
  [40_000, true],
  [-3_600_000, true],
  [-40_000, false],
  [3_600_000, false],
])(
  "with the phone's clock %d ms ahead, a fix still gets its own moment's pressure (screen on: %s)",
  async (aheadMs, screenOn) => {
    const sensors = createSensors({
      location: { altitudeReference: "geoid" },
      isPrompt: () => screenOn,
      onPressure() {},
    });
    let fixes = [];
    for (let second = 0; second <= 10; second++) {
      vi.setSystemTime(T + aheadMs + second * 1000);
      sensors.addPressure({
        kind: "pressure",
        source: "phone",
        t: Date.now(),
        hpa: 901 - second / 10,
      });
      fixes = await sensors.fixesOf([
        { t: T + second * 1000, lat: 46.5, lon: 7.9, altitudeM: 1000 },
      ]);
    }
    expect(fixes[0].baroAlt).toBeCloseTo(988.5, 1);
  },
);
