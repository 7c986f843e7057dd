import UPNG from "upng-js";

type Rgba = [red: number, green: number, blue: number, alpha: number];

/** A square, lossless picture. */
export function writePng(side: number, pixelAt: (x: number, y: number) => Rgba): Uint8Array {
  const pixels = new Uint8ClampedArray(side * side * 4);
  for (let index = 0; index < side * side; index++) {
    pixels.set(pixelAt(index % side, Math.floor(index / side)), index * 4);
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], side, side, 0));
}
