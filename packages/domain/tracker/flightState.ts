import type { Sources } from "../altitude/sourceHealth";
import type { AltitudeSource, SourceStatus } from "../altitude/sourceRules";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import type { LiveBarometer } from "./barometer";
import type { CircleSums } from "./circleFit";
import type { Circling } from "./circling";
import type { Gate } from "./gate";
import type { Motion } from "./motion";
import type { Qnh } from "./qnh";
import type { Recent, TrackPoint } from "./recent";
import type { Runs } from "./runs";
import type { Phase } from "./segments";
import type { Totals } from "./totals";
import type { TravelSigns } from "./travelSigns";
import type { Vario } from "./vario";
import type { Wind, WindMeasurement } from "./wind";

/** Immutable, JSON-able and bounded. */
export type FlightState = {
  readonly kind: RecordingKind;
  readonly gate: Gate;
  /** The latest fix that passed the gate; an altitude that is not believed is null. */
  readonly fix: Fix | null;
  readonly point: TrackPoint | null;
  readonly recent: Recent;
  readonly motion: Motion;
  readonly runs: Runs;
  readonly sources: Sources;
  readonly vario: Vario;
  readonly barometer: LiveBarometer | null;
  /** Null while the altimeter is uncalibrated. */
  readonly qnh: Qnh | null;
  readonly phase: Phase;
  readonly travelSigns: TravelSigns;
  readonly circling: Circling;
  readonly circle: CircleSums;
  readonly wind: Wind | null;
  /** Of the segment under way. */
  readonly tally: Totals;
  /** Of every flight in the recording, without ground travel. */
  readonly totals: Totals;
};

/** A state under construction: each part of the tracker replaces its own fields. */
export type FlightDraft = { -readonly [Part in keyof FlightState]: FlightState[Part] };

/** `t` is when it happened, which for a takeoff or landing is before it was recognised. */
export type FlightEvent =
  | { type: "takeoff"; t: number; point: TrackPoint }
  | { type: "landing"; t: number; point: TrackPoint; groundTravel: boolean }
  | { type: "midAirStart"; t: number }
  | { type: "groundTravel"; t: number }
  /** The segment that began at `t` is high over known terrain. It counts once stored as a mark. */
  | { type: "aloft"; t: number }
  | { type: "autoEnd"; t: number }
  | { type: "circlingStart" | "circlingEnd"; t: number }
  | { type: "windMeasured"; t: number; measurement: WindMeasurement }
  | { type: "qnhSet"; t: number; qnh: Qnh }
  | { type: "sourceChanged"; t: number; source: AltitudeSource; status: SourceStatus };

export type Terrain = {
  /** Metres above sea level, or null where unknown. */
  readonly groundAltM?: (lat: number, lon: number) => number | null;
};

/** The events of the sample at hand: a part may look through them and add its own. */
export type EventLog<Own> = {
  push(event: Own): void;
  some(matches: (event: { readonly type: string }) => boolean): boolean;
};
