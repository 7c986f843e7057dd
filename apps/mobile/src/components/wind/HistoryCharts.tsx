import { towardDeg } from "@packages/domain/wind/conditions";
import { speedAxis, unbrokenRuns } from "@packages/domain/wind/history";
import type { WindReading } from "@packages/domain/wind/station";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { useColors } from "@/theme/theme";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { type Plot, TimeChart } from "./TimeChart";

type Props = { readings: WindReading[]; hours: number; now: number };

const COMPASS_LEVELS_DEG = [0, 90, 180, 270, 360];

/** A line through each run. The step of no length makes a lone reading show as a dot. */
function pathThrough(runs: WindReading[][], plot: Plot, shareOf: (reading: WindReading) => number) {
  const point = (reading: WindReading) => `${plot.x(reading)} ${plot.y(shareOf(reading))}`;
  return runs.map((run) => `M${run.map(point).join("L")}h0.01`).join("");
}

const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

export function SpeedChart({ readings, ...span }: Props) {
  const { t } = useTranslation("wind");
  const colors = useColors();
  const format = useFormat();
  const { levels, topKmh } = speedAxis(readings, format.units.speed);
  const gusts = readings.flatMap(({ gust, ...rest }) =>
    gust === null ? [] : { ...rest, gust, speed: gust },
  );
  const line = (series: WindReading[], plot: Plot) =>
    pathThrough(unbrokenRuns(series), plot, ({ speed }) => speed / topKmh);
  const weight = readings.length > 100 ? 1 : readings.length > 1 ? 1.5 : 4;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2 px-1">
        <View className="h-1 w-4 rounded-full bg-ink" />
        <Text variant="label">{t("mean")}</Text>
        <View className="ml-2 h-0.5 w-4 rounded-full bg-accentInk" />
        <Text variant="label">{joined(t("gust"), format.unitLabel(format.units.speed))}</Text>
      </View>
      <TimeChart {...span} height={170} levels={levels.map(String)} testID={windIds.speedChart}>
        {(plot) => (
          <>
            <Path
              {...STROKE}
              d={line(gusts, plot)}
              stroke={colors.accentInk}
              strokeWidth={weight}
            />
            <Path
              {...STROKE}
              d={line(readings, plot)}
              stroke={colors.ink}
              strokeWidth={weight * 1.7}
            />
          </>
        )}
      </TimeChart>
    </View>
  );
}

/** Dots, since a line would sweep the whole chart each time the wind passed north. */
export function DirectionChart({ readings, ...span }: Props) {
  const { t } = useTranslation("wind");
  const colors = useColors();
  const format = useFormat();
  const dots = readings
    .filter((reading) => towardDeg(reading) !== null)
    .map((reading) => [reading]);
  return (
    <Section title={t("direction")}>
      <TimeChart
        {...span}
        height={130}
        levels={COMPASS_LEVELS_DEG.map(format.compassPoint)}
        testID={windIds.directionChart}
      >
        {(plot) => (
          <Path
            {...STROKE}
            d={pathThrough(dots, plot, ({ dirDeg }) => (dirDeg ?? 0) / 360)}
            stroke={colors.ink}
            strokeWidth={dots.length > 30 ? 3 : 7}
          />
        )}
      </TimeChart>
    </Section>
  );
}
