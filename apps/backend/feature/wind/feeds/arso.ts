import { XMLParser } from "fast-xml-parser";
import * as z from "zod";

import type { Feed } from "./feed";
import { decimal, measured, metresPerSecondAsKmh, rowsOf, utcTime } from "./fields";

const VALUES_URL =
  "https://meteo.arso.gov.si/uploads/probase/www/observ/surface/text/sl/observationAms_si_latest.xml";

// The interval means in m/s: `ff_val` and `dd_val` cover another span, and `_kmh` is rounded.
const stationRow = z
  .object({
    domain_meteosiId: z.string(),
    domain_meteosiType: z.string().optional(),
    domain_longTitle: z.string(),
    domain_lat: decimal,
    domain_lon: decimal,
    domain_altitude: measured,
    valid_UTC: z.string(),
    ffavg_val: metresPerSecondAsKmh,
    ffmax_val: metresPerSecondAsKmh,
    ddavg_val: measured,
  })
  .transform((row) => {
    const intervalMin = row.domain_meteosiType === "SI_RNSTATION" ? 30 : 10;
    const withTwoDigitHour = row.valid_UTC.replace(/ (\d:)/, " 0$1");
    return {
      code: row.domain_meteosiId.replace(/_$/, ""),
      name: row.domain_longTitle,
      lat: row.domain_lat,
      lon: row.domain_lon,
      heightM: row.domain_altitude,
      observedAt: utcTime(withTwoDigitHour, "DD.MM.YYYY HH:mm [UTC]"),
      speedKmh: row.ffavg_val,
      gustKmh: row.ffmax_val,
      dirDeg: row.ddavg_val,
      intervalMin,
      gustWindowMin: intervalMin,
    };
  });

const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === "metData" });

export const arso: Feed = {
  id: "arso",
  provider: "arso",
  // The file fills up as stations report, and a 10-minute pace could always meet it half empty.
  pollEveryMin: 4,
  frozenAfterMin: 45,
  connect: ({ client }) => {
    // Validated, since a file cut off inside a number would otherwise read as a smaller one.
    const values = client.conditional({
      parse: (text) => rowsOf(stationRow, parser.parse(text, true).data.metData),
    });
    return () => values(VALUES_URL);
  },
};
