import type { MapPacksPort } from "@packages/platform/packs";

import { downloadTiles } from "@/api/downloadTiles";

/** In a browser, map packs are among the app's own files. */
export const mapPacks: MapPacksPort = {
  download: (style, _styleUrl, job) => downloadTiles(style, job),
  keepOnly: async () => {},
};
