import { randomInt } from "node:crypto";

import { users } from "@infra/drizzle/schema/account";
import { competitions, competitionTasks, members } from "@infra/drizzle/schema/competition";
import { liveSessions } from "@infra/drizzle/schema/live";
import type { CompetitionId } from "@packages/domain/competition/ids";
import { JOIN_CODE_LENGTH, JOIN_CODE_LETTERS } from "@packages/domain/competition/joinCode";
import type { UserId } from "@packages/domain/live/ids";
import { DAY_MS } from "@packages/domain/time/durations";
import type { Competition, Member, NewCompetition } from "@packages/types/competition";
import { and, desc, eq, gt, inArray } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";

import type { Db } from "../../infra/database";
import { announce, announceAccount } from "./changes";
import { isMember, type Membership, notFound, requireMembership, revise } from "./membership";

export const MAX_MEMBERS = 1000;
/** The hello of a member of this many still fits in one socket frame. */
export const MAX_MEMBERSHIPS = 100;

export type CompetitionRepository = ReturnType<typeof createCompetitionRepository>;
type Standing = { membership: Membership; revision: number; lastMessageId: number };

const conflict = (message: string) => new HTTPException(409, { message });
const membersOf = (id: CompetitionId) => eq(members.competitionId, id);

function randomCode(): string {
  const letter = () => JOIN_CODE_LETTERS[randomInt(JOIN_CODE_LETTERS.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, letter).join("");
}

async function enrol(tx: Db, membership: Membership): Promise<void> {
  const added = await tx.insert(members).values(membership).onConflictDoNothing().returning();
  if (added.length === 0) return;
  if ((await tx.$count(members, membersOf(membership.competitionId))) > MAX_MEMBERS) {
    throw conflict(`A competition has at most ${MAX_MEMBERS} members.`);
  }
  if ((await tx.$count(members, eq(members.userId, membership.userId))) > MAX_MEMBERSHIPS) {
    throw conflict(`You can be in at most ${MAX_MEMBERSHIPS} competitions. Leave one first.`);
  }
  await announce(tx, membership.userId);
  await announceAccount(tx, membership.userId);
}

export function createCompetitionRepository(db: Db, now: () => number) {
  return {
    membership: (id: CompetitionId, userId: UserId) => requireMembership(db, id, userId),

    create: (userId: UserId, details: NewCompetition) =>
      db.transaction(async (tx): Promise<CompetitionId> => {
        const [created] = await tx
          .insert(competitions)
          .values({ ...details, code: randomCode() })
          .onConflictDoNothing({ target: competitions.id })
          .returning();
        if (created) {
          await enrol(tx, { competitionId: created.id, userId, organiser: true });
          return created.id;
        }
        if (details.id && (await tx.$count(members, isMember(details.id, userId))) > 0) {
          return details.id;
        }
        throw conflict("This id is taken.");
      }),

    join: (userId: UserId, code: string) =>
      db.transaction(async (tx) => {
        const [found] = await tx.select().from(competitions).where(eq(competitions.code, code));
        if (!found) throw notFound("competition");
        await enrol(tx, { competitionId: found.id, userId, organiser: false });
        return found.id;
      }),

    async find(id: CompetitionId): Promise<Competition | undefined> {
      // The revision is read first, so a change meanwhile is sent again and never missed.
      const [row] = await db.select().from(competitions).where(eq(competitions.id, id));
      const organisers = await db
        .select()
        .from(members)
        .where(and(membersOf(id), eq(members.organiser, true)));
      const published = await db
        .select()
        .from(competitionTasks)
        .where(eq(competitionTasks.competitionId, id))
        .orderBy(desc(competitionTasks.publishedAt));
      const organiserIds = organisers.map(({ userId }) => userId);
      return row && { ...row, organiserIds, tasks: published.map(({ task }) => task) };
    },

    idsOf: async (userId: UserId) =>
      (await db.select().from(members).where(eq(members.userId, userId))).map(
        ({ competitionId }) => competitionId,
      ),

    /** For each user, their memberships with how far each has got. Undefined for a deleted account. */
    async standingsOfAll(userIds: readonly UserId[]) {
      const rows = await db
        .select({
          user: { id: users.id, tokenVersion: users.tokenVersion },
          membership: members,
          reached: { revision: competitions.revision, lastMessageId: competitions.lastMessageId },
        })
        .from(users)
        .leftJoin(members, eq(members.userId, users.id))
        .leftJoin(competitions, eq(competitions.id, members.competitionId))
        .where(inArray(users.id, [...userIds]));
      const byUser = new Map<UserId, { tokenVersion: number; standings: Standing[] }>();
      for (const { user, membership, reached } of rows) {
        const own = byUser.get(user.id) ?? { tokenVersion: user.tokenVersion, standings: [] };
        if (membership && reached) own.standings.push({ membership, ...reached });
        byUser.set(user.id, own);
      }
      return userIds.map((id) => byUser.get(id));
    },

    members: (id: CompetitionId): Promise<Member[]> =>
      db
        .select({ id: users.id, name: users.displayName, organiser: members.organiser })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(membersOf(id))
        .orderBy(desc(members.organiser), users.displayName, users.id),

    addOrganiser: (id: CompetitionId, userId: UserId) =>
      db.transaction(async (tx) => {
        await revise(tx, id);
        const changed = await tx
          .update(members)
          .set({ organiser: true })
          .where(isMember(id, userId))
          .returning();
        if (changed.length === 0) throw notFound("member");
      }),

    leave: ({ competitionId: id, userId, organiser }: Membership) =>
      db.transaction(async (tx) => {
        if (organiser) await revise(tx, id);
        await tx.delete(members).where(isMember(id, userId));
        await announce(tx, userId);
        if (!organiser) return;
        const others = await tx.select().from(members).where(membersOf(id));
        if (others.length > 0 && !others.some((other) => other.organiser)) {
          throw conflict("Add another organiser before you leave.");
        }
      }),

    /** The code changes too, since it would let them back in. */
    removePilot: (id: CompetitionId, userId: UserId) =>
      db.transaction(async (tx) => {
        await revise(tx, id);
        const [removed] = await tx.delete(members).where(isMember(id, userId)).returning();
        if (!removed) throw notFound("member");
        if (removed.organiser) throw conflict("An organiser cannot be removed.");
        await tx.update(competitions).set({ code: randomCode() }).where(eq(competitions.id, id));
      }),

    /** The link of a member's public live flight of the last day. A private one stays private. */
    async liveTokenOf(id: CompetitionId, userId: UserId): Promise<string | null> {
      const [flight] = await db
        .select({ token: liveSessions.publicToken })
        .from(liveSessions)
        .innerJoin(members, isMember(id, userId))
        .where(
          and(
            eq(liveSessions.userId, userId),
            eq(liveSessions.visibility, "public"),
            gt(liveSessions.startedAt, new Date(now() - DAY_MS)),
          ),
        )
        .orderBy(desc(liveSessions.startedAt))
        .limit(1);
      return flight?.token ?? null;
    },
  };
}
