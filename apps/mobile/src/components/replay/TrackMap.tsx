import { boundsOf } from "@packages/domain/geo/bounds";
import {
  type LatLon,
  METRES_PER_DEGREE,
  offsetM,
  RADIANS_PER_DEGREE,
} from "@packages/domain/geo/sphere";
import { type Knot, strandsOf } from "@packages/domain/replay/strands";
import { itemsWithin } from "@packages/domain/replay/timeline";
import type { XcScore } from "@packages/domain/xc/xcScore";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Maximize from "lucide-react-native/icons/maximize";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GeoLayer } from "@/components/map/GeoLayer";
import { MapMarker } from "@/components/map/MapMarker";
import { MapView } from "@/components/map/MapView";
import type { MapCamera, MapPress, MapRegion } from "@/components/map/mapTypes";
import { replayIds } from "@/testIds/replay";
import { useColors } from "@/theme/theme";
import { markLayers, markShapes, trackLayers, trackShapes, underLayers } from "./mapShapes";
import { PilotDot, StageButton } from "./StageParts";
import { type Player, useCursorFix, usePlayback } from "./usePlayer";

type Props = { player: Player; score: XcScore | null; colorOf: (knot: Knot) => string };

const PADDING = { top: 68, right: 60, bottom: 78, left: 24 };
const FOLLOW_ZOOM = 13.5;
const TILE_DP = 512;
const STEP_DP = 2;
const REACH_DP = 24;

function Pilot({ player }: { player: Player }) {
  const fix = useCursorFix(player);
  return fix ? (
    <MapMarker position={fix}>
      <PilotDot />
    </MapMarker>
  ) : null;
}

function nearest(knots: Knot[], position: LatLon, withinM: number): Knot | null {
  let found = null;
  let foundM = withinM;
  for (const knot of knots) {
    const { east, north } = offsetM(position, knot);
    const awayM = Math.hypot(east, north);
    if (awayM < foundM) [found, foundM] = [knot, awayM];
  }
  return found;
}

export function TrackMap({ player, score, colorOf }: Props) {
  const { t } = useTranslation("replay");
  const colors = useColors();
  const { track, analysis } = player.replay;
  const bounds = useMemo(() => boundsOf(itemsWithin(track.fixes, track.main)), [track]);
  /** "fit", "follow", or left where the pilot put it. */
  const [aim, setAim] = useState<"fit" | "follow" | MapRegion>("fit");
  const [zoomLevel, setZoomLevel] = useState<number | null>(null);
  const followed = usePlayback(player, ({ t }) =>
    aim === "follow" ? player.replay.momentAt(t).tracker.fix : null,
  );

  const equatorM = 360 * METRES_PER_DEGREE * Math.cos((bounds?.[1] ?? 0) * RADIANS_PER_DEGREE);
  const metresPerDp = zoomLevel === null ? null : equatorM / (TILE_DP * 2 ** zoomLevel);
  const strands = useMemo(
    () => (metresPerDp === null ? [] : strandsOf(track, track.whole, STEP_DP * metresPerDp)),
    [track, metresPerDp],
  );
  const shapes = useMemo(() => trackShapes(strands, colorOf), [strands, colorOf]);
  const marks = useMemo(() => markShapes(analysis, score), [analysis, score]);
  if (!bounds) return null;

  const camera: MapCamera = followed
    ? { center: followed, zoom: (zoomLevel ?? 0) < FOLLOW_ZOOM - 2 ? FOLLOW_ZOOM : undefined }
    : typeof aim === "string"
      ? { bounds, padding: PADDING }
      : { center: aim.center };

  function seekToPress({ position }: MapPress) {
    const knots = strands.flatMap((strand) => strand.knots);
    const knot = nearest(knots, position, REACH_DP * (metresPerDp ?? 0));
    if (knot) player.seekTo(knot.t);
  }

  function noteRegion(region: MapRegion) {
    setZoomLevel(Math.round(region.zoom));
    if (region.byUser && aim === "fit") setAim(region);
  }

  return (
    <>
      <MapView
        camera={camera}
        onPress={seekToPress}
        onRegionChange={noteRegion}
        testID={replayIds.map}
      >
        <GeoLayer id="replay-under" level="areas" data={marks} layers={underLayers(colors)} />
        <GeoLayer id="replay-track" data={shapes} layers={trackLayers(colors)} />
        <GeoLayer id="replay-marks" level="points" data={marks} layers={markLayers(colors)} />
        <Pilot player={player} />
      </MapView>
      <View className="absolute right-2 bottom-[70px] gap-1.5">
        <StageButton
          icon={LocateFixed}
          label={t("control.follow")}
          on={aim === "follow"}
          testID={replayIds.follow}
          onPress={() => setAim(aim === "follow" ? "fit" : "follow")}
        />
        <StageButton
          icon={Maximize}
          label={t("control.fit")}
          testID={replayIds.fit}
          onPress={() => setAim("fit")}
        />
      </View>
    </>
  );
}
