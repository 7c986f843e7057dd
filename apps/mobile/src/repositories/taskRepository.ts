import { carriedOver } from "@packages/domain/course/attempts";
import { type Attempt, attemptSchema } from "@packages/domain/course/courseInput";
import { type Task, taskSchema } from "@packages/domain/task/task";
import dayjs from "dayjs";
import * as z from "zod";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";

/** The topic that every write here announces. */
export const TASKS = "tasks";

const courseSchema = z.object({ task: taskSchema, attempt: attemptSchema });

type JsonRow = { json: string };

const taskOfRow = ({ json }: JsonRow) => taskSchema.parse(JSON.parse(json));

/** Puts a task from anywhere in the app in the Local list, replacing one with the same id. */
export async function saveTask(task: Task): Promise<void> {
  await database.run("INSERT OR REPLACE INTO tasks (id, json, saved_at) VALUES (?, ?, ?)", [
    task.id,
    JSON.stringify(taskSchema.parse(task)),
    Date.now(),
  ]);
  announceChange(TASKS);
}

export const taskRepository = {
  /** Newest first. */
  all: async () =>
    (await database.all<JsonRow>("SELECT json FROM tasks ORDER BY saved_at DESC")).map(taskOfRow),

  async find(id: string | null): Promise<Task | null> {
    const row = await database.first<JsonRow>("SELECT json FROM tasks WHERE id = ?", [id]);
    return row && taskOfRow(row);
  },

  async remove(id: string): Promise<void> {
    await database.transaction(async (sql) => {
      await sql.run("DELETE FROM tasks WHERE id = ?", [id]);
      await sql.run("DELETE FROM courses WHERE task_id = ?", [id]);
    });
    announceChange(TASKS);
  },

  saveCourse: (task: Task, attempt: Attempt) =>
    database.run("INSERT OR REPLACE INTO courses (task_id, json) VALUES (?, ?)", [
      task.id,
      JSON.stringify({ task, attempt }),
    ]),

  /** What was achieved on this task earlier on the local day of `now`. */
  async courseToResume(task: Task, now: number): Promise<Attempt | undefined> {
    const sql = "SELECT json FROM courses WHERE task_id = ?";
    const row = await database.first<JsonRow>(sql, [task.id]);
    const course = row && courseSchema.parse(JSON.parse(row.json));
    if (!course || !dayjs(course.attempt.reachedT.at(-1)).isSame(now, "day")) return undefined;
    return carriedOver(course.attempt, course.task, task);
  },

  /** When the newest real recording ends. */
  async priorFixT(): Promise<number | null> {
    const row = await database.first<{ t: number }>(
      `SELECT t FROM samples WHERE input IS NULL AND flight_number =
         (SELECT number FROM flights WHERE origin = 'recorded' ORDER BY started_at DESC LIMIT 1)
       ORDER BY seq DESC LIMIT 1`,
    );
    return row?.t ?? null;
  },
};
