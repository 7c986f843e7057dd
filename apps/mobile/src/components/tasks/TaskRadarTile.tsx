import { nextIndex } from "@packages/domain/course/progress";
import { flatten, gapM, type Point } from "@packages/domain/task/earth";
import { outlinesOf } from "@packages/domain/task/outlines";
import { touchesOf } from "@packages/domain/task/shortestRoute";
import { planOf } from "@packages/domain/task/taskPlan";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Path, Polyline } from "react-native-svg";

import { useInstrument } from "@/instruments/useInstrument";
import { useColors } from "@/theme/theme";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { useTileBody } from "../cockpit/tile/useTile";
import { RangeRings } from "../cockpit/tiles/RadarScale";
import { useIdleText } from "./TaskTiles";

const LEAST_RANGE_M = 500;
/** The next point of the route stays within this share of the tile's shorter side. */
const REACH_SHARE = 0.44;

/** North is up. The scale halves as the next turnpoint comes near. */
function TaskDrawing() {
  const colors = useColors();
  const { width, height } = useTileBody();
  const { task, spot, touch, next, trackDeg } = useInstrument(
    ({ tracker: { course, motion } }) => ({
      task: course.progress?.task,
      spot: course.progress?.spot,
      touch: course.progress?.way?.touch,
      next: course.progress ? nextIndex(course.progress) : 0,
      trackDeg: motion.trackDeg,
    }),
  );
  const goalLine = useMemo(() => {
    const ends = task?.goal === "line" && outlinesOf(task).at(-1);
    return task && ends ? ends.map((end) => flatten(planOf(task).map, end)) : null;
  }, [task]);
  if (!task || !spot || !touch) return null;

  const halvings = Math.max(0, Math.ceil(Math.log2(gapM(spot, touch) / LEAST_RANGE_M)));
  const metresPerDp = (LEAST_RANGE_M * 2 ** halvings) / (Math.min(width, height) * REACH_SHARE);
  const xOf = ({ x }: Point) => width / 2 + (x - spot.x) / metresPerDp;
  const yOf = ({ y }: Point) => height / 2 - (y - spot.y) / metresPerDp;
  const pointsOf = (points: Point[]) => points.map((each) => `${xOf(each)},${yOf(each)}`).join(" ");
  const route = { points: pointsOf([spot, ...touchesOf(touch)]), fill: "none" };
  const zones = planOf(task).chart.circles.map((circle, index) => ({ ...circle, index }));

  return (
    <Svg width={width} height={height}>
      <RangeRings width={width} height={height} metresPerDp={metresPerDp} />
      {zones.slice(next).map((zone) => (
        <Circle
          key={zone.index}
          cx={xOf(zone)}
          cy={yOf(zone)}
          r={zone.radius / metresPerDp}
          fill={colors.gnss}
          fillOpacity={zone.index === next ? 0.12 : 0}
          stroke={colors.gnss}
          strokeWidth={zone.index === next ? 4 : 1.5}
        />
      ))}
      {goalLine && <Polyline points={pointsOf(goalLine)} stroke={colors.gnss} strokeWidth={4} />}
      <Polyline {...route} stroke={colors.outline} strokeWidth={5} strokeLinejoin="round" />
      <Polyline {...route} stroke={colors.accent} strokeWidth={3} strokeLinejoin="round" />
      <Path
        d="M0 -14L10 11L0 6L-10 11Z"
        transform={`translate(${width / 2} ${height / 2}) rotate(${trackDeg ?? 0})`}
        fill={colors.ink}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

export function TaskRadarTile() {
  const { t } = useTranslation("cockpit");
  const idle = useIdleText();
  return (
    <TileFrame bleed label={t("tile.taskRadar.name")}>
      {idle ? <TileMessage text={idle} /> : <TaskDrawing />}
    </TileFrame>
  );
}
