import type { Bounds } from "@packages/domain/geo/bounds";
import { compassDeg } from "@packages/domain/geo/sphere";

import type { MapCamera, MapPadding } from "./mapTypes";

export const MAX_ZOOM = 18;
export const FIRST_ZOOM = 11;
const MIN_SPAN_DEG = 0.004;
const MAX_LAT = 85;

export type CameraStop = { padding: MapPadding; duration: number } & (
  | { center: [number, number]; zoom?: number; bearing: number }
  | { bounds: Bounds; bearing: number }
);

const onMap = (lat: number) => Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));

/** Fitting a single point would zoom in without end. */
function widened([west, south, east, north]: Bounds): Bounds {
  const lonGap = Math.max(0, MIN_SPAN_DEG - (east - west)) / 2;
  const latGap = Math.max(0, MIN_SPAN_DEG - (north - south)) / 2;
  return [west - lonGap, onMap(south) - latGap, east + lonGap, onMap(north) + latGap];
}

/** A camera in the terms that both MapLibre libraries share. */
export function cameraStop(camera: MapCamera): CameraStop {
  const { padding: edges = 0, easeMs: duration = 0 } = camera;
  const padding =
    typeof edges === "number"
      ? { top: edges, right: edges, bottom: edges, left: edges }
      : { top: 0, right: 0, bottom: 0, left: 0, ...edges };
  if ("bounds" in camera) return { padding, duration, bounds: widened(camera.bounds), bearing: 0 };

  const { center, zoom, bearingDeg = 0 } = camera;
  return {
    padding,
    duration,
    center: [center.lon, onMap(center.lat)],
    bearing: compassDeg(bearingDeg),
    ...(zoom === undefined ? {} : { zoom }),
  };
}
