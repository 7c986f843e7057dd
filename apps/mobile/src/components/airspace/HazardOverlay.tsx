import { isActive } from "@packages/domain/airspace/zone";
import { boundsContain } from "@packages/domain/geo/bounds";
import { boxAround } from "@packages/domain/map/boxIndex";
import { cellsIn } from "@packages/domain/map/cell";
import { stands } from "@packages/domain/obstacle/obstacle";
import { useEffect, useMemo } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { usePreference } from "@/hooks/usePreference";
import { useInstrumentSource } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { HAZARD_FILES, openHazards } from "@/repositories/hazardFileRepository";
import { THERMALS, thermalRepository } from "@/repositories/thermalRepository";
import { showThermalsPreference, zoneColoringPreference } from "@/store/maps/mapsPreferences";
import { HOTSPOT_COLOR, OBSTACLE_COLOR } from "@/theme/airspace";
import { useColors } from "@/theme/theme";
import { GeoLayer } from "../map/GeoLayer";
import { iconLayer } from "../map/icons";
import { hotspotShapes, obstacleShapes, zoneShapes } from "./hazardShapes";

const ZONES_WITHIN_M = 100_000;
const POINTS_WITHIN_M = 35_000;
/** The layers are drawn again only when the pilot enters another square of this size. */
const SQUARE_DEG = 0.2;

const snapped = (degrees = 0) => Math.round(degrees / SQUARE_DEG) * SQUARE_DEG;

function useHazardShapes() {
  const source = useInstrumentSource();
  const place = useInstrument(({ tracker: { fix } }) => ({
    lat: snapped(fix?.lat),
    lon: snapped(fix?.lon),
  }));
  const [coloring] = usePreference(zoneColoringPreference);
  const [showThermals] = usePreference(showThermalsPreference);
  const { data: hazards } = useLoaded(openHazards, HAZARD_FILES);
  const { data: flown } = useLoaded(thermalRepository.list, THERMALS);

  const airspace = (source.scenery ?? hazards)?.airspace;
  const near = useMemo(
    () => airspace?.within(boxAround(place, ZONES_WITHIN_M)).map(({ zone }) => zone) ?? [],
    [airspace, place],
  );
  const around = useMemo(() => boxAround(place, POINTS_WITHIN_M), [place]);
  const spans = useMemo(() => hazards?.obstacles?.(around) ?? [], [hazards, around]);
  const timed = useMemo(
    () => [...near, ...spans.flatMap(({ obstacle: { windows } }) => (windows ? { windows } : []))],
    [near, spans],
  );
  // The time changes, and so the layers are drawn again, only when one switches on or off.
  const { t } = useInstrument(
    ({ tracker: { fix } }) => ({ t: fix?.t ?? 0 }),
    (a, b) => timed.every((each) => isActive(each, a.t) === isActive(each, b.t)),
  );

  useEffect(() => {
    if (source.live && showThermals) void thermalRepository.refreshPublic(cellsIn(around));
  }, [source.live, showThermals, around]);

  return {
    zones: useMemo(() => zoneShapes(near, coloring, t), [near, coloring, t]),
    obstacles: useMemo(
      () => obstacleShapes(spans.filter(({ obstacle }) => stands(obstacle, t))),
      [spans, t],
    ),
    hotspots: useMemo(() => {
      const all = showThermals ? [...(hazards?.hotspots ?? []), ...(flown ?? [])] : [];
      return hotspotShapes(all.filter((spot) => boundsContain(around, spot)));
    }, [hazards, flown, showThermals, around]),
  };
}

export function HazardOverlay() {
  const { zones, obstacles, hotspots } = useHazardShapes();
  const { halo, outline } = useColors();
  const mast = iconLayer({ icon: "triangle", sizeDp: 14, color: OBSTACLE_COLOR, outline: halo });
  return (
    <>
      <GeoLayer
        id="zones"
        level="areas"
        data={zones}
        layers={[
          {
            type: "fill",
            filter: ["==", ["get", "active"], true],
            // Zones overhead lie many deep, and their tints add up.
            paint: {
              "fill-color": ["get", "color"],
              "fill-opacity": ["case", ["get", "fromGround"], 0.16, 0.04],
            },
          },
          { type: "line", paint: { "line-color": halo, "line-width": 4, "line-opacity": 0.7 } },
          {
            type: "line",
            paint: {
              "line-color": ["get", "color"],
              "line-width": ["case", ["get", "active"], 2.5, 1],
            },
          },
        ]}
      />
      <GeoLayer
        id="hotspots"
        level="areas"
        data={hotspots}
        layers={[
          {
            type: "circle",
            paint: {
              "circle-color": HOTSPOT_COLOR,
              "circle-opacity": ["+", 0.2, ["*", 0.5, ["get", "strength"]]],
              "circle-radius": ["interpolate", ["linear"], ["zoom"], 8, 2, 14, 18],
              "circle-stroke-color": outline,
              "circle-stroke-width": 0.5,
            },
          },
        ]}
      />
      <GeoLayer
        id="obstacles"
        level="areas"
        data={obstacles}
        layers={[
          { type: "line", paint: { "line-color": halo, "line-width": 4.5 } },
          {
            type: "line",
            paint: { "line-color": OBSTACLE_COLOR, "line-width": 2.5, "line-dasharray": [2, 1] },
          },
          { ...mast, minzoom: 10, filter: ["==", ["get", "mast"], true] },
        ]}
      />
    </>
  );
}
