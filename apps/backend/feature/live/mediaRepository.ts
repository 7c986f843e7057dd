// The embedded database answers within the same turn of the event loop, which would starve others.
import { setImmediate as yieldToOthers } from "node:timers/promises";

import { liveMedia, liveMediaChunks } from "@infra/drizzle/schema/live";
import type { MediaId } from "@packages/domain/live/ids";
import type { FlightId } from "@packages/domain/track/ids";
import { and, eq, ne } from "drizzle-orm";

import type { Db } from "../../infra/database";

const CHUNK_BYTES = 128 * 1024;

export type MediaRepository = ReturnType<typeof createMediaRepository>;

/** Media lives in the database, so every instance has it and it goes with its flight. */
export function createMediaRepository(db: Db) {
  return {
    countOthers: (flightId: FlightId, id: MediaId) =>
      db.$count(liveMedia, and(eq(liveMedia.flightId, flightId), ne(liveMedia.id, id))),

    /** Safe to repeat. False when the id already names another file. */
    async save(id: MediaId, flightId: FlightId, contentType: string, content: ArrayBuffer) {
      const sha256 = Buffer.from(await crypto.subtle.digest("SHA-256", content)).toString("hex");
      const [media] = await db
        .insert(liveMedia)
        .values({ id, flightId, contentType, sha256, sizeBytes: content.byteLength })
        .onConflictDoUpdate({ target: liveMedia.id, set: { id } })
        .returning();
      if (media?.flightId !== flightId || media.sha256 !== sha256) return false;
      if (media.complete) return true;

      for (let position = 0; position * CHUNK_BYTES < content.byteLength; position++) {
        const start = position * CHUNK_BYTES;
        const chunk = Buffer.from(content).subarray(start, start + CHUNK_BYTES);
        await db
          .insert(liveMediaChunks)
          .values({ mediaId: id, position, content: chunk })
          .onConflictDoNothing();
        await yieldToOthers();
      }
      await db.update(liveMedia).set({ complete: true }).where(eq(liveMedia.id, id));
      return true;
    },

    async find(flightId: FlightId, id: MediaId) {
      const [media] = await db
        .select()
        .from(liveMedia)
        .where(and(eq(liveMedia.id, id), eq(liveMedia.flightId, flightId), liveMedia.complete));
      return media;
    },

    /** The bytes from `start` to `end`, both included, read as the reply needs them. */
    read(id: MediaId, start: number, end: number): ReadableStream<Uint8Array> {
      let position = Math.floor(start / CHUNK_BYTES);
      return new ReadableStream({
        async pull(stream) {
          await yieldToOthers();
          const [chunk] = await db
            .select({ content: liveMediaChunks.content })
            .from(liveMediaChunks)
            .where(and(eq(liveMediaChunks.mediaId, id), eq(liveMediaChunks.position, position)));
          if (!chunk) return stream.error(new Error("The file was deleted while it was read."));
          const offset = position++ * CHUNK_BYTES;
          stream.enqueue(chunk.content.subarray(Math.max(0, start - offset), end + 1 - offset));
          if (offset + CHUNK_BYTES > end) stream.close();
        },
      });
    },
  };
}
