import * as z from "zod";

import { type Feed, TEN_MINUTES } from "./feed";
import { isoTime, measured, metresPerSecondAsKmh, rowsOf, stationCode } from "./fields";
import { atSites, siteRow } from "./sites";

const BASE_URL = "https://servizos.meteogalicia.gal/mgrss/observacion";
/** Wrong, and not recorded. The marker -9999 is dropped later, as any impossible value is. */
const BAD_VALIDATION_CODES: (number | null)[] = [3, 9];

const listedRow = siteRow({ code: "idEstacion", name: "estacion", heightM: "altitude" });

const valueRow = z
  .object({
    idEstacion: stationCode,
    instanteLecturaUTC: isoTime,
    listaMedidas: z.array(
      z.object({ codigoParametro: z.string(), valor: measured, lnCodigoValidacion: measured }),
    ),
  })
  .transform((row) => {
    const sound = new Map(
      row.listaMedidas
        .filter((measure) => !BAD_VALIDATION_CODES.includes(measure.lnCodigoValidacion))
        .map((measure) => [measure.codigoParametro, measure.valor]),
    );
    return {
      code: row.idEstacion,
      observedAt: row.instanteLecturaUTC,
      speedKmh: metresPerSecondAsKmh.parse(sound.get("VV_AVG_10m")),
      gustKmh: metresPerSecondAsKmh.parse(sound.get("VV_RACHA_10m")),
      dirDeg: sound.get("DV_AVG_10m") ?? null,
      ...TEN_MINUTES,
    };
  });

export const meteogalicia: Feed = {
  id: "meteogalicia",
  provider: "meteogalicia",
  pollEveryMin: 5,
  frozenAfterMin: 45,
  connect: ({ client }) => {
    const sites = client.daily(`${BASE_URL}/listaEstacionsMeteo.action`, {
      parse: (text) => rowsOf(listedRow, JSON.parse(text).listaEstacionsMeteo),
    });
    const values = client.conditional({
      parse: (text) => rowsOf(valueRow, JSON.parse(text).listUltimos10min),
    });
    return async () =>
      atSites(await sites.get(), await values(`${BASE_URL}/ultimos10minEstacionsMeteo.action`));
  },
};
