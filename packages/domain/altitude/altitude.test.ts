import { describe, expect, it } from "vitest";

import { altitudeOfPressure, altitudeOnQnh, pressureOfAltitude, qnhForHeight } from "./atmosphere";
import { createPressureHistory } from "./pressureHistory";
import { createUptimeClock } from "./uptimeClock";
import { DEFAULT_VARIO_SOUND, varioTone } from "./varioTone";

describe("the standard atmosphere", () => {
  it.each([
    [900, 988.5],
    [700, 3012.2],
    [1020, -56.0],
  ])("puts %d hPa at %d m", (hpa, metres) => {
    expect(altitudeOfPressure(hpa)).toBeCloseTo(metres, 1);
    expect(pressureOfAltitude(altitudeOfPressure(hpa))).toBeCloseTo(hpa, 6);
  });

  it("converts to and from a QNH", () => {
    expect(altitudeOnQnh(altitudeOfPressure(900), 1025)).toBeCloseTo(1085.9, 1);
    expect(qnhForHeight(altitudeOfPressure(850), 1500)).toBeCloseTo(1018.39, 2);
  });

  it("refuses what no sensor or weather gives", () => {
    expect([0, 101_325, Number.NaN].map(altitudeOfPressure)).toEqual([null, null, null]);
    expect(qnhForHeight(altitudeOfPressure(850), 4900)).toBeNull();
  });
});

describe("the pressure history", () => {
  function historyOf(seconds, hz) {
    const history = createPressureHistory();
    for (let t = 0; t <= seconds * 1000; t += 1000 / hz) {
      history.add({
        kind: "pressure",
        t,
        hpa: pressureOfAltitude(1000 + t / 1000),
        source: "phone",
      });
    }
    return history;
  }

  it.each([1, 20])("gives a late fix the pressure of its own moment at %d Hz", (hz) => {
    expect(historyOf(1800, hz).altitudeAt(900_500)).toBeCloseTo(1900.5, 2);
  });

  it("gives null when no reading is near, and forgets the distant past", () => {
    const history = historyOf(3600, 10);
    expect(history.altitudeAt(3_601_000)).toBeCloseTo(4600, 0);
    expect(history.altitudeAt(3_610_000)).toBeNull();
    expect(history.altitudeAt(1000)).toBeNull();
  });

  it("goes on after the clock is set back", () => {
    const history = historyOf(100, 1);
    history.add({ kind: "pressure", t: 50_500, hpa: 900, source: "phone" });
    expect(history.altitudeAt(50_500)).toBeCloseTo(988.5, 1);
    expect(history.altitudeAt(90_000)).toBeNull();
  });
});

describe("the uptime clock", () => {
  it("dates a reading that arrives late to when it was taken", () => {
    const toEpochMs = createUptimeClock();
    expect([toEpochMs(50, 1e12), toEpochMs(51, 1e12 + 9000)]).toEqual([1e12, 1e12 + 1000]);
  });

  it("follows a clock that was set forward", () => {
    const toEpochMs = createUptimeClock();
    toEpochMs(0, 0);
    const times = Array.from({ length: 40 }, (_, sec) =>
      toEpochMs(sec + 1, 3_601_000 + sec * 1000),
    );
    expect(times.at(-1)).toBe(3_640_000);
  });
});

it("beeps higher and faster in lift, hums in strong sink and is silent between", () => {
  const [weak, strong, glide, sink] = [0.3, 4, -1.2, -4].map((ms) =>
    varioTone(ms, DEFAULT_VARIO_SOUND),
  );
  expect(strong.pitchHz).toBeGreaterThan(weak.pitchHz);
  expect(strong.beepsPerSec).toBeGreaterThan(weak.beepsPerSec);
  expect(glide).toBeNull();
  expect(sink.beepsPerSec).toBeNull();
  expect(sink.pitchHz).toBeLessThan(weak.pitchHz);
});
