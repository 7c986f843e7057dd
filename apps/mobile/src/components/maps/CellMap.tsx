import {
  type Cell,
  cellAt,
  cellBounds,
  cellName,
  cellsIn,
  isOnMap,
} from "@packages/domain/map/cell";
import { type OfflineCell, showsOffline } from "@packages/domain/map/packs";
import type { MapStyle } from "@packages/domain/map/styles";
import type { MultiLineString, MultiPolygon } from "geojson";
import Check from "lucide-react-native/icons/check";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { useLoaded } from "@/hooks/useLoaded";
import { location } from "@/platform/location";
import { mapsIds } from "@/testIds/maps";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";
import { GeoLayer } from "../map/GeoLayer";
import { HereDot } from "../map/HereDot";
import { MapMarker } from "../map/MapMarker";
import { MapView } from "../map/MapView";
import type { MapRegion } from "../map/mapTypes";

const ALPS = { lat: 46.5, lon: 8.5 };
const MAX_LABELS = 40;

const span = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, step) => from + step);

const GRID: MultiLineString = {
  type: "MultiLineString",
  coordinates: [
    ...span(-180, 180).map((lon) => [
      [lon, -85],
      [lon, 85],
    ]),
    ...span(-85, 85).map((lat) => [
      [-180, lat],
      [180, lat],
    ]),
  ],
};

function squares(cells: Cell[]): MultiPolygon {
  return {
    type: "MultiPolygon",
    coordinates: cells.map(cellBounds).map(([w, s, e, n]) => [
      [
        [w, s],
        [e, s],
        [e, n],
        [w, n],
        [w, s],
      ],
    ]),
  };
}

const isOnItsWay = ({ state }: OfflineCell) => state === "queued" || state === "downloading";

type Props = {
  offline: OfflineCell[];
  style: MapStyle;
  chosen: Cell[];
  onPress: (cell: Cell) => void;
};

export function CellMap({ offline, style, chosen, onPress }: Props) {
  const colors = useColors();
  const { data: here } = useLoaded(location.roughPosition);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const stored = useMemo(
    () => offline.filter((cell) => showsOffline(cell, style)),
    [offline, style],
  );
  const ready = useMemo(() => squares(stored), [stored]);
  const wanted = useMemo(
    () => squares([...chosen, ...offline.filter(isOnItsWay)]),
    [chosen, offline],
  );
  const inView = region && region.zoom > 4.5 ? cellsIn(region.bounds) : [];

  return (
    <MapView
      testID={mapsIds.map}
      camera={{ center: here ?? ALPS, zoom: 5.8 }}
      onRegionChange={setRegion}
      onPress={({ position }) => isOnMap(cellAt(position)) && onPress(cellAt(position))}
    >
      <GeoLayer
        id="ready"
        level="areas"
        data={ready}
        layers={[{ type: "fill", paint: { "fill-color": colors.good, "fill-opacity": 0.25 } }]}
      />
      <GeoLayer
        id="chosen"
        level="areas"
        data={wanted}
        layers={[{ type: "fill", paint: { "fill-color": colors.accent, "fill-opacity": 0.5 } }]}
      />
      <GeoLayer
        id="grid"
        data={GRID}
        layers={[
          {
            type: "line",
            minzoom: 3,
            paint: { "line-color": colors.halo, "line-width": 2, "line-opacity": 0.5 },
          },
          { type: "line", minzoom: 3, paint: { "line-color": colors.outline, "line-width": 0.8 } },
        ]}
      />
      {here && <HereDot {...here} />}
      {inView.length <= MAX_LABELS &&
        inView.map((cell) => (
          <MapMarker
            key={cellName(cell)}
            position={{ lat: cell.latFloor + 0.5, lon: cell.lonFloor + 0.5 }}
          >
            <View pointerEvents="none" className="items-center gap-1">
              {stored.some((each) => cellName(each) === cellName(cell)) && (
                <View
                  testID={mapsIds.readyMark}
                  className="rounded-full border border-outline bg-surface p-1"
                >
                  <Check size={16} strokeWidth={3} color={colors.good} />
                </View>
              )}
              <Text className="rounded bg-surface px-1 text-xs opacity-80">{cellName(cell)}</Text>
            </View>
          </MapMarker>
        ))}
    </MapView>
  );
}
