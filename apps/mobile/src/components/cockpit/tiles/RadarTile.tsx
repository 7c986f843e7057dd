import { type LatLon, offsetM, RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";
import type { TrailPoint } from "@packages/domain/tracker/trail";
import { useMemo } from "react";
import Svg, { Path } from "react-native-svg";

import { useIsLive } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { climbStretches } from "@/theme/climbRamp";
import { useColors } from "@/theme/theme";
import { RadarTraffic } from "../../devices/RadarTraffic";
import type { RadarView } from "../tile/radarView";
import { useTile } from "../tile/useTile";
import { PlanView, usePlanView } from "./PlanView";
import { RadarBearings, RangeRings } from "./RadarScale";

/** A thermalling circle is then about a thumb wide. */
const METRES_PER_DP = 1.25;
const RIBBON = { width: 4.5, outline: 7 };
const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

function viewFrom(frame: Omit<RadarView, "project">): RadarView {
  const { centre, width, height, metresPerDp, upDeg } = frame;
  const cos = Math.cos(upDeg * RADIANS_PER_DEGREE) / metresPerDp;
  const sin = Math.sin(upDeg * RADIANS_PER_DEGREE) / metresPerDp;
  return {
    ...frame,
    project(place: LatLon) {
      const { east, north } = offsetM(centre, place);
      return { x: width / 2 + east * cos - north * sin, y: height / 2 - east * sin - north * cos };
    },
  };
}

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
  const live = useIsLive();
  const metresPerDp = METRES_PER_DP / 2 ** zoomSteps;
  const { fix, recent, upDeg, windFromDeg } = useInstrument(({ tracker, trail }) => ({
    fix: tracker.fix,
    recent: trail.recent,
    upDeg: trackUp ? (tracker.motion.trackDeg ?? 0) : 0,
    windFromDeg: tracker.wind?.fromDeg ?? null,
  }));
  const view = useMemo(
    () => fix && viewFrom({ centre: fix, width, height, metresPerDp, upDeg }),
    [fix, width, height, metresPerDp, upDeg],
  );
  if (!view) return null;

  return (
    <Svg width={width} height={height}>
      <RangeRings width={width} height={height} metresPerDp={metresPerDp} />
      {recent.length > 1 && <Ribbon points={recent} view={view} />}
      <RadarBearings width={width} height={height} upDeg={upDeg} windFromDeg={windFromDeg} />
      {live && <RadarTraffic view={view} />}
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
