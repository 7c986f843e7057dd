import { OfflineManager } from "@maplibre/maplibre-react-native";
import { cellBounds } from "@packages/domain/map/cell";
import { PACK_MAX_ZOOM, PACK_MIN_ZOOM } from "@packages/domain/map/styles";
import type { MapPacksPort } from "@packages/platform/packs";

/** MapLibre's own limit, over all packs, is reached after about twenty cells. */
const MAX_TILES = 1_000_000;
/** Without a network MapLibre waits for ever, so a pack that stands still has failed. */
const STALLED_AFTER_MS = 60_000;

export const mapPacks: MapPacksPort = {
  download(_style, styleUrl, { cell, onProgress, signal }) {
    let stall: ReturnType<typeof setTimeout> | undefined;
    let storedCount = -1;
    return new Promise<{ id: string; bytes: number }>((resolve, reject) => {
      function advanced(count: number) {
        if (count === storedCount) return;
        storedCount = count;
        clearTimeout(stall);
        stall = setTimeout(() => reject(new Error("The download stalled.")), STALLED_AFTER_MS);
      }
      advanced(0);
      signal.addEventListener("abort", () => reject(new Error("The download was cancelled.")));
      OfflineManager.setTileCountLimit(MAX_TILES);
      OfflineManager.createPack(
        {
          mapStyle: styleUrl,
          bounds: cellBounds(cell),
          minZoom: PACK_MIN_ZOOM,
          maxZoom: PACK_MAX_ZOOM,
        },
        ({ id }, status) => {
          if (status.state === "complete")
            return resolve({ id, bytes: status.completedResourceSize });
          advanced(status.completedResourceCount);
          onProgress(status.percentage / 100);
        },
        // MapLibre tries a failed tile again by itself.
        () => {},
      ).catch(reject);
    }).finally(() => clearTimeout(stall));
  },

  async keepOnly(packIds) {
    for (const { id } of await OfflineManager.getPacks()) {
      if (!packIds.includes(id)) await OfflineManager.deletePack(id);
    }
  },
};
