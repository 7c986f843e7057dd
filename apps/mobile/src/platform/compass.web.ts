import { compassDeg } from "@packages/domain/geo/sphere";
import type { CompassPort } from "@packages/platform/compass";

/** A browser knows only magnetic north, and only Android's offer it without a prompt. */
export const compass: CompassPort = {
  watch(onHeading) {
    function report({ alpha }: DeviceOrientationEvent) {
      if (alpha !== null) onHeading(compassDeg(screen.orientation.angle - alpha));
    }
    window.addEventListener("deviceorientationabsolute", report);
    return () => window.removeEventListener("deviceorientationabsolute", report);
  },
};
