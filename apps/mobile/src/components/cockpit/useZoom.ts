import { usePreference } from "@/hooks/usePreference";
import { MAX_ZOOM_STEPS, zoomPreference } from "@/store/layout/preferences";
import { usePage } from "./controls";

/** The page's zoom. Each step halves what its map and radar show. */
export function useZoom(): { steps: number; zoomBy: (steps: number) => void } {
  const key = String(usePage().index ?? "fixed");
  const [zooms, setZooms] = usePreference(zoomPreference);
  const steps = zooms[key] ?? 0;
  return {
    steps,
    zoomBy: (more) =>
      setZooms({
        ...zooms,
        [key]: Math.max(-MAX_ZOOM_STEPS, Math.min(MAX_ZOOM_STEPS, steps + more)),
      }),
  };
}
