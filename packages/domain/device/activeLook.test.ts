import fc from "fast-check";
import { expect, test } from "vitest";

import { activeLook, drawGlasses, openReplies } from "./activeLook";

const hex = (bytes) => Buffer.from(bytes).toString("hex").toUpperCase();

test.each([
  [activeLook.power(true), "FF 00 00 06 01 AA"],
  [activeLook.clear(), "FF 01 00 05 AA"],
  [activeLook.askBattery(7), "FF 05 01 06 07 AA"],
  [activeLook.brightness(12), "FF 10 00 06 0C AA"],
  [activeLook.grey(0), "FF 30 00 06 00 AA"],
  [activeLook.fill(30, 181, 273, 230), "FF 34 00 0D 00 1E 00 B5 01 11 00 E6 AA"],
  [
    activeLook.text(152, 128, 2, "hello 4"),
    "FF 37 00 14 00 98 00 80 04 02 0F 68 65 6C 6C 6F 20 34 00 AA",
  ],
  [
    activeLook.text(273, 230, 3, "2450\u00a0m"),
    "FF 37 00 13 01 11 00 E6 04 03 0F 32 34 35 30 20 6D 00 AA",
  ],
  [activeLook.hold(), "FF 39 00 06 00 AA"],
  [activeLook.flush(), "FF 39 00 06 01 AA"],
  [activeLook.releaseHolds(), "FF 39 00 06 FF AA"],
])("frame %#", (frame, expected) => {
  expect(hex(frame)).toBe(expected.replaceAll(" ", ""));
});

test("a screen is held, erased, written in ASCII and flushed", () => {
  const bytes = drawGlasses([{ label: "Vario", value: "−1.5 °" }]);
  const frames = [];
  for (let at = 0; at < bytes.length; at += bytes[at + 3])
    frames.push(bytes.slice(at, at + bytes[at + 3]));

  expect(frames.map(([, command]) => command)).toEqual([0x39, 0x30, 0x34, 0x37, 0x37, 0x39]);
  expect(String.fromCharCode(...frames[4].slice(11, -2))).toBe("-1.5 ?");
});

const REPLIES = [
  ["FF 05 01 07 07 64 AA", { batteryPercent: 100 }],
  ["FF 05 11 00 08 AA 2A AA", { batteryPercent: 42 }],
  ["FF E2 00 08 37 04 00 AA", "junk"],
  ["FF 05 01 07 07 64 00", "junk"],
  ["FF 05 10 FF FF", "junk"],
  ["00 FF 06 00 07 FF AA AA", "ignored"],
].map(([text, decoded]) => [Buffer.from(text.replaceAll(" ", ""), "hex"), decoded]);

test.each(REPLIES)("reply %#, and the one after it", (bytes, decoded) => {
  expect(openReplies()([...bytes, ...REPLIES[0][0]])).toMatchObject([decoded, REPLIES[0][1]]);
});

test("replies among noise read the same wherever they are cut", () => {
  const piece = fc.oneof(fc.constantFrom(...REPLIES.map(([bytes]) => bytes)), fc.uint8Array());
  fc.assert(
    fc.property(fc.array(piece), fc.nat(60), (pieces, at) => {
      const [bytes, decode] = [Buffer.concat(pieces), openReplies()];
      const inTwo = [...decode(bytes.subarray(0, at)), ...decode(bytes.subarray(at))];
      expect(inTwo).toEqual(openReplies()(bytes));
    }),
  );
});
