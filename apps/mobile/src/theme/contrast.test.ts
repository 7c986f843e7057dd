import { describe, expect, it } from "vitest";

import { CLIMB_RAMP, climbColor, climbStretches } from "./climbRamp";
import { MARKER_COLORS, outlineOf } from "./markerColors";
import palette from "./palette.json";

// WCAG 2's relative luminance, and its minimum ratios.
const TEXT = 4.5;
const GRAPHIC = 3;

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string): number {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const SEMANTIC = ["ink", "muted", "accentInk", "danger", "good", "baro", "gnss"];
const TEXT_ON = {
  ground: SEMANTIC,
  surface: SEMANTIC,
  raised: ["ink", "muted"],
  accentSoft: ["ink", "muted", "accentInk", "danger"],
  dangerSoft: ["ink", "muted", "danger"],
  goodSoft: ["ink", "muted", "good"],
  mapGround: ["ink", "muted"],
  ink: ["onInk"],
  muted: ["onInk"],
  danger: ["onInk"],
  accent: ["onAccent"],
};

describe.each(Object.entries(palette))("the %s theme", (_, colors) => {
  it.each(Object.entries(TEXT_ON))("has readable text on %s", (ground, inks) => {
    expect(inks.filter((ink) => contrast(colors[ink], colors[ground]) < TEXT)).toEqual([]);
  });

  it.each(CLIMB_RAMP)(
    "shows climb colour $color against its outline and on each ground",
    ({ color }) => {
      expect(contrast(color, colors.outline)).toBeGreaterThanOrEqual(GRAPHIC);
      for (const ground of [colors.surface, colors.mapGround, colors.sky]) {
        const best = Math.max(contrast(color, ground), contrast(colors.outline, ground));
        expect(best).toBeGreaterThanOrEqual(GRAPHIC);
      }
    },
  );
});

it.each(Object.entries(MARKER_COLORS))("outlines a %s marker", (_, color) => {
  expect(contrast(color, outlineOf(color))).toBeGreaterThanOrEqual(GRAPHIC);
});

it("cuts a track into joined stretches of one colour", () => {
  const points = [0, 3, 3, -3, null, 3].map((climbMs) => ({ climbMs }));
  expect(climbStretches(points)).toEqual([
    { color: climbColor(-3), stretches: [points.slice(2, 4)] },
    { color: climbColor(0), stretches: [points.slice(3, 5)] },
    { color: climbColor(3), stretches: [points.slice(0, 3), points.slice(4)] },
  ]);
});
