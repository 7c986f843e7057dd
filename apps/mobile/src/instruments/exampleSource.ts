import type { Page } from "@packages/domain/layout/layout";
import { type ExampleMoment, exampleScene } from "@packages/domain/practice/exampleScene";
import { lruMemoize } from "@reduxjs/toolkit";

import { fixedSource, type InstrumentSource } from "./source";

const sourceAt = lruMemoize(
  (moment: ExampleMoment): InstrumentSource => {
    const { scenery, ...flown } = exampleScene(moment);
    return { ...fixedSource({ flight: null, ...flown }), scenery };
  },
  { maxSize: 2 },
);

/** A made-up flight for previews and figures: in a thermal, or on glide for a page with no radar. */
export function exampleSource(page?: Page): InstrumentSource {
  const gliding = page?.tiles.every(({ type }) => type !== "radar");
  return sourceAt(gliding ? "gliding" : "climbing");
}
