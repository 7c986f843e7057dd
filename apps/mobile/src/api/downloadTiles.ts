import { type PackKind, type PackTile, packTileFile, packTiles } from "@packages/domain/map/packs";
import { tileUrl } from "@packages/domain/map/styles";
import { readTerrainRgb } from "@packages/domain/terrain/heightGrid";
import type { DownloadedPack, PackDownload } from "@packages/platform/packs";
import axios from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

import { packFiles } from "@/platform/packFiles";

const PARALLEL_REQUESTS = 6;

/** Apart from the backend's client, which carries the pilot's sign-in. */
const tileClient = axios.create({
  timeout: 20_000,
  responseType: "arraybuffer",
  // Mapbox has no elevation tile for open sea.
  validateStatus: (status) => status === 200 || status === 404,
});
axiosRetry(tileClient, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (attempt, error) => exponentialDelay(attempt, error, 250),
});

async function fetchTile(tile: PackTile, { provider, signal }: PackDownload) {
  const url = tileUrl(provider, tile.tileset, tile);
  const { status, headers, data } = await tileClient.get<ArrayBuffer>(url, { signal });
  if (status === 404 && tile.tileset === "elevation") return null;
  // A hotel's sign-in page answers 200 as well.
  if (status === 404 || !String(headers["content-type"]).startsWith("image/")) {
    throw new Error("The reply is no tile.");
  }
  return new Uint8Array(data);
}

/** Stores a pack as the app's own files. Rejects unless every tile arrived. */
export async function downloadTiles(kind: PackKind, job: PackDownload): Promise<DownloadedPack> {
  const waiting = packTiles(job.cell, kind);
  const total = waiting.length;
  const pack = { id: job.id, bytes: 0 };
  let stored = 0;

  async function store(tile: PackTile): Promise<Uint8Array | null> {
    const bytes = await fetchTile(tile, job);
    if (bytes && kind === "heights") readTerrainRgb(bytes);
    if (bytes) await packFiles.write(pack.id, packTileFile(tile), bytes);
    return bytes;
  }

  async function work(): Promise<void> {
    for (let tile = waiting.pop(); tile; tile = waiting.pop()) {
      const bytes = (await packFiles.read(pack.id, packTileFile(tile))) ?? (await store(tile));
      pack.bytes += bytes?.length ?? 0;
      job.onProgress(++stored / total);
    }
  }

  const workers = Array.from({ length: PARALLEL_REQUESTS }, () =>
    work().catch(() => waiting.splice(0)),
  );
  await Promise.all(workers);
  if (stored < total || pack.bytes === 0) throw new Error("The pack is incomplete.");
  return pack;
}
