import { RECENT_MIN, type WindStation } from "@packages/domain/wind/station";
import Svg, { Polyline } from "react-native-svg";

import { useColors } from "@/theme/theme";

const WIDTH = 44;
const HEIGHT = 28;
/** A light breeze is not stretched to look like a storm. */
const MIN_TOP_KMH = 20;

/** Mean and gust over the station's last two hours. */
export function Sparkline({ recent }: Pick<WindStation, "recent">) {
  const colors = useColors();
  if (recent.length < 2) return null;
  const topKmh = Math.max(MIN_TOP_KMH, ...recent.map(([, speed, gust]) => gust ?? speed));
  const point = (minutes: number, kmh: number) =>
    `${WIDTH * (1 - minutes / RECENT_MIN)},${HEIGHT - 1 - ((HEIGHT - 2) * kmh) / topKmh}`;
  const gusts = recent.flatMap(([minutes, , gust]) => (gust === null ? [] : point(minutes, gust)));
  const means = recent.map(([minutes, speed]) => point(minutes, speed));
  return (
    <Svg width={WIDTH} height={HEIGHT} fill="none" strokeLinejoin="round">
      <Polyline points={gusts.join(" ")} stroke={colors.edge} strokeWidth={1.25} />
      <Polyline points={means.join(" ")} stroke={colors.ink} strokeWidth={1.5} />
    </Svg>
  );
}
