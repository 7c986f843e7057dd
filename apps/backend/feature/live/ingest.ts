import type { FlightId } from "@packages/domain/track/ids";
import type { LivePoint, Receipt } from "@packages/types/live";
import { sql } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";

import type { Db } from "../../infra/database";
import { type Claims, notSignedIn } from "../../middleware/auth";
import { groupCommit } from "./groupCommit";

type Delivery = { claims: Claims; flightId: FlightId; points: LivePoint[] };
type Outcome = Receipt | "signedOut" | "refused";

export type Ingest = (delivery: Delivery) => Promise<Receipt>;

export function sessionRefused(): HTTPException {
  return new HTTPException(403, { message: "You have no live session for this flight." });
}

/** One parameter for a whole column. Its values are numbers, ids and checked paths: none needs quotes. */
function column<Row>(rows: Row[], type: string, read: (row: Row) => string | number | null) {
  return sql`${`{${rows.map((row) => read(row) ?? "null").join()}}`}::text::${sql.raw(type)}[]`;
}

/** One statement checks every caller's token and session and stores all their points. */
function store(db: Db, deliveries: Delivery[]) {
  const points = deliveries.flatMap(({ points }) => points);
  const callOfPoint = deliveries.flatMap(({ points }, index) => points.map(() => index + 1));

  // The lock keeps a session that is being deleted from failing everyone's insert.
  const calls = db.$with("calls", {}).as(sql`
    select call.n, call.flight_id,
      coalesce((select token_version = call.version from users where id = call.user_id), false)
        as signed_in,
      coalesce((select user_id = call.user_id from live_sessions
        where flight_id = call.flight_id for key share), false) as own
    from unnest(
      ${column(deliveries, "uuid", ({ flightId }) => flightId)},
      ${column(deliveries, "uuid", ({ claims }) => claims.sub)},
      ${column(deliveries, "int", ({ claims }) => claims.version)}
    ) with ordinality as call(flight_id, user_id, version, n)`);

  // In key order, so that two instances given the same points cannot deadlock.
  const stored = db.$with("stored", {}).as(sql`
    insert into live_points (flight_id, seq, t_ms, lat, lon, alt, media_url)
    select flight_id, seq, t_ms, lat, lon, alt, media_url
    from unnest(
      ${column(callOfPoint, "int", (n) => n)},
      ${column(points, "int", ({ seq }) => seq)},
      ${column(points, "bigint", ({ t }) => Date.parse(t))},
      ${column(points, "float8", ({ lat }) => lat)},
      ${column(points, "float8", ({ lon }) => lon)},
      ${column(points, "float8", ({ alt }) => alt)},
      ${column(points, "text", ({ mediaUrl }) => mediaUrl)}
    ) with ordinality as point(n, seq, t_ms, lat, lon, alt, media_url, place)
    join calls using (n)
    where signed_in and own
    order by flight_id, seq, place
    on conflict do nothing
    returning flight_id, seq`);

  return db
    .with(calls, stored)
    .select({
      signedIn: sql<boolean[]>`json_agg(signed_in order by n)`,
      own: sql<boolean[]>`json_agg(own order by n)`,
      storedSeqs: sql<Record<string, number[]> | null>`(
        select json_object_agg(flight_id, seqs)
        from (select flight_id, json_agg(seq) as seqs from stored group by flight_id) flights)`,
    })
    .from(sql`calls`);
}

async function commit(db: Db, deliveries: Delivery[]): Promise<Outcome[]> {
  const [result] = await store(db, deliveries);
  if (!result) throw new Error("Storing points gave no result.");
  const unclaimed = new Map(
    Object.entries(result.storedSeqs ?? {}).map(([flightId, seqs]) => [flightId, new Set(seqs)]),
  );

  return deliveries.map(({ flightId, points }, index) => {
    if (!result.signedIn[index]) return "signedOut";
    if (!result.own[index]) return "refused";
    const receipt: Receipt = { accepted: [], duplicates: [] };
    const seqs = unclaimed.get(flightId);
    for (const { seq } of points) receipt[seqs?.delete(seq) ? "accepted" : "duplicates"].push(seq);
    return receipt;
  });
}

export function createIngest(db: Db): Ingest {
  const submit = groupCommit((deliveries: Delivery[]) => commit(db, deliveries), {
    lanes: 2,
    maxWeight: 5000,
    weightOf: ({ points }) => points.length + 1,
  });

  return async (delivery) => {
    const outcome = await submit(delivery);
    if (outcome === "signedOut") throw notSignedIn();
    if (outcome === "refused") throw sessionRefused();
    return outcome;
  };
}
