import { type VarioSound, varioTone } from "@packages/domain/altitude/varioTone";
import { useEffect, useState } from "react";

import { usePreference } from "@/hooks/usePreference";
import { speaker } from "@/platform/speaker";
import { varioSoundPreference } from "@/store/altitude/varioSound";

/** A climb to judge the volume by, when the test slider is in the silent band. */
const SAMPLE_CLIMB_MS = 1.5;

export function useVarioSound() {
  const [sound, setSound] = usePreference(varioSoundPreference);
  const [testClimbMs, setTestClimbMs] = useState(0);
  useEffect(() => () => void speaker.rest(), []);

  const change = (changed: Partial<VarioSound>) => setSound({ ...sound, ...changed });

  return {
    sound,
    change,
    testClimbMs,
    changeVolume(volume: number): void {
      change({ volume });
      const louder = { ...sound, volume };
      void speaker.play(varioTone(testClimbMs, louder) ?? varioTone(SAMPLE_CLIMB_MS, louder));
    },
    test(climbMs: number): void {
      setTestClimbMs(climbMs);
      void speaker.play(varioTone(climbMs, sound));
    },
  };
}
