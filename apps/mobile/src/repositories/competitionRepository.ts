import type { CompetitionId } from "@packages/domain/competition/ids";
import { publishedAs } from "@packages/domain/competition/taskCopy";
import type { UserId } from "@packages/domain/live/ids";
import type { Task } from "@packages/domain/task/task";
import { type Competition, competitionSchema } from "@packages/types/competition";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";
import { saveTask, taskRepository } from "./taskRepository";

/** The topic that every write here announces. */
export const COMPETITIONS = "competitions";

type Row = { json: string; historyEnd: number };

const SELECT = "SELECT json, history_end AS historyEnd FROM competitions WHERE user_id = ?";

const competitionOfRow = ({ json, historyEnd }: Row) => ({
  ...competitionSchema.parse(JSON.parse(json)),
  historyEnd,
});

/** Newest first. */
async function all(userId: UserId) {
  return (await database.all<Row>(`${SELECT} ORDER BY rowid DESC`, [userId])).map(competitionOfRow);
}

async function find(userId: UserId, id: string) {
  const row = await database.first<Row>(`${SELECT} AND id = ?`, [userId, id]);
  return row && competitionOfRow(row);
}

export const competitionRepository = {
  all,
  find,

  /** The published task that `flown` is at `t`, or is a copy of, with its competition. */
  async publishing(userId: UserId, flown: Task, t: number) {
    const competitions = await all(userId);
    const task = publishedAs(
      competitions.flatMap(({ tasks }) => tasks),
      flown,
      t,
    );
    const competition = task && competitions.find(({ tasks }) => tasks.includes(task));
    return competition && { competition, task };
  },

  /** A task that the organisers have changed also changes in the Local list. */
  async keep(userId: UserId, competition: Competition): Promise<void> {
    const { id, revision, lastMessageId, tasks } = competition;
    const before = await find(userId, id);
    if (before && before.revision > revision) return;
    const unchanged = new Set(before?.tasks.map((task) => JSON.stringify(task)));
    for (const task of tasks) {
      if (unchanged.has(JSON.stringify(task))) continue;
      if (await taskRepository.find(task.id)) await saveTask(task);
    }
    await database.run(
      `INSERT INTO competitions (user_id, id, revision, json, history_end) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET revision = excluded.revision, json = excluded.json`,
      [userId, id, revision, JSON.stringify(competition), lastMessageId],
    );
    announceChange(COMPETITIONS);
  },

  /** Without an id, forgets all of the user's. */
  async forget(userId: UserId, id: CompetitionId | null = null): Promise<void> {
    const sql = "DELETE FROM competitions WHERE user_id = ? AND id = coalesce(?, id)";
    await database.run(sql, [userId, id]);
    announceChange(COMPETITIONS);
  },

  /** What the phone has of each, for the server to send the rest. */
  known: (userId: UserId) =>
    database.all<{ id: CompetitionId; revision: number; after: number }>(
      `SELECT id, revision, (SELECT coalesce(max(m.id), 0) FROM competition_messages m
         WHERE m.user_id = c.user_id AND m.competition_id = c.id) AS "after"
       FROM competitions c WHERE user_id = ?`,
      [userId],
    ),
};
