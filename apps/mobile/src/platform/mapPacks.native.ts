import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackProgressListener,
} from "@maplibre/maplibre-react-native";
import { cellBounds } from "@packages/domain/map/cell";
import { PACK_MAX_ZOOM, PACK_MIN_ZOOM } from "@packages/domain/map/styles";
import type { DownloadedPack, MapPacksPort, PackDownload } from "@packages/platform/packs";

/** MapLibre's own limit, over all packs, is reached after about twenty cells. */
const MAX_TILES = 1_000_000;
/** Without a network MapLibre waits for ever, so a pack that stands still has failed. */
const STALLED_AFTER_MS = 60_000;

/** MapLibre tries a failed tile again by itself. */
const ignore = () => {};

async function startOrResume(
  styleUrl: string,
  { id, cell }: PackDownload,
  onStatus: OfflinePackProgressListener,
): Promise<OfflinePack> {
  OfflineManager.setTileCountLimit(MAX_TILES);
  const begun = (await OfflineManager.getPacks()).find(({ metadata }) => metadata.download === id);
  if (begun) {
    await OfflineManager.addListener(begun.id, onStatus, ignore);
    await begun.resume();
    return begun;
  }
  const area = { bounds: cellBounds(cell), minZoom: PACK_MIN_ZOOM, maxZoom: PACK_MAX_ZOOM };
  const options = { ...area, mapStyle: styleUrl, metadata: { download: id } };
  return OfflineManager.createPack(options, onStatus, ignore);
}

export const mapPacks: MapPacksPort = {
  async download(_style, styleUrl, job) {
    let stall: ReturnType<typeof setTimeout> | undefined;
    let storedCount = -1;
    let starting: Promise<OfflinePack> | undefined;
    try {
      return await new Promise<DownloadedPack>((resolve, reject) => {
        function advanced(count: number) {
          if (count === storedCount) return;
          storedCount = count;
          clearTimeout(stall);
          stall = setTimeout(() => reject(new Error("The download stalled.")), STALLED_AFTER_MS);
        }
        advanced(0);
        job.signal.addEventListener("abort", () =>
          reject(new Error("The download was cancelled.")),
        );
        starting = startOrResume(styleUrl, job, ({ id }, status) => {
          if (status.state === "complete")
            return resolve({ id, bytes: status.completedResourceSize });
          advanced(status.completedResourceCount);
          job.onProgress(status.percentage / 100);
        });
        starting.catch(reject);
      });
    } catch (error) {
      // Left alone, it would go on by itself on whatever network comes next.
      void starting
        ?.then((pack) => {
          OfflineManager.removeListener(pack.id);
          return pack.pause();
        })
        .catch(ignore);
      throw error;
    } finally {
      clearTimeout(stall);
    }
  },

  async keepOnly(packIds) {
    for (const { id, metadata } of await OfflineManager.getPacks()) {
      const kept = packIds.some((each) => each === id || each === metadata.download);
      if (!kept) await OfflineManager.deletePack(id);
    }
  },
};
