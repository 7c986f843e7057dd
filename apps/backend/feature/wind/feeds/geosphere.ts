import * as z from "zod";

import { FeedError } from "../feedError";
import { type Feed, TEN_MINUTES } from "./feed";
import { isoTime, measured, metresPerSecondAsKmh, rowsOf, stationCode } from "./fields";
import { atSites, siteRow } from "./sites";

const BASE_URL = "https://dataset.api.hub.geosphere.at/v1/station/current/tawes-v1-10min";

const activeSiteRow = siteRow({ code: "id", heightM: "altitude" }, { is_active: z.literal(true) });

const series = (value: z.ZodType<number | null>) => z.object({ data: z.array(value) }).optional();

const featureRow = z.object({
  properties: z.object({
    station: stationCode,
    parameters: z.object({
      FF: series(metresPerSecondAsKmh),
      FFX: series(metresPerSecondAsKmh),
      DD: series(measured),
    }),
  }),
});

/** All stations share one list of times, and pad their values with nulls to line up with it. */
function parseValues(text: string) {
  const { timestamps, features } = JSON.parse(text);
  const times = z.array(isoTime).parse(timestamps);
  return rowsOf(featureRow, features).flatMap(({ properties: { station, parameters } }) =>
    (parameters.FF?.data ?? []).map((speedKmh, index) => ({
      code: station,
      observedAt: times[index] ?? Number.NaN,
      speedKmh,
      gustKmh: parameters.FFX?.data[index] ?? null,
      dirDeg: parameters.DD?.data[index] ?? null,
      ...TEN_MINUTES,
    })),
  );
}

export const geosphere: Feed = {
  id: "geosphere",
  provider: "geosphere",
  pollEveryMin: 5,
  frozenAfterMin: 45,
  connect: ({ client }) => {
    const sites = client.daily(`${BASE_URL}/metadata`, {
      parse: (text) => rowsOf(activeSiteRow, JSON.parse(text).stations),
    });
    const values = client.conditional({ parse: parseValues });
    return async () => {
      const active = await sites.get();
      const ids = active.map(({ code }) => encodeURIComponent(code)).join(",");
      try {
        const query = `parameters=FF,FFX,DD&station_ids=${ids}&output_format=geojson`;
        return atSites(active, await values(`${BASE_URL}?${query}`));
      } catch (error) {
        // One station retired since the list was read may be why the whole request is refused.
        if (error instanceof FeedError && error.status && !error.holdMs) sites.expire();
        throw error;
      }
    };
  },
};
