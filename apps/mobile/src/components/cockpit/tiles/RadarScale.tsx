import { RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";
import { ringSpacing } from "@packages/domain/layout/rangeRings";
import { memo } from "react";
import { Circle, G, Path, Text } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { FONTS, useColors } from "@/theme/theme";
import type { Box } from "../tile/useTile";

const WIDEST_SPACING_DP = 110;
const RINGS = [1, 2, 3];
const RIM = 14;
const LABEL = { fontFamily: FONTS.semibold, fontSize: 12 };
const WIND_BADGE = { radius: 21, at: 29, fromSize: 110 };

/** The legend is in a corner, where the track seldom covers it. */
export const RangeRings = memo(function RangeRings(props: Box & { metresPerDp: number }) {
  const { width, height, metresPerDp } = props;
  const { muted } = useColors();
  const format = useFormat();
  const { spacingM, unit } = ringSpacing(WIDEST_SPACING_DP * metresPerDp, format.units);

  return (
    <>
      {RINGS.map((ring) => (
        <Circle
          key={ring}
          cx={width / 2}
          cy={height / 2}
          r={(ring * spacingM) / metresPerDp}
          fill="none"
          stroke={muted}
          strokeOpacity={0.3}
        />
      ))}
      <Circle cx={14} cy={height - 14} r={5} fill="none" stroke={muted} />
      <Text {...LABEL} x={24} y={height - 10} fill={muted}>
        {format.distance(spacingM, { unit, decimals: 0 }).text}
      </Text>
    </>
  );
});

type BearingProps = Box & { upDeg: number; windFromDeg: number | null };

/** North, and in the top corner an arrow that points downwind. */
export const RadarBearings = memo(function RadarBearings(props: BearingProps) {
  const { width, height, upDeg, windFromDeg } = props;
  const { muted, ink, surface } = useColors();
  const format = useFormat();
  const shorter = Math.min(width, height);
  if (shorter < WIND_BADGE.fromSize) return null;
  const radius = shorter / 2 - RIM;
  const north = -upDeg * RADIANS_PER_DEGREE;

  return (
    <>
      <Text
        {...LABEL}
        textAnchor="middle"
        x={width / 2 + radius * Math.sin(north)}
        y={height / 2 + 4 - radius * Math.cos(north)}
        fill={muted}
      >
        {format.compassPoint(0)}
      </Text>
      {windFromDeg !== null && (
        <G
          transform={`translate(${WIND_BADGE.at} ${WIND_BADGE.at}) rotate(${windFromDeg - upDeg})`}
        >
          <Circle r={WIND_BADGE.radius} fill={surface} />
          <Path d="M-3 -15H3V0H10L0 16L-10 0H-3Z" fill={ink} />
        </G>
      )}
    </>
  );
});
