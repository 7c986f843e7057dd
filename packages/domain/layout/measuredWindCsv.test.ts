import Papa from "papaparse";
import { expect, it } from "vitest";

import { scriptedTrack } from "../testing/scriptedTrack";
import { runToEnd } from "../time/slices";
import { measuredWindCsv, measuredWinds } from "./measuredWindCsv";

it("gives a row for each circle, with a missing altitude left empty", () => {
  const fixes = scriptedTrack(
    [
      { sec: 30, kmh: 36, climbMs: -1 },
      { sec: 130, kmh: 36, climbMs: 2, turnDegS: 18 },
    ],
    { baro: false, wind: { fromDeg: 300, speedMs: 4 } },
  );
  const csv = measuredWindCsv(runToEnd(measuredWinds(fixes, "flight")));
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true, dynamicTyping: true });

  expect(data.length).toBeGreaterThanOrEqual(5);
  for (const row of data) {
    expect(row.wind_speed_ms).toBeCloseTo(4, 0);
    expect(Math.abs(row.wind_from_deg - 300)).toBeLessThan(5);
    expect(row.quality).toBeGreaterThan(0.8);
    expect(row.gnss_altitude_m).toBeGreaterThan(1400);
    expect(row.pressure_altitude_m).toBeNull();
  }
});
