import { InputError } from "@packages/domain/errors/inputError";
import { MINUTE_MS } from "@packages/domain/time/durations";
import {
  type ClientFrame,
  draftSchema,
  isSafetyReport,
  type Message,
  type ServerFrame,
} from "@packages/types/messenger";
import { HTTPException } from "hono/http-exception";
import * as z from "zod";

import { type Auth, notSignedIn } from "../../middleware/auth";
import type { RateLimiter } from "../../middleware/rateLimit";
import type { CompetitionRepository } from "./competitionRepository";
import type { Membership } from "./membership";
import { MESSAGES_IN_PAGE, type MessageRepository } from "./messageRepository";
import type { SharedReads } from "./sharedReads";

export const POSTS = { name: "postMessage", max: 120, windowMs: MINUTE_MS };

export type SessionParts = {
  auth: Auth;
  limiter: RateLimiter;
  competitions: CompetitionRepository;
  messages: MessageRepository;
  reads: SharedReads;
};
export type Session = Awaited<ReturnType<typeof openSession>>;

type Frame<Event> = Extract<ClientFrame, { event: Event }>;

function frameOf(message: Message): ServerFrame {
  if (message.kind !== "text") return { event: message.kind, message };
  return { event: message.urgent ? "urgent" : "message", message };
}

/** Sending the same draft again would get the same answer. */
function isRefusal(error: unknown): error is Error {
  if (error instanceof HTTPException) return error.status === 403 || error.status === 404;
  return error instanceof InputError;
}

/** One signed-in socket. Its methods must be called one at a time. */
export async function openSession(
  { auth, limiter, competitions, messages, reads }: SessionParts,
  { token, known }: Frame<"hello">,
  send: (frame: ServerFrame) => Promise<void>,
) {
  const userId = (await auth.userOf(token)).id;
  /** What the client has of each competition. */
  const cursors = new Map(known.map(({ id, ...cursor }) => [id, cursor]));

  async function sendMessages(membership: Membership, cursor: { after: number }): Promise<void> {
    const page = await reads.page({ id: membership.competitionId, after: cursor.after });
    const readable = page.filter(
      (message) => membership.organiser || message.authorId === userId || !isSafetyReport(message),
    );
    await Promise.all(readable.map((message) => send(frameOf(message))));
    cursor.after = page.at(-1)?.id ?? cursor.after;
    if (page.length === MESSAGES_IN_PAGE) await sendMessages(membership, cursor);
  }

  return {
    concerns: (id: string) => id === userId || [...cursors.keys()].some((each) => each === id),

    /** Sends what the client lacks. A revoked token or an ended membership gets nothing more. */
    async catchUp(): Promise<void> {
      const { version } = await auth.claimsOf(token);
      const own = await reads.standingsOf(userId);
      if (own?.tokenVersion !== version) throw notSignedIn();
      const { standings } = own;
      for (const competitionId of cursors.keys()) {
        if (standings.some(({ membership }) => membership.competitionId === competitionId))
          continue;
        cursors.delete(competitionId);
        await send({ event: "left", competitionId });
      }
      for (const { membership, revision, lastMessageId } of standings) {
        const cursor = cursors.get(membership.competitionId) ?? { revision: 0, after: 0 };
        cursors.set(membership.competitionId, cursor);
        if (cursor.revision !== revision) {
          const competition = await reads.competition(membership.competitionId);
          if (competition) await send({ event: "competition", competition });
          cursor.revision = revision;
        }
        if (cursor.after >= lastMessageId) continue;
        await sendMessages(membership, cursor);
        cursor.after = Math.max(cursor.after, lastMessageId);
      }
    },

    /** The message itself, arriving like any other, is the receipt. */
    async post({ competitionId, draft }: Frame<"post">): Promise<void> {
      await auth.userOf(token);
      await limiter.spend(POSTS, userId);
      try {
        const { data, error } = draftSchema.safeParse(draft);
        if (!data) throw new InputError("badDraft", z.prettifyError(error));
        await messages.post(await competitions.membership(competitionId, userId), data);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        await send({ event: "refused", draftId: draft.draftId, reason: error.message });
      }
    },
  };
}
