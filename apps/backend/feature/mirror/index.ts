import { InputError } from "@packages/domain/errors/inputError";
import { SECOND_MS } from "@packages/domain/time/durations";
import { Hono } from "hono";

import { repeat } from "../../infra/repeat";
import type { Services } from "../../services";
import { forwardTrack, LEASE_MS } from "./forwardTrack";
import { createLiveTrack24 } from "./liveTrack24";
import { createMirrorRepository } from "./mirrorRepository";

const FLIGHTS_AT_ONCE = 64;

/** Null unless the operator has configured a mirror. */
export function createMirror(services: Services) {
  const { config, database, logger, now } = services;
  const { MIRROR_URL: url, MIRROR_USER: user, MIRROR_PASSWORD: password = "" } = config;
  if (!url) return null;
  if (!user) throw new InputError("badConfig", "MIRROR_URL needs MIRROR_USER.");

  const stopping = new AbortController();
  const tracks = createMirrorRepository(database.db);
  const service = createLiveTrack24({ url, user, password }, stopping.signal);
  const parts = { ...services, service, tracks, stopped: stopping.signal };
  const turns = new Set<Promise<unknown>>();

  /** A slow flight keeps only its own place. */
  async function startTurns(): Promise<void> {
    const places = FLIGHTS_AT_ONCE - turns.size;
    if (places === 0) return;
    for (const track of await tracks.claim(places, new Date(now()), new Date(now() + LEASE_MS))) {
      const turn = forwardTrack(parts, track)
        .catch(() => logger.error("Storing the mirror's progress failed."))
        .finally(() => turns.delete(turn));
      turns.add(turn);
    }
  }

  const polling = repeat("Mirroring", SECOND_MS, logger, startTurns);
  return {
    routes: new Hono(),
    enlist: tracks.enlist,
    forwardDue: () => startTurns().then(() => Promise.all(turns)),
    start: polling.start,
    async stop() {
      stopping.abort();
      await polling.stop();
      await Promise.all(turns);
    },
  };
}
