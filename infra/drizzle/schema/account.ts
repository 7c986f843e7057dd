import type { UserId } from "@packages/domain/live/ids";
import { LIVE_MODES } from "@packages/domain/live/visibility";
import type { Units } from "@packages/domain/units/units";
import type { Language } from "@packages/types/language";
import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const users = pgTable("users", {
  id: uuid().$type<UserId>().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text("password_hash").notNull(),
  /** Every bearer token names the version it was issued for, so raising it revokes them all. */
  tokenVersion: integer("token_version").notNull().default(1),
  displayName: text("display_name").notNull(),
  units: jsonb().$type<Units>().notNull(),
  language: text().$type<Language>().notNull().default("en"),
  liveDefault: text("live_default", { enum: LIVE_MODES }).notNull().default("off"),
  privateToken: text("private_token").notNull().unique(),
  createdAt: instant("created_at").notNull().defaultNow(),
});

/** The column for anything that a user owns: deleting the account deletes the row. */
export const ownerColumn = (name = "user_id") =>
  uuid(name)
    .$type<UserId>()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const rateLimits = pgTable("rate_limits", {
  /** A hash, so that no address or email is kept. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetAt: instant("reset_at").notNull(),
});
