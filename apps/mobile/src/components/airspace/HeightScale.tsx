import { fromUnit } from "@packages/domain/units/units";
import { Fragment } from "react";
import { Line, Text } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { FONTS, useColors } from "@/theme/theme";
import { useTileBody } from "../cockpit/tile/useTile";

const ROUND_STEPS = [250, 500, 1000, 2000, 5000, 10_000];
const MIN_GAP_DP = 22;
const FONT_SIZE = 10;

/** Level lines at round altitudes in the pilot's unit, over a tile's body. */
export function HeightScale({ lowM, highM }: { lowM: number; highM: number }) {
  const { width, height } = useTileBody();
  const colors = useColors();
  const format = useFormat();
  const dpPerM = height / (highM - lowM);
  const stepM = ROUND_STEPS.map((step) => fromUnit(step, format.units.altitude)).find(
    (metres) => metres * dpPerM >= MIN_GAP_DP,
  );
  if (!stepM) return null;

  const firstM = Math.ceil(lowM / stepM) * stepM;
  return Array.from({ length: Math.ceil((highM - firstM) / stepM) }, (_, at) => firstM + at * stepM)
    .map((metres) => ({ metres, y: (highM - metres) * dpPerM }))
    .filter(({ y }) => y > FONT_SIZE + 2)
    .map(({ metres, y }) => (
      <Fragment key={metres}>
        <Line x2={width} y1={y} y2={y} stroke={colors.ink} strokeOpacity={0.15} />
        <Text
          x={width - 2}
          y={y - 2}
          textAnchor="end"
          fill={colors.ink}
          fontFamily={FONTS.semibold}
          fontSize={FONT_SIZE}
        >
          {format.altitude(metres).text}
        </Text>
      </Fragment>
    ));
}
