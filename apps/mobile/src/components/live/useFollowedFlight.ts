import { extendTrack, type FollowedTrack, NO_TRACK } from "@packages/domain/live/followedTrack";
import type { FollowLink } from "@packages/domain/live/followLink";
import { SECOND_MS } from "@packages/domain/time/durations";
import { type LiveView, liveViewSchema } from "@packages/types/live";
import { useCallback, useRef, useState } from "react";

import { api, ONE_TRY } from "@/api/client";
import { ANONYMOUS } from "@/api/credentials";
import { statusOf } from "@/api/refusal";
import { usePolling } from "./usePolling";

const POINTS_IN_PAGE = 5000;

type Followed = Omit<LiveView, "points"> & { track: FollowedTrack; lastSeq: number };

function withPage(known: Followed | undefined, { points, ...view }: LiveView): Followed {
  const same = known?.flightId === view.flightId ? known : undefined;
  const timed = points.map((point) => ({ ...point, t: Date.parse(point.t) }));
  return {
    ...view,
    track: extendTrack(same?.track ?? NO_TRACK, timed),
    lastSeq: points.at(-1)?.seq ?? same?.lastSeq ?? 0,
  };
}

/** For one link: mount it afresh for another. */
export function useFollowedFlight({ server, token }: FollowLink) {
  const known = useRef<Followed>(undefined);
  const [shown, setShown] = useState<{ followed?: Followed; error?: unknown }>({});

  const poll = useCallback(
    async (signal: AbortSignal) => {
      try {
        do {
          const { flightId: flight, lastSeq: after } = known.current ?? {};
          const params = { flight, after, limit: POINTS_IN_PAGE };
          const options = { ...ANONYMOUS, ...ONE_TRY, baseURL: server, params, signal };
          const { data } = await api.get(`/live/${encodeURIComponent(token)}`, options);
          known.current = withPage(known.current, liveViewSchema.parse(data));
        } while (known.current.more);
        setShown({ followed: known.current });
      } catch (error) {
        if (!signal.aborted) setShown({ followed: known.current, error });
      }
    },
    [server, token],
  );
  usePolling(poll, 5 * SECOND_MS);

  return { ...shown, gone: statusOf(shown.error) === 404 };
}
