import { pgTable, text } from "drizzle-orm/pg-core";

/** Values that the server makes once and all its instances share, such as the token secret. */
export const serverValues = pgTable("server_values", {
  name: text().primaryKey(),
  value: text().notNull(),
});
