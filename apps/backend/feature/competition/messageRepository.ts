import { users } from "@infra/drizzle/schema/account";
import { competitions, messages } from "@infra/drizzle/schema/competition";
import type { CompetitionId } from "@packages/domain/competition/ids";
import { type Draft, isSafetyReport, type Message } from "@packages/types/messenger";
import { and, eq, gt, or } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { announce } from "./changes";
import { type Membership, notFound, requireOrganiser } from "./membership";
import { reopenTask } from "./taskRepository";

export const MESSAGES_IN_PAGE = 200;

export type MessageRepository = ReturnType<typeof createMessageRepository>;

export function createMessageRepository(db: Db, now: () => number) {
  return {
    /** Resolves to the message's id. A draft that is stored already changes nothing. */
    async post(membership: Membership, draft: Draft): Promise<number> {
      if (draft.urgent || draft.kind === "taskReopen") requireOrganiser(membership);
      const { competitionId, userId: authorId, organiser: byOrganiser } = membership;
      const isCompetition = eq(competitions.id, competitionId);
      return db.transaction(async (tx) => {
        // Under the lock, ids commit in order, so no reader steps over one that is still to come.
        const [held] = await tx.select().from(competitions).where(isCompetition).for("update");
        if (!held) throw notFound("competition");
        const [earlier] = await tx
          .select({ id: messages.id })
          .from(messages)
          .where(
            and(
              eq(messages.authorId, authorId),
              eq(messages.competitionId, competitionId),
              eq(messages.draftId, draft.draftId),
            ),
          );
        if (earlier) return earlier.id;

        if (draft.kind === "taskReopen") {
          await reopenTask(tx, competitionId, draft.payload.taskId, draft.payload.deadline);
        }
        const id = held.lastMessageId + 1;
        await tx.update(competitions).set({ lastMessageId: id }).where(isCompetition);
        await tx.insert(messages).values({
          ...{ id, competitionId, authorId, byOrganiser, draft, draftId: draft.draftId },
          forOrganisers: isSafetyReport(draft),
          sentAt: new Date(now()),
        });
        await announce(tx, competitionId);
        return id;
      });
    },

    /** One page, in order: of what `reader` may read, or of everything. */
    async after(competitionId: CompetitionId, id: number, reader?: Membership): Promise<Message[]> {
      const readable =
        reader?.organiser === false
          ? or(eq(messages.forOrganisers, false), eq(messages.authorId, reader.userId))
          : undefined;
      const rows = await db
        .select({ row: messages, author: users.displayName })
        .from(messages)
        .innerJoin(users, eq(users.id, messages.authorId))
        .where(and(eq(messages.competitionId, competitionId), gt(messages.id, id), readable))
        .orderBy(messages.id)
        .limit(MESSAGES_IN_PAGE);
      return rows.map(({ row: { id, authorId, byOrganiser, draft, sentAt }, author }) => ({
        ...draft,
        ...{ id, competitionId, authorId, author, byOrganiser },
        sentAt: sentAt.toISOString(),
      }));
    },
  };
}
