import Svg, { Path } from "react-native-svg";

type Props = { size: number; color: string };

const TRENDS = { "+": "M12 2L24 22H0Z", "−": "M12 22L24 2H0Z", "": "M4 10H20V14H4Z" };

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
