import { SECOND_MS } from "@packages/domain/time/durations";
import { decodeJwt } from "jose";
import * as z from "zod";

import { MAX_HISTORY_BYTES, refusal } from "../feedClient";
import { FeedError } from "../feedError";
import { type Feed, type FeedContext, type Report, TEN_MINUTES } from "./feed";
import { decimal, isoTime, measured, metresPerSecondAsKmh, rowsOf } from "./fields";

const ORIGIN = "https://opendata.aemet.es";
const BASE_URL = `${ORIGIN}/opendata/api/observacion/convencional`;
const FIRST_BAD_QUALITY = 3;

const envelopeSchema = z.object({ estado: z.number(), datos: z.url().optional() });

const hourlyRow = z
  .object({
    idema: z.string(),
    ubi: z.string(),
    lat: decimal,
    lon: decimal,
    alt: measured,
    fint: isoTime,
    vv: metresPerSecondAsKmh,
    vmax: metresPerSecondAsKmh,
    dv: measured,
    // The same three from an ultrasonic sensor.
    vvu: metresPerSecondAsKmh,
    vmaxu: metresPerSecondAsKmh,
    dvu: measured,
  })
  .transform((row) => ({
    code: row.idema,
    name: row.ubi,
    lat: row.lat,
    lon: row.lon,
    heightM: row.alt,
    observedAt: row.fint,
    speedKmh: row.vv ?? row.vvu,
    gustKmh: row.vmax ?? row.vmaxu,
    dirDeg: row.dv ?? row.dvu,
    intervalMin: 60,
    gustWindowMin: 60,
  }));

const ifSound = (value: number | null, quality: number | null) =>
  quality !== null && quality >= FIRST_BAD_QUALITY ? null : value;

const tenMinuteRow = z
  .object({
    IDEMA: z.string(),
    UBI: z.string(),
    LOC: z.object({ coordinates: z.tuple([decimal, decimal], z.unknown()) }),
    ALT: measured,
    Fecha: isoTime,
    VV10m: metresPerSecondAsKmh,
    VMAX10m: metresPerSecondAsKmh,
    DV10m: measured,
    QVV10m: measured,
    QVMAX10m: measured,
    QDV10m: measured,
  })
  .transform((row) => ({
    code: row.IDEMA,
    name: row.UBI,
    lat: row.LOC.coordinates[1],
    lon: row.LOC.coordinates[0],
    heightM: row.ALT,
    observedAt: row.Fecha,
    speedKmh: ifSound(row.VV10m, row.QVV10m),
    gustKmh: ifSound(row.VMAX10m, row.QVMAX10m),
    dirDeg: ifSound(row.DV10m, row.QDV10m),
    ...TEN_MINUTES,
  }));

function expiryMs(key: string): number {
  try {
    return (decodeJwt(key).exp ?? Infinity) * SECOND_MS;
  } catch {
    // Whether a key of another shape is good is for AEMET to say.
    return Infinity;
  }
}

function usableKey({ config, now }: FeedContext): string {
  const key = config.AEMET_API_KEY;
  if (!key) throw new FeedError("AEMET_API_KEY is not set.", { fault: "keyMissing" });
  const expiresAt = expiryMs(key);
  if (expiresAt > now()) return key;
  const day = new Date(expiresAt).toISOString().slice(0, 10);
  throw new FeedError(`AEMET_API_KEY expired on ${day}.`, { fault: "keyExpired" });
}

/** AEMET reports some failures inside a 200. */
function parseDataAddress(text: string): string {
  if (text.trim() === "") {
    throw new FeedError("AEMET received no key; check AEMET_API_KEY.", { fault: "keyMissing" });
  }
  const { estado, datos } = envelopeSchema.parse(JSON.parse(text));
  if (estado === 404) throw new FeedError("AEMET has no data at present.");
  if (estado !== 200 || !datos) throw refusal(estado);
  return datos;
}

/** The first request, with the key, gives the short-lived address of the data. */
async function readRoute(context: FeedContext, route: string, row: z.ZodType<Report>) {
  const { client, config } = context;
  const address = await client
    .read(`${BASE_URL}/${route}`, {
      headers: { api_key: usableKey(context) },
      parse: parseDataAddress,
    })
    .catch((error: unknown) => {
      if (!(error instanceof FeedError && error.status === 401)) throw error;
      throw new FeedError("AEMET refused AEMET_API_KEY as wrong or expired.", {
        fault: "keyExpired",
      });
    });
  if (![ORIGIN, config.WIND_FEED_ORIGIN].includes(new URL(address).origin)) {
    throw new FeedError("AEMET named a data address on another host.");
  }
  return client.read(address, {
    maxBytes: MAX_HISTORY_BYTES,
    parse: (text) => rowsOf(row, JSON.parse(text)),
  });
}

export const aemetHourly: Feed = {
  id: "aemet",
  provider: "aemet",
  pollEveryMin: 20,
  frozenAfterMin: 180,
  connect: (context) => () => readRoute(context, "todas", hourlyRow),
};

/** Undocumented, and some callers only ever get 429 from it. */
export const aemetTenMinute: Feed = {
  id: "aemet-10min",
  provider: "aemet",
  pollEveryMin: 15,
  maxBackoffMin: 12 * 60,
  frozenAfterMin: 60,
  connect: (context) => () => readRoute(context, "diezminutal/todas", tenMinuteRow),
};
