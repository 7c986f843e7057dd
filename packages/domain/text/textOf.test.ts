import { expect, it } from "vitest";

import { textOf } from "./textOf";

it("reads a name alike from UTF-8, with or without its mark, and from Windows-1252", () => {
  const name = "Škrlatica – Hütte";
  expect(textOf(Buffer.from(name))).toBe(name);
  expect(textOf(Buffer.from(`\uFEFF${name}`))).toBe(name);
  expect(textOf(Buffer.from("\x8akrlatica \x96 H\xfctte", "latin1"))).toBe(name);
});
