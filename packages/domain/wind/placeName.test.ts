import { expect, test } from "vitest";

import { placeName } from "./placeName";

test.each([
  "Zell am See",
  "St.Johann im Pongau",
  "Innsbruck/Flughafen",
  "La Seu d'Urgell",
  "Madrid, El Retiro",
  "A Coruña",
  "Àger",
  "Castejón de Sos II",
])("%s is restored from capitals", (name) => {
  expect(placeName(name.toUpperCase())).toBe(name);
});

test("a name with small letters is left as its provider wrote it", () => {
  expect(placeName("Flühli, LU")).toBe("Flühli, LU");
});
