import { users } from "@infra/drizzle/schema/account";
import { flights } from "@infra/drizzle/schema/flight";
import {
  CHALLENGES,
  type FlightClass,
  LEAGUE_FLIGHTS,
  type LEAGUES,
  SHAPES_OF_CLASS,
} from "@packages/domain/guide/guide";
import type { UserId } from "@packages/domain/live/ids";
import type { PageQuery } from "@packages/types/guide";
import { and, count, desc, eq, gt, gte, inArray, lt, lte, type SQL, sql } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { serverFlightOf } from "../flight/flightRepository";
import { paged } from "./paging";

const inGuide = eq(flights.guide, true);

function inClass(flightClass: FlightClass | null): SQL | undefined {
  if (flightClass === "hikefly") return eq(flights.kind, "hikefly");
  return flightClass ? inArray(flights.xcKind, SHAPES_OF_CLASS[flightClass]) : undefined;
}

/** Everything in the guide that comes from uploaded flights. */
export function createRankingRepository(db: Db) {
  async function listFlights(filter: SQL | undefined, order: SQL, page: PageQuery) {
    const query = db
      .select({ row: flights, pilot: users.displayName })
      .from(flights)
      .innerJoin(users, eq(users.id, flights.userId))
      .where(and(inGuide, filter))
      .orderBy(order, flights.startedAt, flights.id);
    const { items, more } = await paged(query, page);
    return { items: items.map(({ row, pilot }) => serverFlightOf(row, pilot)), more };
  }

  return {
    feed: (page: PageQuery) => listFlights(undefined, desc(flights.uploadedAt), page),

    records: (flightClass: FlightClass, page: PageQuery) =>
      listFlights(
        and(inClass(flightClass), gt(flights.xcDistanceKm, 0)),
        desc(flights.xcDistanceKm),
        page,
      ),

    async challenges(viewerId: UserId | undefined, { offset, limit }: PageQuery) {
      const items = CHALLENGES.slice(offset, offset + limit).map(async (challenge) => {
        const farEnough = gte(flights.xcDistanceKm, challenge.distanceKm);
        const [found] = await db
          .select({
            pilots: sql`count(distinct ${flights.userId})`.mapWith(Number),
            completed: sql<boolean | null>`bool_or(${flights.userId} = ${viewerId ?? null})`,
          })
          .from(flights)
          .where(and(inGuide, inClass(challenge.flightClass), farEnough));
        return { ...challenge, pilots: found?.pilots ?? 0, completed: found?.completed === true };
      });
      return { items: await Promise.all(items), more: offset + limit < CHALLENGES.length };
    },

    league(league: (typeof LEAGUES)[number], season: number, page: PageQuery) {
      const scored = db
        .select({
          userId: flights.userId,
          points: flights.xcPoints,
          place: sql`row_number() over (
            partition by ${flights.userId} order by ${flights.xcPoints} desc)`.as("place"),
        })
        .from(flights)
        .where(
          and(
            inGuide,
            inClass(league === "hikefly" ? league : null),
            gt(flights.xcPoints, 0),
            gte(flights.startedAt, new Date(Date.UTC(season, 0))),
            lt(flights.startedAt, new Date(Date.UTC(season + 1, 0))),
          ),
        )
        .as("scored");
      const points = sql`round(sum(${scored.points})::numeric, 2)`.mapWith(Number);
      const query = db
        .select({
          rank: sql`rank() over (order by ${points} desc)`.mapWith(Number),
          pilot: users.displayName,
          points,
          flights: count(),
        })
        .from(scored)
        .innerJoin(users, eq(users.id, scored.userId))
        .where(lte(scored.place, LEAGUE_FLIGHTS))
        .groupBy(users.id)
        .orderBy(desc(points), users.id);
      return paged(query, page);
    },
  };
}
