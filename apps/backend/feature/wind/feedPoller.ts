import { HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";
import { HISTORY_HOURS } from "@packages/domain/wind/station";

import type { Services } from "../../services";
import type { FeedClient } from "./feedClient";
import { FeedError } from "./feedError";
import type { FeedRepository } from "./feedRepository";
import type { Feed } from "./feeds/feed";
import { toObservation } from "./observation";
import type { StationRepository } from "./stationRepository";

const DEFAULT_MAX_BACKOFF_MIN = 60;

export type PollerParts = Pick<Services, "config" | "logger" | "now"> & {
  client: FeedClient;
  stations: StationRepository;
  feeds: FeedRepository;
  stopped: AbortSignal;
};

/** Polls one feed at its own pace, and waits twice as long after each further failure. */
export function createFeedPoller(feed: Feed, parts: PollerParts) {
  const { logger, now, stations, feeds, stopped } = parts;
  const readReports = feed.connect(parts);
  // Some replies repeat a whole day; only what the previous one lacked is written.
  let stored = new Set<string>();
  let failures = 0;
  let dueAt = 0;

  async function collect(): Promise<void> {
    const reports = await readReports();
    const observations = reports.flatMap(
      (report) => toObservation(feed.provider, report, now()) ?? [],
    );
    if (observations.length === 0) throw new FeedError("The reply holds no usable wind reading.");

    const byContent = new Map(observations.map((each) => [JSON.stringify(each), each]));
    const changed = [...byContent].flatMap(([content, each]) => (stored.has(content) ? [] : each));
    await stations.save(changed);
    await stations.forgetBefore(new Date(now() - HISTORY_HOURS * HOUR_MS));
    const newest = observations.reduce((max, { reading }) => Math.max(max, +reading.observedAt), 0);
    await feeds.recordSuccess(feed.id, new Date(now()), new Date(newest), changed.length > 0);
    stored = new Set(byContent.keys());
  }

  /** Whether it polled. */
  async function pollIfDue(): Promise<boolean> {
    const startedAt = now();
    if (startedAt < dueAt) return false;
    dueAt = Infinity;
    try {
      await collect();
      failures = 0;
    } catch (error) {
      if (stopped.aborted) return false;
      failures += 1;
      const known = error instanceof FeedError;
      const failure = known ? error : new FeedError("The readings could not be stored.");
      logger.warn(`Wind feed ${feed.id}: ${failure.message}`);
      await feeds.recordFailure(feed.id, new Date(now()), failure);
      if (!known) throw error;
    } finally {
      const waitMin = feed.pollEveryMin * 2 ** Math.max(0, failures - 1);
      dueAt =
        startedAt + Math.min(waitMin, feed.maxBackoffMin ?? DEFAULT_MAX_BACKOFF_MIN) * MINUTE_MS;
    }
    return true;
  }

  return { pollIfDue };
}
