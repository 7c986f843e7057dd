import { compassDeg } from "@packages/domain/geo/sphere";
import type { CompassPort } from "@packages/platform/compass";
import { watchHeadingAsync } from "expo-location";
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from "expo-screen-orientation";

/** Both systems report where the phone's own top points, however the screen is turned. */
const SCREEN_TURN_DEG = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

export const compass: CompassPort = {
  watch(onHeading) {
    let watching = true;
    let orientation = Orientation.UNKNOWN;
    void getOrientationAsync().then((first) => {
      orientation = first;
    });
    const turns = addOrientationChangeListener(({ orientationInfo }) => {
      orientation = orientationInfo.orientation;
    });
    const headings = watchHeadingAsync(({ trueHeading, magHeading }) => {
      // -1 until there is a position. Android gives other negative values just west of north.
      const phoneDeg = trueHeading === -1 ? magHeading : trueHeading;
      if (watching) onHeading(compassDeg(phoneDeg + SCREEN_TURN_DEG[orientation]));
    }).catch(() => null);

    return () => {
      watching = false;
      turns.remove();
      void headings.then((subscription) => subscription?.remove());
    };
  },
};
