import type { CompetitionId, DraftId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import { type Draft, draftSchema, type Message, messageSchema } from "@packages/types/messenger";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";

/** The topic that every write here announces. */
export const MESSAGES = "messages";

/** Fewer than the server lets wait on one socket. */
const DRAFTS_AT_ONCE = 50;

export type Unsent = Draft & { refused: boolean };

const draftOf = (json: string) => draftSchema.parse(JSON.parse(json));

async function write(sql: string, params: string[]): Promise<void> {
  await database.run(sql, params);
  announceChange(MESSAGES);
}

export const messageRepository = {
  async keep(userId: UserId, message: Message): Promise<void> {
    await database.transaction(async (sql) => {
      await sql.run(
        `INSERT OR IGNORE INTO competition_messages (user_id, competition_id, id, json)
         VALUES (?, ?, ?, ?)`,
        [userId, message.competitionId, message.id, JSON.stringify(message)],
      );
      if (message.authorId !== userId) return;
      await sql.run("DELETE FROM competition_drafts WHERE id = ?", [message.draftId]);
    });
    announceChange(MESSAGES);
  },

  /** Newest first: what is unsent, then up to `limit` messages. */
  conversation: (userId: UserId, id: CompetitionId, limit: number) =>
    database.transaction(async (sql): Promise<(Unsent | Message)[]> => {
      const own = "WHERE user_id = ? AND competition_id = ?";
      const drafts = await sql.all<{ json: string; refused: number }>(
        `SELECT json, refused FROM competition_drafts ${own} ORDER BY number DESC`,
        [userId, id],
      );
      const messages = await sql.all<{ json: string }>(
        `SELECT json FROM competition_messages ${own} ORDER BY id DESC LIMIT ?`,
        [userId, id, limit],
      );
      return [
        ...drafts.map(({ json, refused }) => ({ ...draftOf(json), refused: refused === 1 })),
        ...messages.map(({ json }) => messageSchema.parse(JSON.parse(json))),
      ];
    }),

  async get(userId: UserId, competitionId: CompetitionId, id: number): Promise<Message> {
    const row = await database.first<{ json: string }>(
      "SELECT json FROM competition_messages WHERE user_id = ? AND competition_id = ? AND id = ?",
      [userId, competitionId, id],
    );
    return messageSchema.parse(row && JSON.parse(row.json));
  },

  addDraft: (userId: UserId, id: CompetitionId, draft: Draft) =>
    write(
      "INSERT INTO competition_drafts (user_id, competition_id, id, json) VALUES (?, ?, ?, ?)",
      [userId, id, draft.draftId, JSON.stringify(draft)],
    ),

  markRefused: (id: DraftId) =>
    write("UPDATE competition_drafts SET refused = 1 WHERE id = ?", [id]),
  removeDraft: (id: DraftId) => write("DELETE FROM competition_drafts WHERE id = ?", [id]),

  /** Oldest first. */
  async waiting(userId: UserId) {
    const rows = await database.all<{ competitionId: CompetitionId; json: string }>(
      `SELECT competition_id AS competitionId, json FROM competition_drafts
       WHERE user_id = ? AND refused = 0 ORDER BY number LIMIT ?`,
      [userId, DRAFTS_AT_ONCE],
    );
    return rows.map(({ competitionId, json }) => ({ competitionId, draft: draftOf(json) }));
  },
};
