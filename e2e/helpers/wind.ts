import { slfReplies } from "@apps/backend/feature/wind/testing/replies";
import { type Replies, startStandIn } from "@apps/backend/feature/wind/testing/standIn";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { expect } from "@playwright/test";

import { startGlider } from "../setup/glider";

export type MadeStation = { code: string; label: string; lat: number; lon: number };

/** SLF's replies for stations whose west wind has been rising until five minutes ago. */
export function risingWind(stations: MadeStation[], meansMs = [3, 3, 3, 5, 6]): Replies {
  const rows = stations.flatMap(({ code }) =>
    meansMs.map((mean, index) => ({
      station_code: code,
      measure_date: new Date(Date.now() - (10 * (meansMs.length - index) - 5) * MINUTE_MS),
      VW_30MIN_MEAN: mean,
      VW_30MIN_MAX: mean + 4,
      DW_30MIN_MEAN: 270,
    })),
  );
  return slfReplies(
    stations.map((station) => ({ ...station, elevation: 1950 })),
    rows,
  );
}

/** The built server, once it has polled every feed from a stand-in with these replies. */
export async function startWindServer(replies: Replies) {
  const standIn = await startStandIn(replies);
  const { url, stop } = await startGlider({
    WIND_FEEDS: "all",
    WIND_FEED_ORIGIN: standIn.origin,
    AEMET_API_KEY: "test-key",
  });
  const health = async () => (await fetch(`${url}/wind/feeds`)).text();
  await expect.poll(health, { timeout: 60_000 }).not.toMatch(/"(starting|off)"/);
  return { url, stop: () => stop().finally(standIn.close) };
}
