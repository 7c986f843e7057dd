import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { type Bounds, boundsContain } from "@packages/domain/geo/bounds";
import { type ProviderId, providerIdSchema, type StationId } from "@packages/domain/wind/station";
import { LRUCache } from "lru-cache";

import type { FeedRepository } from "./feedRepository";
import { FEEDS } from "./feeds";
import type { StationRepository } from "./stationRepository";

const REPLY_CACHE_BYTES = 32_000_000;
const SELECTIONS_KEPT = 1000;

type Entry = { id: StationId; lat: number; lon: number; json: string; digest: string };

type Selection = { tag: string; body: (gzip: boolean) => Buffer<ArrayBuffer> };

const digestOf = (text: string) => createHash("sha1").update(text).digest("base64url").slice(0, 16);

export type StationIndex = ReturnType<typeof createStationIndex>;

/** Every station's newest record, in memory and serialised: a query never reaches the database. */
export function createStationIndex(stations: StationRepository, feeds: FeedRepository) {
  const loaded = new Map<ProviderId, { revision: number; entries: Entry[] }>();
  let entries: Entry[] = [];
  let refreshing = Promise.resolve();
  const replies = new LRUCache<string, Buffer<ArrayBuffer>>({
    maxSize: REPLY_CACHE_BYTES,
    sizeCalculation: (body) => body.buffer.byteLength,
  });
  // The app asks in whole degrees, so the same few boxes come again and again.
  const selections = new LRUCache<string, Selection, Bounds>({
    max: SELECTIONS_KEPT,
    memoMethod: (_key, _stale, { context: box }) => select(box),
  });

  async function reloadChanged(): Promise<void> {
    const revisions = new Map((await feeds.all()).map(({ id, revision }) => [id, revision]));
    for (const provider of providerIdSchema.options) {
      const revision = FEEDS.filter((feed) => feed.provider === provider).reduce(
        (sum, { id }) => sum + (revisions.get(id) ?? 0),
        0,
      );
      if (loaded.get(provider)?.revision === revision) continue;
      const fresh = (await stations.newestOf(provider)).map((station) => {
        const json = JSON.stringify(station);
        return { id: station.id, lat: station.lat, lon: station.lon, json, digest: digestOf(json) };
      });
      loaded.set(provider, { revision, entries: fresh });
      entries = [...loaded.values()].flatMap((each) => each.entries);
      selections.clear();
    }
  }

  /** The tag depends on the records alone, so it holds across instances and other regions' news. */
  function select(box: Bounds): Selection {
    const inside = entries.filter((entry) => boundsContain(box, entry));
    const tag = digestOf(inside.map(({ digest }) => digest).join(""));
    const body = (gzip: boolean) => {
      const key = gzip ? `${tag}.gz` : tag;
      const cached = replies.get(key);
      if (cached) return cached;
      const text = `[${inside.map(({ json }) => json).join(",")}]`;
      const made = gzip ? gzipSync(text) : Buffer.from(text);
      replies.set(key, made);
      return made;
    };
    return { tag, body };
  }

  return {
    select: (box: Bounds) => selections.memo(box.join(), { context: box }),
    has: (id: StationId) => entries.some((entry) => entry.id === id),
    /** One at a time, so that a slow older load cannot replace a newer one. */
    refresh: (): Promise<void> => {
      refreshing = refreshing.then(reloadChanged, reloadChanged);
      return refreshing;
    },
  };
}
