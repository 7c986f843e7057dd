import { altitudeOn } from "@packages/domain/altitude/sourceHealth";
import type { AltitudeSource } from "@packages/domain/altitude/sourceRules";
import { altitudeLine, type LinePoint } from "@packages/domain/replay/altitudeLine";
import type { Replay } from "@packages/domain/replay/openReplay";
import type { TimeSpan } from "@packages/domain/replay/timeline";
import { MINUTE_MS } from "@packages/domain/time/durations";
import Svg, { Line, Path, Rect, Text as SvgText } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { replayIds } from "@/testIds/replay";
import { FONTS, useColors } from "@/theme/theme";
import { utcPreference } from "./preferences";
import { useGroundLine } from "./useGroundLine";
import type { Size } from "./useSize";

export const AXIS_DP = 24;
const TOP_DP = 4;
const LEAST_RANGE_M = 50;
const TICK_DP = 64;
const TICK_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360];

type Props = Size & { replay: Replay; window: TimeSpan; shown: readonly AltitudeSource[] };

function tickTimes({ start, end }: TimeSpan, width: number): number[] {
  const leastMinutes = ((end - start) * TICK_DP) / width / MINUTE_MS;
  const stepMs = (TICK_MINUTES.find((step) => step >= leastMinutes) ?? leastMinutes) * MINUTE_MS;
  const margin = ((end - start) * 16) / width;
  const ticks = [];
  for (let t = Math.ceil((start + margin) / stepMs) * stepMs; t < end - margin; t += stepMs) {
    ticks.push(t);
  }
  return ticks;
}

/** Everything on the chart but the cursor. */
export function ChartPlot({ replay, window, shown, width, height }: Props) {
  const colors = useColors();
  const format = useFormat();
  const [utc] = usePreference(utcPreference);
  const { fixes, gapMs, whole } = replay.track;
  const terrain = useGroundLine(replay.track);
  const ground = terrain
    ? altitudeLine(terrain.heights, ({ metres }) => metres, window, width, terrain.gapMs)
    : [];
  const lines = shown.map((source) => ({
    source,
    pieces: altitudeLine(fixes, (fix) => altitudeOn(fix, source), window, width, gapMs),
  }));
  const heights = [ground, ...lines.map(({ pieces }) => pieces)]
    .flat(2)
    .map(({ metres }) => metres);
  const low = heights.reduce((a, b) => Math.min(a, b), Infinity);
  const high = heights.reduce((a, b) => Math.max(a, b), low + LEAST_RANGE_M);

  const floor = height - AXIS_DP;
  const xIn = ({ start, end }: TimeSpan, t: number) => ((t - start) / (end - start || 1)) * width;
  const x = (t: number) => xIn(window, t);
  const y = (metres: number) => floor - 2 - ((metres - low) / (high - low)) * (floor - 2 - TOP_DP);
  const path = (piece: LinePoint[]) =>
    `M${piece.map(({ t, metres }) => `${x(t).toFixed(1)} ${y(metres).toFixed(1)}`).join("L")}`;
  const area = (piece: LinePoint[]) => `${path(piece)}V${floor}H${x(piece[0]?.t ?? 0)}Z`;
  const bands = replay.analysis.thermals
    .filter(({ start, end }) => end > window.start && start < window.end)
    .map(({ start, end }) => `M${x(start)} 0H${x(end)}V${floor}H${x(start)}Z`);
  const label = { fill: colors.muted, fontSize: 11, fontFamily: FONTS.medium };

  return (
    <Svg width={width} height={height}>
      <Path d={bands.join("")} fill={colors.accent} fillOpacity={0.12} />
      <Path d={ground.map(area).join("")} fill={colors.edge} fillOpacity={0.7} />
      <Line x1={0} x2={width} y1={floor} y2={floor} stroke={colors.edge} />
      {lines.map(({ source, pieces }) => (
        <Path
          key={source}
          testID={replayIds.line(source)}
          d={pieces.map(path).join("")}
          fill="none"
          stroke={colors[source]}
          strokeWidth={source === "baro" ? 1.6 : 1.2}
          strokeDasharray={source === "gnss" && lines.length > 1 ? "3 2" : undefined}
          strokeLinejoin="round"
        />
      ))}
      {heights.length > 0 &&
        [high, low].flatMap((metres) =>
          [colors.ground, "none"].map((halo) => (
            <SvgText
              key={halo + metres}
              x={8}
              y={metres === high ? 11 : floor - 3}
              stroke={halo}
              strokeWidth={3}
              {...label}
            >
              {format.altitude(metres).text}
            </SvgText>
          )),
        )}
      {tickTimes(window, width).map((t) => (
        <SvgText key={t} x={x(t)} y={floor + 13} textAnchor="middle" {...label}>
          {format.time(t, { utc })}
        </SvgText>
      ))}
      <Rect
        x={xIn(whole, window.start)}
        width={Math.max(6, xIn(whole, window.end) - xIn(whole, window.start))}
        y={height - 5}
        height={4}
        rx={2}
        fill={colors.edge}
      />
    </Svg>
  );
}
