import type { RecordingKind } from "@packages/domain/track/recordingKind";

export function flightScreenOf(kind: RecordingKind): "Session" | "Cockpit" {
  return kind === "session" ? "Session" : "Cockpit";
}
