import { flightFixes } from "../analysis/flights";
import type { Sliced } from "../time/slices";
import type { TrackedRecording } from "../tracker/summary";
import { scoreFlights } from "./scoreFlights";
import type { XcScore } from "./xcScore";

/** The score of a recording's best flight. Ground travel is left out. */
export function scoreRecording(recording: TrackedRecording): Sliced<XcScore | null> {
  return scoreFlights(flightFixes(recording));
}
