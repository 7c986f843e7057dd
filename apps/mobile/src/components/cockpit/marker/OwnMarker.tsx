import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useCompass } from "@/instruments/useCompass";
import { useInstrument } from "@/instruments/useInstrument";
import { cockpitIds } from "@/testIds/cockpit";
import { outlineOf } from "@/theme/markerColors";
import { Puck } from "./Puck";
import { useAppearance } from "./useAppearance";

const GlideLine = memo(function GlideLine() {
  const { lineColor, lineWidth, lineLength, puckSize } = useAppearance().look;
  if (lineLength === 0) return null;
  const width = lineWidth + 4;
  const line = {
    x1: width / 2,
    x2: width / 2,
    y1: lineLength + width,
    y2: width,
    strokeDasharray: [2 * lineWidth + 2, 2 * lineWidth + 4],
    strokeLinecap: "round",
  } as const;
  // As much room again below the centre, so that the line turns about the pilot.
  return (
    <Svg width={width} height={2 * (lineLength + width + puckSize * 0.4)}>
      <Line {...line} stroke={outlineOf(lineColor)} strokeWidth={lineWidth + 2} />
      <Line {...line} stroke={lineColor} strokeWidth={lineWidth} />
    </Svg>
  );
});

function Turned({ deg, testID, children }: { deg: number; testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} style={{ position: "absolute", transform: [{ rotate: `${deg}deg` }] }}>
      {children}
    </View>
  );
}

/**
 * At the middle of a map or radar. The puck points where the pilot faces, and the glide line
 * where the glider is going, so the angle between them is the drift.
 */
export const OwnMarker = memo(function OwnMarker({ trackUp }: { trackUp: boolean }) {
  const { puckSize } = useAppearance().look;
  const compassDeg = useCompass();
  const trackDeg = useInstrument(
    ({ tracker: { motion } }) => motion.trackDeg && Math.round(motion.trackDeg),
  );
  const upDeg = trackUp ? (trackDeg ?? 0) : 0;

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {trackDeg !== null && (
        <Turned deg={trackDeg - upDeg}>
          <GlideLine />
        </Turned>
      )}
      <Turned deg={(compassDeg ?? trackDeg ?? 0) - upDeg} testID={cockpitIds.puck}>
        <Puck size={puckSize} />
      </Turned>
    </View>
  );
});
