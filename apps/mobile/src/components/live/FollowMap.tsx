import { boundsOf } from "@packages/domain/geo/bounds";
import type { LatLon } from "@packages/domain/geo/sphere";
import {
  type FollowedPoint,
  type FollowedTrack,
  gapsOf,
} from "@packages/domain/live/followedTrack";
import type { MultiLineString } from "geojson";
import Camera from "lucide-react-native/icons/camera";
import Maximize from "lucide-react-native/icons/maximize";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { liveIds as ids } from "@/testIds/live";
import { useColors } from "@/theme/theme";
import { GeoLayer } from "../map/GeoLayer";
import { MapButtons } from "../map/MapButtons";
import { MapMarker } from "../map/MapMarker";
import { MapView } from "../map/MapView";
import { useFreeCamera } from "../map/useFreeCamera";

/** A pin stands above its place, and the buttons are on the right. */
const ROOM_FOR_PINS = { top: 72, right: 92, bottom: 44, left: 36 };

type Props = {
  track: FollowedTrack;
  last: LatLon;
  onPin: (pin: FollowedPoint) => void;
  children?: ReactNode;
};

export const isClip = ({ mediaUrl }: FollowedPoint) => /\.(mp4|mov|webm)$/.test(mediaUrl ?? "");

function linesOf(lines: LatLon[][]): MultiLineString {
  const drawn = lines.filter((line) => line.length > 1);
  return {
    type: "MultiLineString",
    coordinates: drawn.map((line) => line.map(({ lat, lon }) => [lon, lat])),
  };
}

export function FollowMap({ track, last, onPin, children }: Props) {
  const { t } = useTranslation("live");
  const colors = useColors();
  const flown = useMemo(() => linesOf(track.stretches), [track]);
  const gaps = useMemo(() => linesOf(gapsOf(track)), [track]);
  const bounds = useMemo(() => boundsOf(track.stretches.flat()), [track]);
  const view = useFreeCamera(bounds ? { bounds, padding: ROOM_FOR_PINS } : { center: last });

  return (
    <View className="flex-1">
      <MapView camera={view.camera} onRegionChange={view.onRegionChange} testID={ids.map}>
        <GeoLayer
          id="follow-gaps"
          data={gaps}
          layers={[
            { type: "line", paint: { "line-color": colors.halo, "line-width": 4 } },
            {
              type: "line",
              paint: { "line-color": colors.outline, "line-width": 2, "line-dasharray": [2, 2] },
            },
          ]}
        />
        <GeoLayer
          id="follow-track"
          data={flown}
          layers={[
            {
              type: "line",
              layout: { "line-join": "round" },
              paint: { "line-color": colors.outline, "line-width": 6 },
            },
            {
              type: "line",
              layout: { "line-join": "round" },
              paint: { "line-color": colors.accent, "line-width": 3 },
            },
          ]}
        />
        {track.pins.map((pin) => {
          const Icon = isClip(pin) ? Video : Camera;
          return (
            <MapMarker key={pin.mediaUrl} position={pin} anchor="bottom" onPress={() => onPin(pin)}>
              <View
                aria-label={t(isClip(pin) ? "follow.clip" : "follow.photo")}
                testID={ids.pin}
                className="items-center"
              >
                <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-ink bg-surface">
                  <Icon size={20} color={colors.ink} />
                </View>
                <View className="h-4 w-0.5 bg-ink" />
              </View>
            </MapMarker>
          );
        })}
        <MapMarker position={last}>
          <View className="h-7 w-7 rounded-full border-2 border-outline bg-halo p-0.5">
            <View className="flex-1 rounded-full border border-outline bg-accent" />
          </View>
        </MapMarker>
        {children}
      </MapView>
      <MapButtons view={view} homeIcon={Maximize} homeLabel={t("follow.centre")} />
    </View>
  );
}
