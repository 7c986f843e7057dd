import { Asset } from "expo-asset";
import type { Map as WebMap } from "maplibre-gl";
import { createContext } from "react";

import { type CameraStop, FIRST_ZOOM, MAX_ZOOM } from "./cameraStop";
import { MAP_ICONS } from "./icons";
import { SKELETON_STYLE } from "./levels";
import { loadPackedTile, PACKED_PROTOCOL } from "./packedTiles";

export const WebMapContext = createContext<WebMap | null>(null);

const closedMaps = new WeakSet<WebMap>();

/** React cleans up a parent before its children, which then have nothing left to remove. */
export const isOpen = (map: WebMap) => !closedMaps.has(map);

export function closeWebMap(map: WebMap): void {
  closedMaps.add(map);
  map.remove();
}

async function loadIcon([name, asset]: [string, number]) {
  const image = new Image();
  image.src = Asset.fromModule(asset).uri;
  await image.decode();
  return { name, image };
}

/** Rejects in a browser without WebGL. */
export async function openWebMap(container: HTMLElement): Promise<WebMap> {
  const [library, icons] = await Promise.all([
    import("maplibre-gl"),
    Promise.all(Object.entries(MAP_ICONS).map(loadIcon)),
  ]);
  library.setWorkerUrl("/vendor/maplibre-gl-worker.mjs");
  // Keeps the worker for the next map; ending one that is still loading is logged as an error.
  library.prewarm();
  library.addProtocol(PACKED_PROTOCOL, loadPackedTile);
  const map = new library.Map({
    container,
    style: SKELETON_STYLE,
    zoom: FIRST_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  // A tile that does not arrive is normal in the mountains.
  map.on("error", (event) => "tile" in event || console.error(event.error));
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  Object.assign(map.getCanvas().style, { position: "absolute", touchAction: "none" });
  await map.once("style.load");
  for (const { name, image } of icons) map.addImage(name, image, { sdf: true });
  return map;
}

export function moveWebMap(map: WebMap, stop: CameraStop, duration: number): void {
  if ("center" in stop) {
    if (duration > 0) map.easeTo({ ...stop, duration, easing: (share) => share });
    else map.jumpTo(stop);
    return;
  }
  const { bounds, padding } = stop;
  const { clientWidth, clientHeight } = map.getContainer();
  const fits =
    padding.left + padding.right < clientWidth && padding.top + padding.bottom < clientHeight;
  map.setPadding({ top: 0, right: 0, bottom: 0, left: 0 });
  map.fitBounds(bounds, { padding: fits ? padding : 0, bearing: 0, duration, linear: true });
}
