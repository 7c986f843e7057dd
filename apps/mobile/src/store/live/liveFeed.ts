import { confirmedFixes, holdName, releaseFromT } from "@packages/domain/live/liveHold";
import type { Fix } from "@packages/domain/track/fix";
import type { Flight } from "@packages/domain/track/flight";
import type { TrackerState } from "@packages/domain/tracker/tracker";
import type { User } from "@packages/types/account";

import { watchChanges } from "@/db/changes";
import { createTurns } from "@/db/turns";
import {
  LIVE_SESSIONS,
  type LiveSession,
  liveQueueRepository as queue,
} from "@/repositories/liveQueueRepository";
import type { FeedStatus } from "./liveSlice";

export type Moment = { flight: Flight; tracker: TrackerState; user: User | null };

const MOST_DOUBTED_FIXES = 10;

/** Turns the fixes of the open recording into the stored queue. It can be rebuilt at any time. */
export function createLiveFeed() {
  const inTurn = createTurns();
  let cached: { flightId: string; session: LiveSession | null } | null = null;
  // Held points may be left from before a restart.
  let mayHoldPoints = true;
  let lastTaken: Fix | null = null;
  let doubted: Fix[] = [];

  watchChanges(LIVE_SESSIONS, () => {
    cached = null;
  });

  /** The write is awaited outside the turn, so that fixes which come together share it. */
  async function stored(job: () => Promise<FeedStatus>): Promise<FeedStatus> {
    const status = await inTurn(job);
    await queue.flush();
    return status;
  }

  async function sessionOf({ id }: Flight): Promise<LiveSession | null> {
    if (cached?.flightId !== id) cached = { flightId: id, session: await queue.session(id) };
    return cached.session;
  }

  /** With nobody signed in, as after a 401, the session stays as it is and its points wait. */
  async function followSetting({ flight, user }: Moment): Promise<LiveSession | null> {
    if (flight.origin !== "recorded" || flight.state !== "recording") return null;
    const session = await sessionOf(flight);
    if (!user || session?.state === "refused") return session;
    // A flight stays with the account that it went live under.
    const wanted = (session?.userId ?? user.id) === user.id ? user.liveDefault : "off";
    if (wanted === (session?.state === "open" ? session.visibility : "off")) return session;
    if (wanted === "off") await queue.closeAllBut(null);
    else await queue.open(flight.id, user.id, flight.startedAt, wanted);
    return sessionOf(flight);
  }

  async function step(moment: Moment, fixes: Fix[]): Promise<FeedStatus> {
    const session = await followSetting(moment);
    if (session?.state !== "open") return "off";
    const hold = holdName(moment.tracker);
    const held = hold !== null && hold !== session.liftedHold;
    if (mayHoldPoints && !held) {
      queue.release(session.flightId, hold === null ? releaseFromT(moment.tracker) : 0);
    }
    mayHoldPoints = held;
    for (const { t, lat, lon, gnssAlt } of fixes) {
      queue.add(session.flightId, { t, lat, lon, alt: gnssAlt }, held);
    }
    return held ? "held" : "on";
  }

  /** A fix that jumps waits here, as it does in the tracker, for the next ones to confirm it. */
  function believed(fix: Fix, { fix: taken }: TrackerState): Fix[] {
    if (taken?.t !== fix.t || lastTaken?.t === fix.t) {
      doubted = [...doubted, fix].slice(-MOST_DOUBTED_FIXES);
      return [];
    }
    const confirmed = lastTaken ? confirmedFixes(doubted, lastTaken, fix) : [];
    lastTaken = fix;
    doubted = [];
    return [...confirmed, fix];
  }

  return {
    /** With no fix, only a changed setting takes effect. */
    advance(moment: Moment, fix?: Fix) {
      const fixes = fix ? believed(fix, moment.tracker) : [];
      return stored(() => step(moment, fixes));
    },

    liftHold: (moment: Moment) =>
      stored(async () => {
        const hold = holdName(moment.tracker);
        if (hold) await queue.liftHold(moment.flight.id, hold);
        return step(moment, []);
      }),

    closeAllBut: (flight: Flight | null) =>
      stored(() => queue.closeAllBut(flight?.id ?? null).then(() => "off")),

    /** Resolves when everything given so far is in the queue. */
    settled: () => inTurn(() => {}).then(queue.flush),
  };
}
