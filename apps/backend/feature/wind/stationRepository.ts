import { windReadings, windStations } from "@infra/drizzle/schema/wind";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { PROVIDERS } from "@packages/domain/wind/providers";
import {
  type ProviderId,
  RECENT_MIN,
  type StationId,
  type WindReading,
  type WindStation,
} from "@packages/domain/wind/station";
import { and, desc, eq, exists, gt, gte, lt, sql } from "drizzle-orm";
import { alias, type PgColumn } from "drizzle-orm/pg-core";

import type { Db } from "../../infra/database";
import type { Observation } from "./observation";

const ROWS_PER_INSERT = 500;

const incoming = (column: PgColumn) => sql`excluded.${sql.identifier(column.name)}`;
const incomingOrStored = (column: PgColumn) => sql`coalesce(${incoming(column)}, ${column})`;

/** The last row of each key, in key order so that two writers take their locks in turn. */
function* uniqueBatches<Row>(rows: Row[], keyOf: (row: Row) => string): Generator<Row[]> {
  const unique = [...new Map(rows.map((row) => [keyOf(row), row]))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => row);
  for (let start = 0; start < unique.length; start += ROWS_PER_INSERT) {
    yield unique.slice(start, start + ROWS_PER_INSERT);
  }
}

export function wireTime(time: Date): string {
  return time.toISOString().replace(".000Z", "Z");
}

export type StationRepository = ReturnType<typeof createStationRepository>;

export function createStationRepository(db: Db) {
  /** Only ever adds or corrects, so a station that a reply leaves out keeps its last reading. */
  async function save(observations: Observation[]): Promise<void> {
    const stations = observations.map(({ station }) => station);
    for (const batch of uniqueBatches(stations, ({ id }) => id)) {
      await db
        .insert(windStations)
        .values(batch)
        .onConflictDoUpdate({
          target: windStations.id,
          set: {
            name: incoming(windStations.name),
            lat: incoming(windStations.lat),
            lon: incoming(windStations.lon),
            heightM: incomingOrStored(windStations.heightM),
            tower: incoming(windStations.tower),
          },
        });
    }
    const readings = observations.map(({ reading }) => reading);
    for (const batch of uniqueBatches(readings, (row) => `${row.stationId} ${+row.observedAt}`)) {
      await db
        .insert(windReadings)
        .values(batch)
        .onConflictDoUpdate({
          target: [windReadings.stationId, windReadings.observedAt],
          set: {
            speedKmh: incoming(windReadings.speedKmh),
            gustKmh: incomingOrStored(windReadings.gustKmh),
            dirDeg: incomingOrStored(windReadings.dirDeg),
            intervalMin: incoming(windReadings.intervalMin),
            gustWindowMin: incoming(windReadings.gustWindowMin),
          },
          // AEMET's hourly row must not replace its 10-minute row of the same instant.
          setWhere: gte(windReadings.intervalMin, incoming(windReadings.intervalMin)),
        });
    }
  }

  /** Spares each station's newest reading, whatever its age. */
  async function forgetBefore(time: Date): Promise<void> {
    const later = alias(windReadings, "later");
    const laterReadings = db
      .select({ stationId: later.stationId })
      .from(later)
      .where(
        and(
          eq(later.stationId, windReadings.stationId),
          gt(later.observedAt, windReadings.observedAt),
        ),
      );
    await db
      .delete(windReadings)
      .where(and(lt(windReadings.observedAt, time), exists(laterReadings)));
  }

  async function newestOf(provider: ProviderId): Promise<WindStation[]> {
    const newest = db
      .select()
      .from(windReadings)
      .where(eq(windReadings.stationId, windStations.id))
      .orderBy(desc(windReadings.observedAt))
      .limit(1)
      .as("newest");
    const recent = sql<[epochSec: number, speed: number, gust: number | null][]>`(
      select json_agg(
        json_build_array(extract(epoch from observed_at), speed_kmh, gust_kmh) order by observed_at
      )
      from ${windReadings}
      where station_id = ${windStations.id}
        and observed_at >= ${newest.observedAt} - make_interval(mins => ${RECENT_MIN})
    )`;
    const rows = await db
      .select({
        station: windStations,
        speed: newest.speedKmh,
        gust: newest.gustKmh,
        dirDeg: newest.dirDeg,
        observedAt: newest.observedAt,
        intervalMin: newest.intervalMin,
        gustWindowMin: newest.gustWindowMin,
        recent,
      })
      .from(windStations)
      .innerJoinLateral(newest, sql`true`)
      .where(eq(windStations.provider, provider))
      .orderBy(windStations.id);

    return rows.map(({ station: { heightM, ...station }, ...reading }) => ({
      ...station,
      country: PROVIDERS[provider].country,
      height: heightM,
      ...reading,
      observedAt: wireTime(reading.observedAt),
      recent: reading.recent.map(([epochSec, speed, gust]) => [
        Math.round((reading.observedAt.getTime() - epochSec * 1000) / MINUTE_MS),
        speed,
        gust,
      ]),
    }));
  }

  async function history(id: StationId, since: Date): Promise<WindReading[]> {
    const rows = await db
      .select({
        speed: windReadings.speedKmh,
        gust: windReadings.gustKmh,
        dirDeg: windReadings.dirDeg,
        observedAt: windReadings.observedAt,
      })
      .from(windReadings)
      .where(and(eq(windReadings.stationId, id), gte(windReadings.observedAt, since)))
      .orderBy(windReadings.observedAt);
    return rows.map((row) => ({ ...row, observedAt: wireTime(row.observedAt) }));
  }

  return { save, forgetBefore, newestOf, history };
}
