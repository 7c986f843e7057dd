import { MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";

import type { Services } from "../../services";
import type { LiveTrack24 } from "./liveTrack24";
import type { MirrorRepository, MirrorTrack } from "./mirrorRepository";

export const LEASE_MS = MINUTE_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
/** One account has only 128 session ids, and two flights with one id would be drawn as one. */
const SID_DRAWS = 5;

export type MirrorParts = Pick<Services, "config" | "logger" | "now"> & {
  service: LiveTrack24;
  tracks: MirrorRepository;
  stopped: AbortSignal;
};

/** One turn for a leased track. Progress is stored after each packet, and a retry reuses its pid. */
export async function forwardTrack(parts: MirrorParts, leased: MirrorTrack): Promise<void> {
  const { config, logger, now, service, tracks, stopped } = parts;
  let track = leased;

  function save(change: Partial<MirrorTrack>) {
    track = { ...track, ...change };
    return tracks.save(track.flightId, { busyUntil: new Date(now() + LEASE_MS), ...change });
  }

  async function newSid(): Promise<number | null> {
    for (let draw = 0; draw < SID_DRAWS; draw++) {
      const sid = await service.login();
      if (sid === null || !(await tracks.isSidInUse(sid))) return sid;
    }
    throw new Error("The mirror account has no free session id.");
  }

  async function refuse(): Promise<void> {
    logger.warn("The mirror refused a flight. Check MIRROR_USER and MIRROR_PASSWORD.");
    await save({ state: "refused" });
  }

  async function takeTurn(): Promise<void> {
    const sid = track.sid ?? (await newSid());
    if (sid === null) return refuse();
    const packet = () => ({ sid, pid: track.nextPid });
    let flight = await save({ sid });

    if (track.state === "new") {
      if (flight?.visibility !== "public") return;
      if (!(await service.start(packet(), flight.pilot))) return refuse();
      flight = await save({ state: "open", nextPid: track.nextPid + 1 });
    }

    const points = await tracks.pointsFrom(track);
    for (const [index, point] of points.entries()) {
      if (point.seq <= track.sentSeq) continue;
      if (stopped.aborted || flight?.visibility !== "public") break;
      if (point.seq > track.sentSeq + 1 && !flight.ended) break;
      const isPin = point.mediaUrl !== null;
      const skipped = isPin || (point.alt === null && config.MIRROR_NULL_ALTITUDE === "skip");
      const previous = points[index - 1];
      // A refused point is dropped: sending it again would get the same answer.
      if (!skipped) await service.point(packet(), point, previous?.mediaUrl ? undefined : previous);
      flight = await save({ sentSeq: point.seq, nextPid: track.nextPid + (skipped ? 0 : 1) });
    }

    if (flight?.visibility !== "public" || (flight.ended && (await tracks.isDrained(track)))) {
      await service.end(packet());
      await save({ state: "ended" });
    }
  }

  try {
    await takeTurn();
    await save({ failures: 0, busyUntil: new Date(now()) });
  } catch {
    if (track.failures === 0) logger.warn("The mirror does not answer. Its queue is kept.");
    const waitMs = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** track.failures);
    await save({ failures: track.failures + 1, busyUntil: new Date(now() + waitMs) });
  }
}
