import * as z from "zod";

import { MAX_HISTORY_BYTES } from "../feedClient";
import type { Feed } from "./feed";
import { isoTime, measured, metresPerSecondAsKmh, rowsOf } from "./fields";
import { atSites, siteRow } from "./sites";

const BASE_URL = "https://measurement-api.slf.ch/public/api/imis";

// `type` is left unread: snow stations measure wind too.
const listedRow = siteRow({ name: "label", heightM: "elevation" });

const valueRow = z
  .object({
    station_code: z.string(),
    measure_date: isoTime,
    VW_30MIN_MEAN: metresPerSecondAsKmh,
    VW_30MIN_MAX: metresPerSecondAsKmh,
    DW_30MIN_MEAN: measured,
  })
  .transform((row) => ({
    code: row.station_code,
    observedAt: row.measure_date,
    speedKmh: row.VW_30MIN_MEAN,
    gustKmh: row.VW_30MIN_MAX,
    dirDeg: row.DW_30MIN_MEAN,
    intervalMin: 30,
    gustWindowMin: 30,
  }));

export const slf: Feed = {
  id: "slf",
  provider: "slf",
  pollEveryMin: 15,
  frozenAfterMin: 100,
  connect: ({ client }) => {
    const sites = client.daily(`${BASE_URL}/stations`, {
      parse: (text) => rowsOf(listedRow, JSON.parse(text)),
    });
    const values = client.conditional({
      maxBytes: MAX_HISTORY_BYTES,
      parse: (text) => rowsOf(valueRow, JSON.parse(text)),
    });
    return async () => atSites(await sites.get(), await values(`${BASE_URL}/measurements`));
  },
};
