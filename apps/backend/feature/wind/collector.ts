import { SECOND_MS } from "@packages/domain/time/durations";

import { createFeedClient } from "./feedClient";
import { createFeedPoller, type PollerParts } from "./feedPoller";
import { FEEDS } from "./feeds";

const TICK_MS = 5 * SECOND_MS;
/** How long a feed goes unpolled after its instance dies. */
const LEASE_MS = 30 * SECOND_MS;

type Parts = Omit<PollerParts, "client" | "stopped"> & {
  instanceId: string;
  /** Brings stored readings, whichever instance collected them, to the API. */
  publish: () => Promise<void>;
  timeoutMs?: number;
};

export function createCollector(parts: Parts) {
  const { config, logger, now, feeds, instanceId, publish, timeoutMs } = parts;
  const stopper = new AbortController();
  const stopped = stopper.signal;
  const client = createFeedClient({ origin: config.WIND_FEED_ORIGIN, stopped, now, timeoutMs });
  const pollers = new Map(
    FEEDS.filter(({ provider }) => config.WIND_FEEDS.includes(provider)).map((feed) => [
      feed.id,
      createFeedPoller(feed, { ...parts, client, stopped }),
    ]),
  );
  const running = new Set<Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  function report(error: Error): void {
    logger.error(`Wind collection failed: ${error.cause ?? error}`);
  }

  async function pollLeased(): Promise<void> {
    const ids = [...pollers.keys()];
    const leased = await feeds.lease(ids, instanceId, new Date(now()), new Date(now() + LEASE_MS));
    const polls = leased
      .filter(({ heldUntil }) => !heldUntil || heldUntil.getTime() <= now())
      .map(async ({ id }) => {
        if (await pollers.get(id)?.pollIfDue()) await publish();
      });
    await Promise.all([...polls, publish()].map((work) => work.catch(report)));
  }

  /** Starts whatever is due. Ticks overlap, so a slow feed delays no other. */
  function tick(): Promise<void> {
    const work = pollLeased()
      .catch(report)
      .finally(() => running.delete(work));
    running.add(work);
    return work;
  }

  return {
    tick,
    start: async () => {
      timer = setInterval(tick, TICK_MS);
      void tick();
    },
    stop: async () => {
      clearInterval(timer);
      stopper.abort();
      await Promise.all(running);
      await feeds.release(instanceId).catch(report);
    },
  };
}
