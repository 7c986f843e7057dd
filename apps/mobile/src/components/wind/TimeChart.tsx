import { HOUR_MS } from "@packages/domain/time/durations";
import type { WindReading } from "@packages/domain/wind/station";
import dayjs from "dayjs";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Text as SvgText } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { FONTS, useColors } from "@/theme/theme";
import { Card } from "../common/Card";

const MARGIN = { top: 8, right: 8, bottom: 22, left: 30 };
const TIME_TICKS = 4;
const LABEL_HALF_WIDTH = 16;

export type Plot = { x: (reading: WindReading) => number; y: (share: number) => number };

type Props = {
  hours: number;
  now: number;
  height: number;
  /** Evenly spaced, from the bottom up. */
  levels: string[];
  testID: string;
  /** `y` takes a share of the height, from 0 at the bottom. */
  children: (plot: Plot) => ReactNode;
};

/** Round local times within the span. */
function timeTicks(hours: number, now: number): number[] {
  const stepMs = (hours * HOUR_MS) / TIME_TICKS;
  const last = now - ((now - dayjs(now).startOf("day").valueOf()) % stepMs);
  return Array.from({ length: TIME_TICKS }, (_, back) => last - back * stepMs);
}

/** The frame of a chart over the hours up to now. */
export function TimeChart({ hours, now, height, levels, testID, children }: Props) {
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const xAt = (time: number) => right - ((now - time) / (hours * HOUR_MS)) * (right - MARGIN.left);
  const y = (share: number) => bottom - share * (bottom - MARGIN.top);
  const label = { fill: colors.muted, fontFamily: FONTS.medium, fontSize: 12 };

  return (
    <Card className="p-2">
      <View
        testID={testID}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {levels
              .map((text, index) => ({ text, at: y(index / (levels.length - 1)) }))
              .map(({ text, at }) => (
                <Fragment key={at}>
                  <Line x1={MARGIN.left} x2={right} y1={at} y2={at} stroke={colors.line} />
                  <SvgText {...label} x={MARGIN.left - 6} y={at + 4} textAnchor="end">
                    {text}
                  </SvgText>
                </Fragment>
              ))}
            {timeTicks(hours, now).map((time) => (
              <Fragment key={time}>
                <Line x1={xAt(time)} x2={xAt(time)} y1={y(1)} y2={bottom} stroke={colors.line} />
                <SvgText
                  {...label}
                  x={Math.min(xAt(time), width - LABEL_HALF_WIDTH)}
                  y={height - 4}
                  textAnchor="middle"
                >
                  {dayjs(time).isSame(dayjs(time).startOf("day"))
                    ? dayjs(time).format("ddd")
                    : format.time(time)}
                </SvgText>
              </Fragment>
            ))}
            {children({ x: ({ observedAt }) => xAt(Date.parse(observedAt)), y })}
          </Svg>
        )}
      </View>
    </Card>
  );
}
