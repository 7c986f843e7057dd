import { readIgc } from "@packages/domain/igc/readIgc";
import { runInSlices } from "@packages/domain/time/slices";
import { type Flight, flightSchema } from "@packages/domain/track/flight";
import type { FlightId } from "@packages/domain/track/ids";
import type { PilotInput, StoredSample } from "@packages/domain/tracker/samples";
import { trackInSlices } from "@packages/domain/tracker/summary";
import { type Summary, summarySchema } from "@packages/domain/tracker/summarySchema";

import { announceChange } from "@/db/changes";
import { database, type Sql } from "@/db/database";
import { inSharedCommit } from "@/db/sharedCommit";
import { pauseForScreen } from "@/platform/pauseForScreen";
import { appendSamples, nextSeq, readSamples, type SampleEntry } from "./sampleRows";

/** `summary` is null while recording, and for a moment after. */
export type StoredFlight = Flight & { summary: Summary | null };
export type OriginalFile = { name: string; bytes: Uint8Array };
export type FlightRow = { summary: string | null };

/** The topic that every write here announces. */
export const FLIGHTS = "flights";

/** For `flightOfRow`, in any query that includes the flights table. */
export const FLIGHT_COLUMNS = `flights.id, kind, origin, state, started_at AS startedAt,
  ended_at AS endedAt, task_id AS taskId, flights.title, summary`;

export function flightOfRow(row: FlightRow): StoredFlight {
  const summary =
    row.summary === null ? null : summarySchema.safeParse(JSON.parse(row.summary)).data;
  return { ...flightSchema.parse(row), summary: summary ?? null };
}

const INSERT = `INSERT INTO flights (id, kind, origin, state, started_at, ended_at, task_id, title)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?)`;

function valuesOf({ id, kind, origin, state, startedAt, endedAt, taskId, title }: Flight) {
  return [id, kind, origin, state, startedAt, endedAt, taskId, title];
}

async function select(where: string, params: string[] = []): Promise<StoredFlight[]> {
  const sql = `SELECT ${FLIGHT_COLUMNS} FROM flights WHERE ${where} ORDER BY started_at DESC`;
  return (await database.all<FlightRow>(sql, params)).map(flightOfRow);
}

async function change(sql: string, params: (string | number | null)[]): Promise<void> {
  await database.run(sql, params);
  announceChange(FLIGHTS);
}

/** A Flight starts a minute before takeoff and ends at its landing, whatever else was stored. */
function summaryChange(id: FlightId, summary: Summary): [string, (string | number | null)[]] {
  return [
    `UPDATE flights SET summary = ?, started_at = coalesce(?, started_at), ended_at = coalesce(?, ended_at)
     WHERE id = ? AND state IN ('ended', 'uploaded')`,
    [JSON.stringify(summary), summary.span?.startT ?? null, summary.span?.endT ?? null, id],
  ];
}

export const flightRepository = {
  find: async (id: string): Promise<StoredFlight | null> =>
    (await select("id = ?", [id]))[0] ?? null,

  /** Newest first. */
  unfinished: () => select("state IN ('armed', 'recording')"),
  unsummarised: () => select("state IN ('ended', 'uploaded') AND summary IS NULL"),

  /** Creates a recording, or updates what the recorder decides about it. */
  saveProgress: (flight: Flight) =>
    change(
      `${INSERT} ON CONFLICT (id) DO UPDATE SET state = excluded.state,
         started_at = excluded.started_at, ended_at = excluded.ended_at,
         task_id = excluded.task_id, summary = NULL`,
      valuesOf(flight),
    ),

  append: (id: FlightId, firstSeq: number, entries: SampleEntry[]) =>
    inSharedCommit((sql) => appendSamples(sql, id, firstSeq, entries)),

  nextSeq: (id: FlightId) => nextSeq(database, id),

  /**
   * Stores a finished flight within the caller's transaction, which announces it afterwards. With
   * an `original`, `samples` are only the pilot's inputs.
   */
  async insert(
    sql: Sql,
    flight: StoredFlight,
    { samples = [], original }: { samples?: readonly StoredSample[]; original?: OriginalFile },
  ): Promise<void> {
    await sql.run(INSERT, valuesOf(flight));
    if (flight.summary) await sql.run(...summaryChange(flight.id, flight.summary));
    await appendSamples(
      sql,
      flight.id,
      0,
      samples.map((sample) => ({ sample, mode: null })),
    );
    if (!original) return;
    const params = [flight.id, original.name, original.bytes];
    await sql.run("INSERT INTO originals (flight_id, name, bytes) VALUES (?, ?, ?)", params);
  },

  originalOf: (id: FlightId) =>
    database.first<OriginalFile>("SELECT name, bytes FROM originals WHERE flight_id = ?", [id]),

  /** The rows alone: for an imported flight, its inputs without its fixes. */
  storedSamplesOf: (id: FlightId) => readSamples(database, id),

  /** Every fix and input, in the order that the tracker takes them. */
  async samplesOf(id: FlightId): Promise<StoredSample[]> {
    const [original, stored] = await Promise.all([
      flightRepository.originalOf(id),
      readSamples(database, id),
    ]);
    return original ? [...(await readIgc(original.bytes)).fixes, ...stored] : stored;
  },

  /** Runs the tracker over an ended flight and stores its figures. */
  async summarise({ id, kind }: Pick<Flight, "id" | "kind">): Promise<void> {
    const samples = await flightRepository.samplesOf(id);
    const { summary } = await runInSlices(trackInSlices(samples, kind), pauseForScreen);
    await change(...summaryChange(id, summary));
  },

  /** For an ended flight, such as a segment's mark. An open one takes inputs through the recorder. */
  async addInput(flight: Pick<Flight, "id" | "kind">, input: PilotInput): Promise<void> {
    await database.transaction(async (sql) => {
      await appendSamples(sql, flight.id, await nextSeq(sql, flight.id), [
        { sample: input, mode: null },
      ]);
      await sql.run("UPDATE flights SET summary = NULL WHERE id = ?", [flight.id]);
    });
    await flightRepository.summarise(flight);
  },

  rename: (id: FlightId, title: string) =>
    change("UPDATE flights SET title = ? WHERE id = ?", [title, id]),

  markUploaded: (id: FlightId) =>
    change("UPDATE flights SET state = 'uploaded' WHERE id = ? AND state = 'ended'", [id]),

  remove: (id: FlightId) => change("DELETE FROM flights WHERE id = ?", [id]),
};
