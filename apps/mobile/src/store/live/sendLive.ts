import type { MediaFilesPort } from "@packages/platform/mediaFiles";
import { mediaUrlSchema, receiptSchema } from "@packages/types/live";
import * as z from "zod";

import { api, ONE_TRY } from "@/api/client";
import { actingAs, type Credentials } from "@/api/credentials";
import { isFinalRefusal, statusOf } from "@/api/refusal";
import { type LiveSession, liveQueueRepository as queue } from "@/repositories/liveQueueRepository";

/** A backlog starts small and doubles, so that a weak link still gets a call through in time. */
const POINTS_IN_FIRST_CALL = 25;
const MOST_POINTS_IN_CALL = 800;

const openedSchema = z.object({ token: z.string() });
const storedMediaSchema = z.object({ mediaUrl: mediaUrlSchema });

/** Makes one call for the session. Resolves to false when it has nothing more to say. */
async function sendNext(
  session: LiveSession,
  credentials: Credentials,
  most: number,
): Promise<boolean> {
  const { flightId, visibility } = session;
  const options = { ...actingAs(credentials), ...ONE_TRY };

  if (session.openedAs !== visibility) {
    const opening = { visibility, startedAt: new Date(session.startedAt).toISOString() };
    const { data } = await api.put(`/live/${flightId}`, opening, options);
    await queue.markOpened(flightId, visibility, openedSchema.parse(data).token);
    return true;
  }

  const unsent = await queue.unsent(session, most);
  const last = unsent.at(-1);
  if (last) {
    const points = unsent.map((point) => ({
      flightId,
      ...point,
      t: new Date(point.t).toISOString(),
    }));
    const { data } = await api.post(`/live/${flightId}/points`, { points }, options);
    const { accepted, duplicates } = receiptSchema.parse(data);
    const stored = new Set([...accepted, ...duplicates]);
    if (!unsent.every(({ seq }) => stored.has(seq))) throw new Error("Points went unacknowledged.");
    queue.markSent(flightId, last.seq);
    // Fixes that came during the call wait for their turn, or a slow link would never rest.
    return unsent.length === most || session.state !== "open";
  }

  if (session.state === "closed") {
    await api.post(`/live/${flightId}/end`, {}, options);
    await queue.markFinished(flightId);
  }
  return false;
}

/** Empties the account's queue, oldest seq first. Rejects when it is worth trying again. */
export async function sendPositions(credentials: Credentials) {
  await queue.flush();
  const sessions = await queue.unfinished(credentials.userId);
  let refused = false;
  for (const first of sessions) {
    try {
      // Read afresh for each call, so that a switch to private goes before the next points.
      let session: LiveSession | null = first;
      let most = POINTS_IN_FIRST_CALL;
      while (session && (await sendNext(session, credentials, most))) {
        if (session.openedAs === session.visibility) most = Math.min(2 * most, MOST_POINTS_IN_CALL);
        await queue.flush();
        session = await queue.session(first.flightId);
      }
    } catch (error) {
      if (!isFinalRefusal(statusOf(error))) throw error;
      await queue.refuse(first.flightId);
      refused ||= first.state === "open";
    }
  }
  return { refused, inFlight: sessions.some(({ state }) => state === "open") };
}

/** Sends one waiting photo or clip. Null when none waits. */
export async function sendNextMedia(credentials: Credentials, files: MediaFilesPort) {
  const media = await queue.nextMedia(credentials.userId);
  if (!media) return null;
  const { baseURL, headers } = actingAs(credentials);
  const url = api.getUri({ baseURL, url: `/live/${media.flightId}/media/${media.id}` });
  const reply = media.abandoned ? null : await files.send(media.id, url, headers);
  if (reply && reply.status !== 200 && !isFinalRefusal(reply.status)) {
    throw new Error(`The server answered ${reply.status}.`);
  }
  const stored = reply?.status === 200 ? storedMediaSchema.parse(JSON.parse(reply.body)) : null;
  await queue.settleMedia(media, stored?.mediaUrl ?? null);
  await files.discard(media.id);
  return stored ? "pinned" : "dropped";
}
