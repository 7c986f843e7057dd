export const RECORDING_KINDS = ["flight", "hikefly", "session"] as const;

/** An ordinary flight, a hike-and-fly day or a touch-and-go session. */
export type RecordingKind = (typeof RECORDING_KINDS)[number];
