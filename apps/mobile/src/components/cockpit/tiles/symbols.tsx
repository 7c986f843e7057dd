import Svg, { Path } from "react-native-svg";

type Props = { size: number; color: string };

/** Level flight keeps the room and draws a dot, since a bar would read as a minus. */
const TRENDS = {
  "+": "M12 2L24 22H0Z",
  "−": "M12 22L24 2H0Z",
  "": "M12 8a4 4 0 1 0 0 8a4 4 0 1 0 0-8",
};

export function TrendSymbol({ size, color, sign }: Props & { sign: keyof typeof TRENDS }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-label={sign}>
      <Path d={TRENDS[sign]} fill={color} />
    </Svg>
  );
}

/** Points downwind. */
export function WindArrow({ size, color, fromDeg }: Props & { fromDeg: number }) {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Path
        d="M0 10L7 -8L0 -4L-7 -8Z"
        transform={`rotate(${fromDeg})`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
