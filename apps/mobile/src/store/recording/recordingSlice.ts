import type { Fix } from "@packages/domain/track/fix";
import type { Flight } from "@packages/domain/track/flight";
import type { RecordingKind } from "@packages/domain/track/recordingKind";
import type { PilotInput, PressureSample, StoredSample } from "@packages/domain/tracker/samples";
import {
  initialTracker,
  type TrackerEvent,
  type TrackerState,
} from "@packages/domain/tracker/tracker";
import { EMPTY_TRAIL, type Trail } from "@packages/domain/tracker/trail";
import type { BarometerAccess } from "@packages/platform/barometer";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";

type Untimed<Input> = Input extends unknown ? Omit<Input, "t"> : never;
/** The recorder adds the time, by the receiver's clock. */
export type UntimedInput = Untimed<PilotInput>;

export type Arming = { kind: RecordingKind; inputs?: UntimedInput[] };
type Snapshot = { flight: Flight; tracker: TrackerState; trail: Trail };

export const armRequested = createAction<Arming>("recording/armRequested");
export const practiceRequested = createAction<{ fixes: readonly Fix[] }>(
  "recording/practiceRequested",
);
export const inputGiven = createAction<UntimedInput>("recording/inputGiven");
/** A reading from an external barometer. */
export const pressureReceived = createAction<PressureSample>("recording/pressureReceived");
export const startNowRequested = createAction("recording/startNowRequested");
export const endRequested = createAction("recording/endRequested");
export const resumeRequested = createAction<{ flightId: string }>("recording/resumeRequested");
export const keepTrackAsked = createAction("recording/keepTrackAsked");
export const keepTrackAnswered = createAction<"keep" | "discard" | "cancel">(
  "recording/keepTrackAnswered",
);

export const recordingOpened = createAction<
  Snapshot & { cause: "armed" | "resumed" | "recovered" }
>("recording/opened");
export const sampleTracked = createAction<
  Snapshot & { sample: StoredSample; events: TrackerEvent[] }
>("recording/sampleTracked");
/** A barometer reading moved the vario between fixes. */
export const pressureTracked = createAction<{ tracker: TrackerState }>("recording/pressureTracked");
export const flightBegan = createAction<Flight>("recording/flightBegan");
export const storageChanged = createAction<{ failing: boolean }>("recording/storageChanged");
export const barometerStarted = createAction<BarometerAccess>("recording/barometerStarted");
export const locationChanged = createAction<{ working: boolean }>("recording/locationChanged");
export const recoveryEnded = createAction("recording/recoveryEnded");

/** `discarded` and `empty` leave no flight behind; `abandoned` was found open long after its last fix. */
export type CloseCause = "ended" | "autoEnded" | "abandoned" | "discarded" | "empty";
export const recordingClosed = createAction<{ flight: Flight; cause: CloseCause }>(
  "recording/closed",
);

export type RecordingState = {
  /** The open recording. */
  flight: Flight | null;
  tracker: TrackerState;
  trail: Trail;
  /** True from start-up until a recording left open has been looked for. */
  recovering: boolean;
  askingToKeep: boolean;
  storageFailing: boolean;
};

const CLOSED: RecordingState = {
  flight: null,
  tracker: initialTracker("flight"),
  trail: EMPTY_TRAIL,
  recovering: false,
  askingToKeep: false,
  storageFailing: false,
};

/** Written without Immer, which would walk and freeze the tracker's state on every fix. */
export function recordingReducer(
  state: RecordingState = { ...CLOSED, recovering: true },
  action: UnknownAction,
): RecordingState {
  if (sampleTracked.match(action) || recordingOpened.match(action)) {
    const { flight, tracker, trail } = action.payload;
    return { ...state, flight, tracker, trail };
  }
  if (pressureTracked.match(action)) return { ...state, tracker: action.payload.tracker };
  if (flightBegan.match(action)) return { ...state, flight: action.payload, askingToKeep: false };
  if (recordingClosed.match(action)) return { ...CLOSED, recovering: state.recovering };
  if (recoveryEnded.match(action)) return { ...state, recovering: false };
  if (storageChanged.match(action)) return { ...state, storageFailing: action.payload.failing };
  if (keepTrackAsked.match(action)) return { ...state, askingToKeep: true };
  if (keepTrackAnswered.match(action)) return { ...state, askingToKeep: false };
  return state;
}
