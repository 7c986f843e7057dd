import { gnssAltitude, pressureAltitude } from "@packages/domain/altitude/references";
import type { FixMode } from "@packages/domain/track/fix";
import type { FlightId } from "@packages/domain/track/ids";
import { pilotInputSchema, type StoredSample } from "@packages/domain/tracker/samples";

import type { Sql } from "@/db/database";

export type SampleEntry = { sample: StoredSample; mode: FixMode | null };

// Rows cross to and from SQLite as one JSON text, many times quicker than a call for each row.
const COLUMNS = [
  "t",
  "lat",
  "lon",
  "gnss_alt",
  "baro_alt",
  "speed",
  "heading",
  "accuracy_m",
  "alt_accuracy_m",
  "input",
  "mode",
];
type Value = number | null;
type Row = [
  t: number,
  lat: number,
  lon: number,
  gnssAlt: Value,
  baroAlt: Value,
  speed: Value,
  heading: Value,
  accuracyM: Value,
  altAccuracyM: Value,
  input: string | null,
];

const FLIGHT_NUMBER = "(SELECT number FROM flights WHERE id = ?1)";
const NO_FIX = Array<null>(8).fill(null);

const APPEND = `
  INSERT INTO samples (flight_number, seq, ${COLUMNS.join()})
  SELECT ${FLIGHT_NUMBER}, ?2 + key, ${COLUMNS.map((_, at) => `value ->> ${at}`).join()}
  FROM json_each(?3) WHERE true
  ON CONFLICT DO NOTHING`;

const READ = `
  SELECT json_group_array(json_array(${COLUMNS.slice(0, -1).join()})) AS json
  FROM (SELECT * FROM samples WHERE flight_number = ${FLIGHT_NUMBER} ORDER BY seq)`;

function rowOf({ sample, mode }: SampleEntry): unknown[] {
  if (sample.kind !== "fix") return [sample.t, ...NO_FIX, JSON.stringify(sample), null];
  const { t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM } = sample;
  return [t, lat, lon, gnssAlt, baroAlt, speed, heading, accuracyM, altAccuracyM, null, mode];
}

/** A sample that is there already is left alone, so a write can be tried again. */
export async function appendSamples(
  sql: Sql,
  id: FlightId,
  firstSeq: number,
  entries: SampleEntry[],
) {
  await sql.run(APPEND, [id, firstSeq, JSON.stringify(entries.map(rowOf))]);
}

export async function nextSeq(sql: Sql, id: FlightId): Promise<number> {
  const row = await sql.first<{ last: number | null }>(
    `SELECT max(seq) AS last FROM samples WHERE flight_number = ${FLIGHT_NUMBER}`,
    [id],
  );
  return (row?.last ?? -1) + 1;
}

export async function readSamples(sql: Sql, id: FlightId): Promise<StoredSample[]> {
  const rows: Row[] = JSON.parse((await sql.first<{ json: string }>(READ, [id]))?.json ?? "[]");
  const samples: StoredSample[] = [];
  for (const [t, lat, lon, gnss, baro, speed, heading, accuracyM, altAccuracyM, input] of rows) {
    if (input === null) {
      const gnssAlt = gnssAltitude(gnss);
      const baroAlt = pressureAltitude(baro);
      samples.push({
        kind: "fix",
        t,
        lat,
        lon,
        gnssAlt,
        baroAlt,
        speed,
        heading,
        accuracyM,
        altAccuracyM,
      });
    } else {
      // One unreadable input must not keep the pilot from the track.
      const parsed = pilotInputSchema.safeParse(JSON.parse(input));
      if (parsed.success) samples.push(parsed.data);
    }
  }
  return samples;
}
