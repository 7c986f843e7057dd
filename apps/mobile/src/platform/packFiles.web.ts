import type { PackFilesPort } from "@packages/platform/packs";

const PREFIX = "pack-";

export const packFiles: PackFilesPort = {
  async read(packId, file) {
    const stored = await caches.match(`/${file}`, { cacheName: PREFIX + packId });
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },

  async write(packId, file, bytes) {
    const cache = await caches.open(PREFIX + packId);
    await cache.put(`/${file}`, new Response(new Uint8Array(bytes)));
  },

  async keepOnly(packIds) {
    for (const name of await caches.keys()) {
      if (name.startsWith(PREFIX) && !packIds.includes(name.slice(PREFIX.length))) {
        await caches.delete(name);
      }
    }
  },
};
