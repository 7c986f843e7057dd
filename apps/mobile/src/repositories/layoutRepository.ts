import {
  edit,
  firstHistory,
  type History,
  type KeptLayout,
  savesOf,
} from "@packages/domain/layout/history";
import type { Layout } from "@packages/domain/layout/layout";
import { readLayout, writeLayout } from "@packages/domain/layout/layoutFile";

import { database } from "@/db/database";

type KeptRow = Omit<KeptLayout, "layout"> & { json: string };
type PositionRow = { inUseId: number; draftJson: string | null };

export type StoredHistory = {
  history: History;
  /** The entries that are in the database, which is not true of a first layout. */
  stored: KeptLayout[];
  /** The layout in use or the unsaved changes could not be read. */
  damaged: boolean;
};

function readOrNull(json: string): Layout | null {
  try {
    return readLayout(json);
  } catch {
    return null;
  }
}

export const layoutRepository = {
  /** A row that cannot be read is left where it is: a newer release may have written it. */
  async read(): Promise<StoredHistory> {
    const rows = await database.all<KeptRow>(
      "SELECT id, kind, kept_at AS keptAt, name, json FROM kept_layouts ORDER BY id DESC",
    );
    const position = await database.first<PositionRow>(
      "SELECT in_use_id AS inUseId, draft_json AS draftJson FROM layout_position",
    );
    const stored = rows.flatMap(({ json, ...entry }) => {
      const layout = readOrNull(json);
      return layout ? [{ ...entry, layout }] : [];
    });

    const nextId = (rows[0]?.id ?? 0) + 1;
    const saves = savesOf({ kept: stored });
    const inUse = saves.find(({ id }) => id === position?.inUseId) ?? saves[0];
    const first = firstHistory(nextId);
    const history: History = inUse
      ? { kept: stored, inUse: { id: inUse.id, layout: inUse.layout }, draft: null, nextId }
      : { ...first, kept: [...first.kept, ...stored] };

    const draft = position?.draftJson ? readOrNull(position.draftJson) : undefined;
    return {
      history: draft ? edit(history, draft) : history,
      stored,
      damaged: draft === null || (position !== null && inUse?.id !== position.inUseId),
    };
  },

  /** Brings the database from `stored` to `history`, wholly or not at all. */
  write({ kept, inUse, draft }: History, stored: readonly KeptLayout[]): Promise<void> {
    return database.transaction(async (sql) => {
      for (const { id } of stored.filter((entry) => !kept.includes(entry))) {
        await sql.run("DELETE FROM kept_layouts WHERE id = ?", [id]);
      }
      for (const entry of kept.filter((entry) => !stored.includes(entry))) {
        await sql.run(
          "INSERT INTO kept_layouts (id, kind, kept_at, name, json) VALUES (?, ?, ?, ?, ?)",
          [entry.id, entry.kind, entry.keptAt, entry.name, writeLayout(entry.layout)],
        );
      }
      await sql.run(
        "INSERT OR REPLACE INTO layout_position (id, in_use_id, draft_json) VALUES (1, ?, ?)",
        [inUse.id, draft && writeLayout(draft)],
      );
    });
  },
};
