import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";
import type { Trail, TrailPoint } from "@packages/domain/tracker/trail";
import type { FeatureCollection } from "geojson";
import { memo, useMemo } from "react";

import { InstrumentSourceContext, useIsLive } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { climbStretches } from "@/theme/climbRamp";
import { useColors } from "@/theme/theme";
import { HazardOverlay } from "../../airspace/HazardOverlay";
import { TrafficOverlay } from "../../devices/TrafficOverlay";
import { GeoLayer } from "../../map/GeoLayer";
import { MapView } from "../../map/MapView";
import { TaskOverlay } from "../../tasks/TaskOverlay";
import { WindOverlay } from "../../wind/WindOverlay";
import { radarView } from "../tile/radarView";
import { PlanView, usePlanView } from "./PlanView";
import { useMapSource } from "./useMapSource";

const ZOOM = 12.5;
/** MapLibre's world is this wide at zoom 0. */
const TILE_DP = 512;
const ROUND = { "line-cap": "round", "line-join": "round" } as const;

const Ribbon = memo(function Ribbon({ id, points }: { id: string; points: readonly TrailPoint[] }) {
  const { outline } = useColors();
  const data = useMemo(
    (): FeatureCollection => ({
      type: "FeatureCollection",
      features: climbStretches(points).map(({ color, stretches }) => ({
        type: "Feature",
        properties: { color },
        geometry: {
          type: "MultiLineString",
          coordinates: stretches.map((stretch) => stretch.map(({ lat, lon }) => [lon, lat])),
        },
      })),
    }),
    [points],
  );
  return (
    <GeoLayer
      id={id}
      data={data}
      layers={[
        { type: "line", layout: ROUND, paint: { "line-color": outline, "line-width": 5.5 } },
        {
          type: "line",
          layout: ROUND,
          paint: { "line-color": ["get", "color"], "line-width": 3.5 },
        },
      ]}
    />
  );
});

/** The last thinned point before the recent track begins, where the two are joined. */
function jointOf({ whole, recent }: Trail): TrailPoint | undefined {
  const recentFromT = recent[0]?.t ?? 0;
  for (let index = whole.length - 1; index >= 0; index--) {
    const point = whole[index];
    if (point && point.t <= recentFromT) return point;
  }
}

/** The long, thinned track changes seldom; only the short one is sent to the map with each fix. */
function Track() {
  const { recent, joint } = useInstrument(({ trail }) => ({
    recent: trail.recent,
    joint: jointOf(trail),
  }));
  const { whole } = useInstrument(
    ({ trail }) => ({ whole: trail.whole, joint: jointOf(trail) }),
    (a, b) => a.joint === b.joint,
  );
  const older = useMemo(() => whole.filter(({ t }) => joint && t <= joint.t), [whole, joint]);
  const newer = useMemo(() => (joint ? [joint, ...recent] : recent), [joint, recent]);
  return (
    <>
      <Ribbon id="olderTrack" points={older} />
      <Ribbon id="recentTrack" points={newer} />
    </>
  );
}

const Layers = memo(function Layers({ zoom }: { zoom: number }) {
  const live = useIsLive();
  return (
    <>
      <HazardOverlay />
      <TaskOverlay />
      <Track />
      {live && <WindOverlay zoom={zoom} />}
    </>
  );
});

function metresPerDpAt(zoom: number, lat: number): number {
  return (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_DP * 2 ** zoom);
}

type Framing = { zoom: number; metresPerDp: number; trackUp: boolean };

/** It follows the pilot and takes no touches, so that a swipe across it turns the page. */
function FollowingMap({ zoom, metresPerDp, trackUp }: Framing) {
  const { fix, upDeg } = useInstrument(({ tracker }) => ({
    fix: tracker.fix,
    upDeg: trackUp ? (tracker.motion.trackDeg ?? 0) : 0,
  }));
  if (!fix) return null;
  const centre = { lat: fix.lat, lon: fix.lon };
  return (
    <MapView interactive={false} camera={{ center: centre, zoom, bearingDeg: upDeg }}>
      <Layers zoom={zoom} />
      <TrafficOverlay view={radarView({ centre, metresPerDp, upDeg })} />
    </MapView>
  );
}

export function MapTile() {
  const { trackUp, zoomSteps } = usePlanView();
  const roughLat = useInstrument(({ tracker }) => Math.round(tracker.fix?.lat ?? 0));
  const zoom = ZOOM + zoomSteps;
  const metresPerDp = metresPerDpAt(zoom, roughLat);
  const source = useMapSource(metresPerDp, trackUp);
  return (
    <PlanView>
      <InstrumentSourceContext value={source}>
        <FollowingMap zoom={zoom} metresPerDp={metresPerDp} trackUp={trackUp} />
      </InstrumentSourceContext>
    </PlanView>
  );
}
