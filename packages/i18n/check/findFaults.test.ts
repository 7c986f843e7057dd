import { expect, test } from "vitest";

import { findFaults } from "./findFaults";

const english = {
  vario: "Vario",
  unit: "km/h",
  age: "{{age}} ago",
  flights_one: "{{count}} flight",
  flights_other: "{{count}} flights",
  wind: { title: "Live wind", sections: [{ body: "The arrow flies with the wind at all times." }] },
};

const slovene = {
  vario: "Vario",
  unit: "km/h",
  age: "pred {{age}}",
  flights_one: "{{count}} let",
  flights_two: "{{count}} leta",
  flights_few: "{{count}} leti",
  flights_other: "{{count}} letov",
  wind: { title: "Veter v živo", sections: [{ body: "Puščica leti z vetrom." }] },
};

function faultsWith(changes, sameAsEnglish = ["Vario"]) {
  const translated = JSON.parse(JSON.stringify({ ...slovene, ...changes }));
  return findFaults({ language: "sl", english, translated, sameAsEnglish });
}

const withBody = (body) => ({ wind: { ...slovene.wind, sections: [{ body }] } });

test("a whole translation has no faults", () => {
  expect(faultsWith({})).toEqual([]);
});

test.each([
  ["a missing key", { age: undefined }, "age: missing"],
  ["an empty text", { age: " " }, "age: missing"],
  ["an extra key", { gust: "Sunek" }, "gust: extra"],
  ["a missing plural form", { flights_two: undefined }, "flights_two: missing plural form"],
  ["another language's plural form", { flights_many: "{{count}} letov" }, "flights_many: extra"],
  ["a changed placeholder", { age: "pred {{starost}}" }, "age: placeholders must be {{age}}"],
  ["a missing chapter", { wind: undefined }, "wind.title: missing"],
  ["a missing section", { wind: { ...slovene.wind, sections: [] } }, "sections.0.body: missing"],
  ["an English text", { age: "{{age}} Ago." }, "age: left in English"],
  ["an English singular", { flights_one: "{{count}} flight" }, "flights_one: left in English"],
  ["an English sentence", withBody("Puščica. The arrow flies with the wind."), "left in English"],
])("%s is found", (_, changes, fault) => {
  expect(faultsWith(changes)[0]).toContain(fault);
});

test("a word that is the same must be allowed, and an allowance must be needed", () => {
  expect(faultsWith({}, [])).toEqual(["vario: left in English: Vario"]);
  expect(faultsWith({ vario: "Variometer" })).toEqual(["sameAsEnglish: not needed: Vario"]);
});
