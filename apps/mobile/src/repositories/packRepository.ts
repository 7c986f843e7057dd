import type { Cell } from "@packages/domain/map/cell";
import type { Pack, PackKind, PackState, StoredPack } from "@packages/domain/map/packs";
import type { SqlValue } from "@packages/platform/sqlite";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";

export const PACKS = "packs";
/** Announced only when the data on the device changes, not with every change of state. */
export const STORED_PACKS = "storedPacks";

export type PackKey = Cell & { kind: PackKind };

type Row = Omit<Pack, "stored"> & Omit<StoredPack, "id"> & { id: string | null };

const keyOf = ({ latFloor, lonFloor, kind }: PackKey) => [latFloor, lonFloor, kind];

async function write(sql: string, params: SqlValue[], ...topics: string[]): Promise<void> {
  await database.run(sql, params);
  for (const topic of [PACKS, ...topics]) announceChange(topic);
}

export const packRepository = {
  /** In the order in which they were first asked for. */
  async list(): Promise<Pack[]> {
    const rows = await database.all<Row>(
      `SELECT lat_floor AS latFloor, lon_floor AS lonFloor, kind, state,
        stored_id AS id, stored_at AS storedAt, bytes, provider FROM packs ORDER BY rowid`,
    );
    return rows.map(({ id, storedAt, bytes, provider, ...pack }) => ({
      ...pack,
      stored: id === null ? null : { id, storedAt, bytes, provider },
    }));
  },

  queue: (key: PackKey) =>
    write(
      `INSERT INTO packs (lat_floor, lon_floor, kind, state) VALUES (?, ?, ?, 'queued')
        ON CONFLICT DO UPDATE SET state = 'queued' WHERE state <> 'downloading'`,
      keyOf(key),
    ),

  setState: (key: PackKey, state: Exclude<PackState, "ready">) =>
    write("UPDATE packs SET state = ? WHERE lat_floor = ? AND lon_floor = ? AND kind = ?", [
      state,
      ...keyOf(key),
    ]),

  /** The only way to become ready. */
  complete: (key: PackKey, { id, storedAt, bytes, provider }: StoredPack) =>
    write(
      `INSERT INTO packs (lat_floor, lon_floor, kind, state, stored_id, stored_at, bytes, provider)
        VALUES (?1, ?2, ?3, 'ready', ?4, ?5, ?6, ?7) ON CONFLICT DO UPDATE
        SET state = 'ready', stored_id = ?4, stored_at = ?5, bytes = ?6, provider = ?7`,
      [...keyOf(key), id, storedAt, bytes, provider],
      STORED_PACKS,
    ),

  failUnfinished: () =>
    write("UPDATE packs SET state = 'failed' WHERE state IN ('queued', 'downloading')", []),

  removeCell: ({ latFloor, lonFloor }: Cell) =>
    write(
      "DELETE FROM packs WHERE lat_floor = ? AND lon_floor = ?",
      [latFloor, lonFloor],
      STORED_PACKS,
    ),
};
