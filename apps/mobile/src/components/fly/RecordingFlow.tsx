import type { FlightId } from "@packages/domain/track/ids";
import { useDispatch } from "react-redux";

import { usePreference } from "@/hooks/usePreference";
import { navigationRef } from "@/navigation/navigationRef";
import { flightRepository } from "@/repositories/flightRepository";
import { altimeterToggled } from "@/store/altitude/altitudeSlice";
import { useAppSelector } from "@/store/hooks";
import { justEndedPreference } from "@/store/recording/recordingPreferences";
import { resumeRequested } from "@/store/recording/recordingSlice";
import { AltimeterSheet } from "../altitude/AltimeterSheet";
import { UploadSheet } from "../live/UploadSheet";
import { KeepTrackSheet } from "./KeepTrackSheet";
import { useFlightNavigation } from "./useFlightNavigation";

/** A practice flight is there to be replayed. */
async function showFlight(flightId: FlightId): Promise<void> {
  navigationRef.navigate("Home", { screen: "flights" });
  const flight = await flightRepository.find(flightId);
  if (flight?.origin === "practice") navigationRef.navigate("Replay", { flightId });
}

/** The navigation and the sheets that belong to a recording, whichever screen is in front. */
export function RecordingFlow() {
  const dispatch = useDispatch();
  const askingToKeep = useAppSelector((state) => state.recording.askingToKeep);
  const altimeterOpen = useAppSelector((state) => state.altitude.altimeterOpen);
  const [flightId, setJustEnded] = usePreference(justEndedPreference);
  useFlightNavigation();

  if (askingToKeep) return <KeepTrackSheet />;
  if (altimeterOpen) return <AltimeterSheet onClose={() => dispatch(altimeterToggled(false))} />;
  if (!flightId) return null;
  return (
    <UploadSheet
      key={flightId}
      flightId={flightId}
      onResume={() => dispatch(resumeRequested({ flightId }))}
      onClose={() => {
        setJustEnded(null);
        void showFlight(flightId);
      }}
    />
  );
}
