import type { TrailPoint } from "@packages/domain/tracker/trail";
import { useMemo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { useInstrument } from "@/instruments/useInstrument";
import { climbStretches } from "@/theme/climbRamp";
import { useColors } from "@/theme/theme";
import { RadarTraffic } from "../../devices/RadarTraffic";
import { type RadarView, radarView } from "../tile/radarView";
import { useTile } from "../tile/useTile";
import { PlanView, usePlanView, useZoomCorner } from "./PlanView";
import { RadarBearings, RangeRings } from "./RadarScale";

/** A thermalling circle is then about a thumb wide. */
const METRES_PER_DP = 1.25;
const RIBBON = { width: 4.5, outline: 7 };
const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

function Ribbon({ points, view }: { points: readonly TrailPoint[]; view: RadarView }) {
  const { outline } = useColors();
  const drawn = points.map((point) => {
    const { x, y } = view.project(point);
    return { climbMs: point.climbMs, at: `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}` };
  });
  const paths = climbStretches(drawn).map(({ color, stretches }) => ({
    color,
    d: stretches.map((stretch) => `M${stretch.map(({ at }) => at).join(" ")}`).join(""),
  }));
  return (
    <>
      <Path
        {...STROKE}
        d={paths.map(({ d }) => d).join("")}
        stroke={outline}
        strokeWidth={RIBBON.outline}
      />
      {paths.map(({ color, d }) => (
        <Path key={color} {...STROKE} d={d} stroke={color} strokeWidth={RIBBON.width} />
      ))}
    </>
  );
}

function Radar() {
  const { width, height } = useTile();
  const { trackUp, zoomSteps } = usePlanView();
  const hiddenFrom = useZoomCorner();
  const metresPerDp = METRES_PER_DP / 2 ** zoomSteps;
  const { fix, recent, upDeg, windFromDeg } = useInstrument(({ tracker, trail }) => ({
    fix: tracker.fix,
    recent: trail.recent,
    upDeg: trackUp ? (tracker.motion.trackDeg ?? 0) : 0,
    windFromDeg: tracker.wind?.fromDeg ?? null,
  }));
  const view = useMemo(
    () => fix && radarView({ centre: fix, metresPerDp, upDeg }),
    [fix, metresPerDp, upDeg],
  );
  if (!view) return null;
  const middle = `translate(${width / 2} ${height / 2})`;

  return (
    <Svg width={width} height={height}>
      <RangeRings width={width} height={height} metresPerDp={metresPerDp} />
      <G transform={middle}>{recent.length > 1 && <Ribbon points={recent} view={view} />}</G>
      <RadarBearings width={width} height={height} upDeg={upDeg} windFromDeg={windFromDeg} />
      <G transform={middle}>
        <RadarTraffic view={view} face={{ width, height, hiddenFrom }} />
      </G>
    </Svg>
  );
}

export function RadarTile() {
  return (
    <PlanView>
      <Radar />
    </PlanView>
  );
}
