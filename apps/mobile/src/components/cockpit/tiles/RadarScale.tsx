import { RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";
import { ringSpacing } from "@packages/domain/layout/rangeRings";
import { memo } from "react";
import { Circle, G, Path, Text } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { FONTS, useColors } from "@/theme/theme";
import type { Box } from "../tile/useTile";

const WIDEST_SPACING_DP = 110;
const RINGS = [1, 2, 3];
const RIM = 16;
const LABEL = { fontFamily: FONTS.semibold, fontSize: 11, textAnchor: "middle" } as const;

export const RangeRings = memo(function RangeRings(props: Box & { metresPerDp: number }) {
  const { width, height, metresPerDp } = props;
  const { muted } = useColors();
  const format = useFormat();
  const { spacingM, unit } = ringSpacing(WIDEST_SPACING_DP * metresPerDp, format.units);

  return RINGS.map((ring) => {
    const radius = (ring * spacingM) / metresPerDp;
    return (
      <G key={ring} transform={`translate(${width / 2} ${height / 2})`}>
        <Circle r={radius} fill="none" stroke={muted} strokeOpacity={0.3} />
        {radius < width / 2 - 10 && (
          <Text {...LABEL} textAnchor="start" x={4 - radius} y={4} fill={muted}>
            {format.distance(ring * spacingM, { unit, decimals: 0 }).text}
          </Text>
        )}
      </G>
    );
  });
});

type BearingProps = Box & { upDeg: number; windFromDeg: number | null };

/** North, and an arrow that blows in from the windward edge. */
export const RadarBearings = memo(function RadarBearings(props: BearingProps) {
  const { width, height, upDeg, windFromDeg } = props;
  const { muted, ink, mapGround } = useColors();
  const format = useFormat();
  const radius = Math.min(width, height) / 2 - RIM;
  if (radius < 2 * RIM) return null;
  const north = -upDeg * RADIANS_PER_DEGREE;

  return (
    <G transform={`translate(${width / 2} ${height / 2})`}>
      <Text
        {...LABEL}
        fontSize={13}
        x={radius * Math.sin(north)}
        y={4 - radius * Math.cos(north)}
        fill={muted}
      >
        {format.compassPoint(0)}
      </Text>
      {windFromDeg !== null && (
        <Path
          d="M-3 0H3V16H10L0 32L-10 16H-3Z"
          transform={`rotate(${windFromDeg - upDeg}) translate(0 ${-radius - 6})`}
          fill={ink}
          stroke={mapGround}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
    </G>
  );
});
