import type { Task, TaskId } from "@packages/domain/task/task";
import { index, json, pgTable, uuid } from "drizzle-orm/pg-core";

import { ownerColumn } from "./account";
import { instant } from "./columns";

export const guideRoutes = pgTable(
  "guide_routes",
  {
    id: uuid().$type<TaskId>().primaryKey(),
    userId: ownerColumn(),
    task: json().$type<Task>().notNull(),
    publishedAt: instant("published_at").notNull().defaultNow(),
  },
  (table) => [
    index("guide_routes_user").on(table.userId),
    index("guide_routes_newest").on(table.publishedAt),
  ],
);
