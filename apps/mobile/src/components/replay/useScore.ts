import type { Replay } from "@packages/domain/replay/openReplay";
import { runInSlices } from "@packages/domain/time/slices";
import { scoreRecording } from "@packages/domain/xc/scoreRecording";
import type { XcScore } from "@packages/domain/xc/xcScore";
import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { pauseForScreen } from "@/platform/pauseForScreen";

export function useScore({ recording }: Replay): XcScore | null {
  const load = useCallback(
    () => runInSlices(scoreRecording(recording), pauseForScreen),
    [recording],
  );
  return useLoaded(load).data ?? null;
}
