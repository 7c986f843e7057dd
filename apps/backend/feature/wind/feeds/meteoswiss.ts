import Papa from "papaparse";
import * as z from "zod";

import { type Feed, TEN_MINUTES } from "./feed";
import { measured, rowsOf, utcTime } from "./fields";
import { atSites, siteRow } from "./sites";

const VALUES_URL = "https://data.geo.admin.ch/ch.meteoschweiz.messwerte-aktuell/VQHA80.csv";
const STATIONS_URL = "https://data.geo.admin.ch/ch.meteoschweiz.ogd-smn/ogd-smn_meta_stations.csv";

const listedRow = siteRow({
  code: "station_abbr",
  name: "station_name",
  lat: "station_coordinates_wgs84_lat",
  lon: "station_coordinates_wgs84_lon",
  heightM: "station_height_masl",
});

// The only feed in km/h.
const valueRow = z
  .object({
    "station/location": z.string(),
    date: z.string(),
    fu3010z0: measured,
    fu3010z1: measured,
    dkl010z0: measured,
    fu3towz0: measured,
    fu3towz1: measured,
    dv1towz0: measured,
  })
  .transform((row) => ({
    code: row["station/location"],
    observedAt: utcTime(row.date, "YYYYMMDDHHmm"),
    ...TEN_MINUTES,
    ...(row.fu3010z0 === null
      ? { speedKmh: row.fu3towz0, gustKmh: row.fu3towz1, dirDeg: row.dv1towz0, tower: true }
      : { speedKmh: row.fu3010z0, gustKmh: row.fu3010z1, dirDeg: row.dkl010z0 }),
  }));

/** A row of the wrong length was cut off or shifted, and its numbers cannot be trusted. */
function wholeRows(text: string): object[] {
  const { data, meta } = Papa.parse<object>(text, {
    header: true,
    newline: "\n",
    skipEmptyLines: "greedy",
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  return data.filter((row) => Object.keys(row).length === meta.fields?.length);
}

export const meteoswiss: Feed = {
  id: "meteoswiss",
  provider: "meteoswiss",
  pollEveryMin: 5,
  frozenAfterMin: 45,
  connect: ({ client }) => {
    const sites = client.daily(STATIONS_URL, {
      charset: "windows-1252",
      parse: (text) => rowsOf(listedRow, wholeRows(text)),
    });
    const values = client.conditional({ parse: (text) => rowsOf(valueRow, wholeRows(text)) });
    return async () => atSites(await sites.get(), await values(VALUES_URL));
  },
};
