import { isMapStyle, packTileFile } from "@packages/domain/map/packs";
import { STYLE_TILESETS, type Tileset } from "@packages/domain/map/styles";
import { cellTouches, type Tile } from "@packages/domain/map/tiles";

import { keptUntilChange } from "@/db/keptUntilChange";
import { packFiles } from "@/platform/packFiles";
import { packRepository, STORED_PACKS } from "@/repositories/packRepository";

export const PACKED_PROTOCOL = "packed";

const storedPacks = keptUntilChange(STORED_PACKS, packRepository.list);

export function packedUrl(tileset: Tileset, onlineUrl: string): string {
  return `${PACKED_PROTOCOL}://${tileset}/{z}/{x}/{y}/${onlineUrl}`;
}

async function fromPacks(tilesetName: string, tile: Tile): Promise<Uint8Array | null> {
  // A follower's second tab has no database, and so no packs.
  for (const pack of await storedPacks().catch(() => [])) {
    const tileset =
      isMapStyle(pack.kind) && STYLE_TILESETS[pack.kind].find((name) => name === tilesetName);
    if (!tileset || !pack.stored || !cellTouches(pack, tile)) continue;
    const bytes = await packFiles.read(pack.stored.id, packTileFile({ ...tile, tileset }));
    if (bytes) return bytes;
  }
  return null;
}

/** A downloaded tile never waits for the network. */
export async function loadPackedTile({ url }: { url: string }, { signal }: AbortController) {
  const [, , tileset = "", z, x, y, ...online] = url.split("/");
  const bytes = await fromPacks(tileset, { z: Number(z), x: Number(x), y: Number(y) });
  if (bytes) return { data: bytes.buffer };
  const reply = await fetch(online.join("/"), { signal });
  if (!reply.ok) throw new Error(`The tile server answered ${reply.status}.`);
  return { data: await reply.arrayBuffer() };
}
