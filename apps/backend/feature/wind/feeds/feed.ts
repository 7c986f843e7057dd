import type { ProviderId } from "@packages/domain/wind/station";

import type { Config } from "../../../config";
import type { FeedClient } from "../feedClient";

export type Site = { code: string; name: string; lat: number; lon: number; heightM: number | null };

/** One reading as a provider reports it, not yet checked. */
export type Report = Site & {
  /** Epoch milliseconds; NaN when unreadable. */
  observedAt: number;
  speedKmh: number | null;
  gustKmh: number | null;
  dirDeg: number | null;
  intervalMin: number;
  gustWindowMin: number;
  tower?: boolean;
};

export const TEN_MINUTES = { intervalMin: 10, gustWindowMin: 10 };

export type FeedContext = { client: FeedClient; config: Config; now: () => number };

export type Feed = {
  id: string;
  provider: ProviderId;
  pollEveryMin: number;
  /** The longest wait between failing polls; an hour unless given. */
  maxBackoffMin?: number;
  /** A newest observation older than this means that the feed stands still. */
  frozenAfterMin: number;
  /** Gives the function that makes one poll. */
  connect: (context: FeedContext) => () => Promise<Report[]>;
};
