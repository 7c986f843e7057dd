import fc from "fast-check";
import { expect, test } from "vitest";

import { bearingDeg, destination, distanceM, offsetM, turnDeg } from "./sphere";

test("a degree of latitude is 111.195 km on the FAI sphere", () => {
  expect(distanceM({ lat: 46, lon: 8 }, { lat: 47, lon: 8 })).toBeCloseTo(111_195, 0);
});

test("turns and offsets take the short way across north and the date line", () => {
  expect(turnDeg(350, 10)).toBe(20);
  expect(turnDeg(10, 350)).toBe(-20);
  expect(offsetM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }).east).toBeCloseTo(222.4, 1);
});

test("a destination lies at the distance and bearing asked for", () => {
  const range = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      range(-80, 80),
      range(-180, 180),
      range(0, 360),
      range(10, 5e5),
      (lat, lon, toward, length) => {
        const end = destination({ lat, lon }, toward, length);
        expect(distanceM({ lat, lon }, end)).toBeCloseTo(length, 2);
        expect(turnDeg(toward, bearingDeg({ lat, lon }, end))).toBeCloseTo(0, 3);
      },
    ),
  );
});
