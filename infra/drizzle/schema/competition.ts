import type { CompetitionId, DraftId } from "@packages/domain/competition/ids";
import type { Performance } from "@packages/domain/scoring/performance";
import type { ScoringRules } from "@packages/domain/scoring/rules";
import type { Task, TaskId } from "@packages/domain/task/task";
import type { Draft } from "@packages/types/messenger";
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { ownerColumn } from "./account";
import { instant } from "./columns";

export const competitions = pgTable("competitions", {
  id: uuid().$type<CompetitionId>().primaryKey().defaultRandom(),
  name: text().notNull(),
  code: text().notNull().unique(),
  rules: json().$type<ScoringRules>().notNull(),
  revision: integer().notNull().default(1),
  lastMessageId: integer("last_message_id").notNull().default(0),
});

const competitionColumn = () =>
  uuid("competition_id")
    .$type<CompetitionId>()
    .notNull()
    .references(() => competitions.id, { onDelete: "cascade" });

export const members = pgTable(
  "competition_members",
  {
    competitionId: competitionColumn(),
    userId: ownerColumn(),
    organiser: boolean().notNull().default(false),
    joinedAt: instant("joined_at").notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.competitionId, table.userId] }),
    index("competition_members_user").on(table.userId),
  ],
);

export const competitionTasks = pgTable(
  "competition_tasks",
  {
    id: uuid().$type<TaskId>().primaryKey(),
    competitionId: competitionColumn(),
    task: json().$type<Task>().notNull(),
    publishedAt: instant("published_at").notNull().defaultNow(),
  },
  (table) => [index("competition_tasks_competition").on(table.competitionId)],
);

const taskColumn = () =>
  uuid("task_id")
    .$type<TaskId>()
    .notNull()
    .references(() => competitionTasks.id, { onDelete: "cascade" });

/** Each pilot's recordings as last judged. */
export const performances = pgTable(
  "competition_performances",
  {
    taskId: taskColumn(),
    userId: ownerColumn(),
    /** A hash of the task and the recordings that were judged. */
    basis: text().notNull(),
    /** Null when none of them was made with this task. */
    performance: json().$type<Performance>(),
  },
  (table) => [primaryKey({ columns: [table.taskId, table.userId] })],
);

/** Pilots who flew a task and have no fixes to show for it. */
export const tracklessPilots = pgTable(
  "competition_trackless_pilots",
  {
    taskId: taskColumn(),
    userId: ownerColumn(),
  },
  (table) => [primaryKey({ columns: [table.taskId, table.userId] })],
);

export const messages = pgTable(
  "competition_messages",
  {
    competitionId: competitionColumn(),
    id: integer().notNull(),
    authorId: ownerColumn("author_id"),
    draftId: uuid("draft_id").$type<DraftId>().notNull(),
    draft: json().$type<Draft>().notNull(),
    byOrganiser: boolean("by_organiser").notNull(),
    forOrganisers: boolean("for_organisers").notNull(),
    sentAt: instant("sent_at").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.competitionId, table.id] }),
    unique("competition_messages_once").on(table.authorId, table.competitionId, table.draftId),
  ],
);
