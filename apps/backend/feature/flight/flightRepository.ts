import { users } from "@infra/drizzle/schema/account";
import { flightFiles, flights } from "@infra/drizzle/schema/flight";
import { liveSessions } from "@infra/drizzle/schema/live";
import type { UserId } from "@packages/domain/live/ids";
import type { TaskId } from "@packages/domain/task/task";
import type { FlightId } from "@packages/domain/track/ids";
import type { FlightListQuery, ServerFlight, Sharing } from "@packages/types/flight";
import { and, desc, eq, ne, or } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { announceAccount } from "../competition/changes";
import { enterTrackless } from "../competition/taskRepository";
import { lockFlight } from "./lockFlight";
import type { ReadUpload } from "./readUpload";

export type FlightRepository = ReturnType<typeof createFlightRepository>;
export type FlightRow = typeof flights.$inferSelect;

export function serverFlightOf(row: FlightRow, pilot: string): ServerFlight {
  const { id, title, privacy, guide, origin, kind, taskId, stats } = row;
  const { xcKind, xcDistanceKm: distanceKm, xcPoints: points } = row;
  return {
    ...{ id, title, privacy, guide, origin, kind, taskId, stats, pilot },
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    xc:
      xcKind && distanceKm !== null && points !== null
        ? { kind: xcKind, distanceKm, points }
        : null,
  };
}

const own = (userId: UserId, id: FlightId) => and(eq(flights.id, id), eq(flights.userId, userId));

/** The one place where privacy is set, so that its consequences always follow. */
async function share(tx: Db, flight: FlightRow, change: Partial<Sharing>): Promise<FlightRow> {
  const { title = flight.title, privacy = flight.privacy, guide: wanted = flight.guide } = change;
  const guide = wanted && privacy === "public" && flight.origin === "recorded";
  await tx.update(flights).set({ title, privacy, guide }).where(eq(flights.id, flight.id));
  if (privacy === "private") {
    await tx
      .update(liveSessions)
      .set({ visibility: "private" })
      .where(eq(liveSessions.flightId, flight.id));
  }
  return { ...flight, title, privacy, guide };
}

export function createFlightRepository(db: Db) {
  return {
    /**
     * A repeat, by id or by file, keeps the first track and takes the newer title and privacy.
     * Undefined when the id is another pilot's.
     */
    add: (userId: UserId, { flight, file }: ReadUpload) =>
      db.transaction(async (tx) => {
        await lockFlight(tx, flight.id);
        const ofOthers =
          (await tx.$count(flights, and(eq(flights.id, flight.id), ne(flights.userId, userId)))) +
          (await tx.$count(
            liveSessions,
            and(eq(liveSessions.flightId, flight.id), ne(liveSessions.userId, userId)),
          ));
        if (ofOthers > 0) return undefined;

        const [added] = await tx
          .insert(flights)
          .values({ ...flight, userId })
          .onConflictDoNothing()
          .returning();
        if (added) {
          const igcGzip = Buffer.from(file.igcGzip);
          await tx.insert(flightFiles).values({ ...file, igcGzip, flightId: added.id });
          await announceAccount(tx, userId);
          return { isNew: true, row: await share(tx, added, flight) };
        }
        const same = or(eq(flights.id, flight.id), eq(flights.igcSha256, flight.igcSha256));
        const [earlier] = await tx
          .select()
          .from(flights)
          .where(and(eq(flights.userId, userId), same))
          .orderBy(desc(eq(flights.id, flight.id)));
        return earlier && { isNew: false, row: await share(tx, earlier, flight) };
      }),

    /** A track without fixes is not stored, but earns the minimum distance in a competition. */
    enterTrackless: (taskId: TaskId, userId: UserId) => enterTrackless(db, taskId, userId),

    change: (userId: UserId, id: FlightId, change: Partial<Sharing>) =>
      db.transaction(async (tx) => {
        await lockFlight(tx, id);
        const [flight] = await tx.select().from(flights).where(own(userId, id));
        return flight && share(tx, flight, change);
      }),

    /** Its live track and media go too. False when the caller has no such flight. */
    remove: (userId: UserId, id: FlightId) =>
      db.transaction(async (tx) => {
        const removed = await tx.delete(flights).where(own(userId, id)).returning();
        if (removed.length > 0) await tx.delete(liveSessions).where(eq(liveSessions.flightId, id));
        return removed.length > 0;
      }),

    listOwn: (userId: UserId, { offset, limit }: FlightListQuery) =>
      db
        .select()
        .from(flights)
        .where(eq(flights.userId, userId))
        .orderBy(desc(flights.startedAt), flights.id)
        .offset(offset)
        .limit(limit),

    /** A flight that is public or the viewer's own. */
    async findVisible(viewerId: UserId | undefined, id: FlightId) {
      const visible = or(eq(flights.privacy, "public"), viewerId && eq(flights.userId, viewerId));
      const [found] = await db
        .select({ row: flights, pilot: users.displayName })
        .from(flights)
        .innerJoin(users, eq(users.id, flights.userId))
        .where(and(eq(flights.id, id), visible));
      return found;
    },

    async fileOf(id: FlightId) {
      const [file] = await db.select().from(flightFiles).where(eq(flightFiles.flightId, id));
      return file;
    },
  };
}
