import { practiceFlight } from "@packages/domain/practice/practiceFlight";
import { initialTracker, stepTracker } from "@packages/domain/tracker/tracker";
import { EMPTY_TRAIL, extendTrail } from "@packages/domain/tracker/trail";

import { fixedSource, type InstrumentSource } from "./source";

const START_T = Date.UTC(2026, 5, 21, 11, 30);
/** Late in the practice flight's first thermal. */
const FIXES_FLOWN = 178;

function flyToTheThermal(): InstrumentSource {
  let tracker = initialTracker("flight");
  let trail = EMPTY_TRAIL;
  for (const fix of practiceFlight({ startT: START_T }).slice(0, FIXES_FLOWN)) {
    tracker = stepTracker(tracker, fix).state;
    trail = extendTrail(trail, tracker);
  }
  return fixedSource({ flight: null, tracker, trail });
}

let example: InstrumentSource | undefined;

/** One moment of a made-up flight, for previews and figures. */
export function exampleSource(): InstrumentSource {
  example ??= flyToTheThermal();
  return example;
}
