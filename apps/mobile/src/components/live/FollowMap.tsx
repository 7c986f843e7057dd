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
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { liveIds as ids } from "@/testIds/live";
import { useColors } from "@/theme/theme";
import { IconButton } from "../common/IconButton";
import { GeoLayer } from "../map/GeoLayer";
import { MapMarker } from "../map/MapMarker";
import { MapView } from "../map/MapView";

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
  // Once the follower has moved the map, it stays where they put it.
  const [pinnedCentre, setPinnedCentre] = useState<LatLon | null>(null);
  const camera =
    pinnedCentre || !bounds ? { center: pinnedCentre ?? last } : { bounds, padding: 56 };

  return (
    <View className="flex-1">
      <MapView
        camera={camera}
        onRegionChange={({ byUser, center }) => byUser && setPinnedCentre(center)}
        testID={ids.map}
      >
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
        <MapMarker position={last}>
          <View className="h-5 w-5 rounded-full border-2 border-outline bg-accent" />
        </MapMarker>
        {track.pins.map((pin) => {
          const Icon = isClip(pin) ? Video : Camera;
          return (
            <MapMarker key={pin.mediaUrl} position={pin} anchor="bottom" onPress={() => onPin(pin)}>
              <View
                aria-label={t(isClip(pin) ? "follow.clip" : "follow.photo")}
                testID={ids.pin}
                className="h-11 w-11 items-center justify-center rounded-full border-2 border-ink bg-surface"
              >
                <Icon size={20} color={colors.ink} />
              </View>
            </MapMarker>
          );
        })}
        {children}
      </MapView>
      {pinnedCentre && (
        <IconButton
          icon={Maximize}
          label={t("follow.centre")}
          onPress={() => setPinnedCentre(null)}
          className="absolute right-3 bottom-3 border border-edge bg-surface"
        />
      )}
    </View>
  );
}
