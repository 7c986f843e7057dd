import { database } from "@/db/database";

export const preferenceRepository = {
  /** Each value as its JSON text. */
  async readAll(): Promise<Record<string, string>> {
    const rows = await database.all<{ key: string; json: string }>(
      "SELECT key, json FROM preferences",
    );
    return Object.fromEntries(rows.map(({ key, json }) => [key, json]));
  },

  async write(key: string, json: string): Promise<void> {
    await database.run("INSERT OR REPLACE INTO preferences (key, json) VALUES (?, ?)", [key, json]);
  },
};
