import { type Orbit, projection, type ScenePoint } from "@packages/domain/replay/perspective";
import type { Scene } from "@packages/domain/replay/scene";
import { clamp } from "@packages/domain/replay/timeline";
import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import type { Size } from "./useSize";

const MIDDLE = { east: 0, north: 0, up: 0 };
const DEGREES_PER_DP = 0.4;
const MOST_ZOOM = 32;

/** The 3D view's camera. Once zoomed in, it turns around the pilot. */
export function useOrbit(scene: Scene, { width, height }: Size) {
  const [orbit, setOrbit] = useState<Orbit>({
    headingDeg: scene.sideOnDeg,
    tiltDeg: 24,
    zoom: 1,
    focus: MIDDLE,
  });
  const radiusDp = Math.min(width * 0.42, height * 0.56);
  const project = useMemo(() => {
    const focus = orbit.zoom > 1 ? orbit.focus : MIDDLE;
    return projection({ ...orbit, focus }, { x: width / 2, y: height * 0.52 }, radiusDp);
  }, [orbit, width, height, radiusDp]);

  const controls = useMemo(() => {
    const zoomBy = (factor: number) =>
      setOrbit((now) => ({ ...now, zoom: clamp(now.zoom * factor, 1, MOST_ZOOM) }));
    const turn = Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        setOrbit((now) => ({
          ...now,
          headingDeg: now.headingDeg + changeX * DEGREES_PER_DP,
          tiltDeg: clamp(now.tiltDeg + changeY * DEGREES_PER_DP, 0, 90),
        })),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange));
    return {
      zoomBy,
      gesture: Gesture.Simultaneous(turn, pinch),
      lookAt: (focus: ScenePoint) => setOrbit((now) => ({ ...now, focus })),
    };
  }, []);

  return { ...controls, project, radiusDp, zoom: orbit.zoom };
}
