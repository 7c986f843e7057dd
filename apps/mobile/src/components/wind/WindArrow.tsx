import { isCalm, strengthOf, towardDeg } from "@packages/domain/wind/conditions";
import type { WindReading } from "@packages/domain/wind/station";
import Svg, { Circle, Path } from "react-native-svg";

import { WIND_ARROW_COLOR, WIND_COLORS } from "@/theme/wind";

const ARROW = "M20 7 29 20 22.5 18.5V32h-5V18.5L11 20Z";
const DASH = "M14 18.5h12v3H14Z";

type Props = { reading: WindReading; stale: boolean; size: number };

/** An arrow that flies with the wind, north up; a ring for a calm; a dash for no direction. */
export function WindArrow({ reading, stale, size }: Props) {
  const toward = towardDeg(reading);
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={WIND_COLORS[stale ? "stale" : strengthOf(reading)]} />
      {isCalm(reading) ? (
        <Circle cx={20} cy={20} r={7} fill="none" stroke={WIND_ARROW_COLOR} strokeWidth={3} />
      ) : (
        <Path
          d={toward === null ? DASH : ARROW}
          fill={WIND_ARROW_COLOR}
          transform={`rotate(${toward ?? 0} 20 20)`}
        />
      )}
    </Svg>
  );
}
