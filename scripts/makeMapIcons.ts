import { writeFileSync } from "node:fs";

import { writePng } from "../packages/domain/testing/writePng";

type Point = [x: number, y: number];

const SIDE = 64;
// MapLibre reads alpha as distance: the edge is at 0.75, and a pixel further out is 1/8 less.
const EDGE_ALPHA = 0.75;
const ALPHA_PER_PX = 1 / 8;

const SHAPES: Record<string, Point[]> = {
  arrow: [
    [32, 8],
    [49, 31],
    [37, 29],
    [37, 56],
    [27, 56],
    [27, 29],
    [15, 31],
  ],
  dart: [
    [32, 8],
    [51, 56],
    [32, 45],
    [13, 56],
  ],
  triangle: [
    [32, 8],
    [55, 50],
    [9, 50],
  ],
};

function depthInside(shape: Point[], x: number, y: number): number {
  let nearest = Infinity;
  let inside = false;
  shape.forEach(([ax, ay], index) => {
    const [bx, by] = shape.at(index - 1) ?? [ax, ay];
    const [dx, dy] = [bx - ax, by - ay];
    const along = Math.max(0, Math.min(1, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy)));
    nearest = Math.min(nearest, Math.hypot(x - ax - along * dx, y - ay - along * dy));
    if (ay > y !== by > y && x < ax + ((y - ay) * dx) / dy) inside = !inside;
  });
  return inside ? nearest : -nearest;
}

for (const [name, shape] of Object.entries(SHAPES)) {
  const png = writePng(SIDE, (x, y) => {
    const alpha = EDGE_ALPHA + depthInside(shape, x + 0.5, y + 0.5) * ALPHA_PER_PX;
    return [0, 0, 0, 255 * alpha];
  });
  writeFileSync(`apps/mobile/assets/map/${name}.png`, png);
}
