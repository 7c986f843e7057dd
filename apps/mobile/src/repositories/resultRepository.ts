import type { CompetitionId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import { type ResultList, resultListSchema } from "@packages/types/competition";

import { database } from "@/db/database";

/** The result lists that the pilot has opened, for reading offline. */
export const resultRepository = {
  keep: (userId: UserId, id: CompetitionId, taskId: string, list: ResultList) =>
    database.run(
      `INSERT OR REPLACE INTO competition_results (user_id, competition_id, task_id, json)
       VALUES (?, ?, ?, ?)`,
      [userId, id, taskId, JSON.stringify(list)],
    ),

  async find(userId: UserId, taskId: string): Promise<ResultList | null> {
    const sql = "SELECT json FROM competition_results WHERE user_id = ? AND task_id = ?";
    const row = await database.first<{ json: string }>(sql, [userId, taskId]);
    return row && resultListSchema.parse(JSON.parse(row.json));
  },
};
