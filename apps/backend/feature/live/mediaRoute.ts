import { mediaIdSchema } from "@packages/domain/live/ids";
import { HOUR_MS } from "@packages/domain/time/durations";
import { MAX_CLIP_BYTES, MAX_PHOTO_BYTES } from "@packages/types/live";
import { fileTypeFromBuffer } from "file-type";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import parseRange from "range-parser";
import * as z from "zod";

import type { Guards } from "../../middleware/guards";
import { validate } from "../../middleware/validate";
import { flightIdParam } from "../flight/flightIdParam";
import type { FollowRepository } from "./followRepository";
import { sessionRefused } from "./ingest";
import { LINK_TOKEN, noSuchLink } from "./link";
import type { MediaRepository } from "./mediaRepository";
import type { SessionRepository } from "./sessionRepository";

export const MAX_FILES_IN_FLIGHT = 200;
const MEDIA_UPLOADS = { name: "uploadMedia", max: 300, windowMs: HOUR_MS };
const SIGNATURE_BYTES = 4100;

const MAX_BYTES_BY_TYPE = new Map([
  ["image/jpeg", MAX_PHOTO_BYTES],
  ["image/png", MAX_PHOTO_BYTES],
  ["image/webp", MAX_PHOTO_BYTES],
  ["video/mp4", MAX_CLIP_BYTES],
  ["video/quicktime", MAX_CLIP_BYTES],
  ["video/webm", MAX_CLIP_BYTES],
]);

/** By the file's own first bytes: what the sender calls it is not believed. */
async function acceptedType(content: ArrayBuffer) {
  const type = await fileTypeFromBuffer(content.slice(0, SIGNATURE_BYTES)).catch(() => undefined);
  const maxBytes = type && MAX_BYTES_BY_TYPE.get(type.mime);
  if (!type || !maxBytes) {
    throw new HTTPException(415, { message: "Send a JPEG, PNG, WebP, MP4, MOV or WebM file." });
  }
  if (content.byteLength > maxBytes) {
    throw new HTTPException(413, { message: `The file is over ${maxBytes} bytes.` });
  }
  return type;
}

type Parts = Guards & {
  sessions: SessionRepository;
  follow: FollowRepository;
  media: MediaRepository;
};

export function createMediaRoute(parts: Parts): Hono {
  const { auth, limiter, largeBody, sessions, follow, media } = parts;
  return new Hono()
    .put(
      "/live/:flightId/media/:mediaId",
      auth.requireUser,
      validate("param", z.object({ mediaId: mediaIdSchema })),
      largeBody(MAX_CLIP_BYTES),
      async (c) => {
        const flightId = flightIdParam(c);
        const { mediaId } = c.req.valid("param");
        if (!(await sessions.isOwn(c.var.user.id, flightId))) throw sessionRefused();
        await limiter.spend(MEDIA_UPLOADS, c.var.user.id, c);
        if ((await media.countOthers(flightId, mediaId)) >= MAX_FILES_IN_FLIGHT) {
          const message = `A flight holds at most ${MAX_FILES_IN_FLIGHT} photos and clips.`;
          throw new HTTPException(409, { message });
        }
        const content = await c.req.arrayBuffer();
        const { mime, ext } = await acceptedType(content);
        if (!(await media.save(mediaId, flightId, mime, content))) {
          throw new HTTPException(409, { message: "This id names another file." });
        }
        return c.json({ mediaUrl: `/media/${mediaId.toLowerCase()}.${ext}` });
      },
    )
    .get(`/live/${LINK_TOKEN}/media/:file`, async (c) => {
      const id = mediaIdSchema.safeParse(c.req.param("file").split(".")[0]).data;
      const flightId = (await follow.find(c.req.param("token")))?.flightId;
      const file = id && flightId && (await media.find(flightId, id));
      if (!file) throw noSuchLink();

      const size = file.sizeBytes;
      // Safari plays a clip only from a server that answers ranges.
      const ranges = parseRange(size, c.req.header("Range") ?? "");
      if (ranges === -1) {
        c.header("Content-Range", `bytes */${size}`);
        throw new HTTPException(416, { message: "The range is outside the file." });
      }
      const range = ranges === -2 || ranges.length > 1 ? undefined : ranges[0];
      const { start, end } = range ?? { start: 0, end: size - 1 };
      return c.body(media.read(file.id, start, end), range ? 206 : 200, {
        "Content-Type": file.contentType,
        "Content-Length": String(end - start + 1),
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, max-age=300",
        "X-Content-Type-Options": "nosniff",
        ...(range && { "Content-Range": `bytes ${start}-${end}/${size}` }),
      });
    });
}
