import { PATHS, type Replies } from "./standIn";

// Replies written in each provider's format, for the cases that no recording covers.

type Fields = Record<string, unknown>;

const json = JSON.stringify;

export function meteoswissReplies(...rows: string[]): Replies {
  const sites = [
    "station_abbr;station_name;station_height_masl;station_coordinates_wgs84_lat;station_coordinates_wgs84_lon",
    "AAA;Gütsch, Pass;2286.0;46.65;8.61",
    "BBB;Valley;482.0;46.21;7.33",
  ];
  const header = "Station/Location;Date;dkl010z0;fu3010z0;fu3010z1;dv1towz0;fu3towz0;fu3towz1";
  return {
    meteoswissSites: Buffer.from(sites.join("\r\n"), "latin1"),
    meteoswissValues: [header, ...rows].join("\n"),
  };
}

export function slfReplies(sites: Fields[], rows: Fields[]): Replies {
  return { slfSites: json(sites), slfValues: json(rows) };
}

type Series = Record<string, (number | null)[]>;

export function geosphereValues(timestamps: string[], stations: Record<string, Series>): string {
  const features = Object.entries(stations).map(([station, series]) => ({
    properties: {
      station,
      parameters: Object.fromEntries(
        Object.entries(series).map(([name, data]) => [name, { data }]),
      ),
    },
  }));
  return json({ timestamps, features });
}

export function aemetEnvelope(datos: string): string {
  return json({ descripcion: "exito", estado: 200, datos });
}

export function aemetHourlyReplies(...rows: Fields[]): Replies {
  const site = { idema: "9724X", ubi: "OS DE BALAGUER", lat: 41.87, lon: 0.75, alt: 520 };
  return {
    aemetHourly: aemetEnvelope(`https://opendata.aemet.es${PATHS.aemetHourlyData}`),
    aemetHourlyData: json(rows.map((row) => ({ ...site, ...row }))),
  };
}

export function aemetTenMinuteReplies(...rows: Fields[]): Replies {
  const site = {
    IDEMA: "9724X",
    UBI: "OS DE BALAGUER",
    ALT: 520,
    LOC: { coordinates: [0.75, 41.87] },
  };
  return {
    aemetTenMinute: aemetEnvelope(`https://opendata.aemet.es${PATHS.aemetTenMinuteData}`),
    aemetTenMinuteData: json(rows.map((row) => ({ ...site, ...row }))),
  };
}

export function meteogaliciaReplies(
  instanteLecturaUTC: string,
  measures: Record<string, [value: number, validation: number]>,
): Replies {
  const site = { idEstacion: 10124, estacion: "Monte Xiabre", lat: 42.6, lon: -8.7, altitude: 640 };
  const listaMedidas = Object.entries(measures).map(([code, [valor, lnCodigoValidacion]]) => ({
    codigoParametro: code,
    valor,
    lnCodigoValidacion,
  }));
  return {
    meteogaliciaSites: json({ listaEstacionsMeteo: [site] }),
    meteogaliciaValues: json({
      listUltimos10min: [{ idEstacion: 10124, instanteLecturaUTC, listaMedidas }],
    }),
  };
}

export function arsoFile(...stations: Fields[]): string {
  const site = {
    domain_meteosiId: "VOGEL_",
    domain_meteosiType: "SI_RNSTATION_B",
    domain_longTitle: "Vogel",
    domain_lat: 46.2594,
    domain_lon: 13.8396,
    domain_altitude: 1515,
  };
  const elements = (station: Fields) =>
    Object.entries({ ...site, ...station }).map(([tag, value]) =>
      value === "" ? `<${tag}/>` : `<${tag}>${value}</${tag}>`,
    );
  const body = stations.map((station) => `<metData>${elements(station).join("")}</metData>`);
  return `<?xml version="1.0" encoding="UTF-8"?><data>${body.join("")}</data>`;
}
