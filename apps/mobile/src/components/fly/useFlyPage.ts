import { loadGeoid } from "@packages/domain/geo/geoid";
import type { RecordingKind } from "@packages/domain/track/recordingKind";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { useDispatch } from "react-redux";

import { location } from "@/platform/location";
import { useAppSelector } from "@/store/hooks";
import { armRequested } from "@/store/recording/recordingSlice";
import { useReadiness } from "./useReadiness";

export function useFlyPage() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { readiness, recheck } = useReadiness();
  const open = useAppSelector((state) => state.recording.flight);

  useEffect(() => {
    // A phone has the geoid's grid built in. A browser fetches it while there is still a network.
    if (Platform.OS === "web") loadGeoid().catch(() => {});
  }, []);

  async function start(kind: RecordingKind): Promise<void> {
    if ((await location.access()) === "unasked") await location.requestAccess();
    const access = await location.access();
    if (access !== "granted" && access !== "approximate") return recheck();
    if (kind === "hikefly") navigation.navigate("HikeStart");
    else dispatch(armRequested({ kind }));
  }

  const blocked = readiness?.access === "denied" || readiness?.access === "off";
  return { readiness, recheck, open, blocked, start };
}
