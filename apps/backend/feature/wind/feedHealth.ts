import { MINUTE_MS } from "@packages/domain/time/durations";
import type { FeedHealth } from "@packages/types/wind";

import type { FeedRow } from "./feedRepository";
import type { Feed } from "./feeds/feed";
import { wireTime } from "./stationRepository";

/** A feed can answer 200 with the same old data, so the newest observation decides. */
function stateOf(feed: Feed, row: FeedRow, now: number): FeedHealth["state"] {
  if (!row.leaseUntil || row.leaseUntil.getTime() < now) return "off";
  if (row.fault) return row.fault;
  if (!row.newestObservedAt) return "starting";
  return now - row.newestObservedAt.getTime() > feed.frozenAfterMin * MINUTE_MS ? "frozen" : "ok";
}

export function feedHealth(feed: Feed, row: FeedRow, now: number): FeedHealth {
  const { lastSuccessAt, newestObservedAt, lastErrorAt, lastError } = row;
  return {
    feed: feed.id,
    provider: feed.provider,
    state: stateOf(feed, row, now),
    lastSuccessAt: lastSuccessAt && wireTime(lastSuccessAt),
    newestObservedAt: newestObservedAt && wireTime(newestObservedAt),
    lastError: lastErrorAt && lastError ? { at: wireTime(lastErrorAt), message: lastError } : null,
  };
}
