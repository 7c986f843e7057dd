import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";

const AEMET = "/opendata/api/observacion/convencional";
const GEOSPHERE = "/v1/station/current/tawes-v1-10min";

/** The providers' own paths, written out again so that a typo in an adapter fails a test. */
export const PATHS = {
  meteoswissValues: "/ch.meteoschweiz.messwerte-aktuell/VQHA80.csv",
  meteoswissSites: "/ch.meteoschweiz.ogd-smn/ogd-smn_meta_stations.csv",
  slfValues: "/public/api/imis/measurements",
  slfSites: "/public/api/imis/stations",
  geosphereValues: GEOSPHERE,
  geosphereSites: `${GEOSPHERE}/metadata`,
  aemetHourly: `${AEMET}/todas`,
  aemetHourlyData: "/opendata/sh/6e642a5b",
  aemetTenMinute: `${AEMET}/diezminutal/todas`,
  aemetTenMinuteData: "/opendata/sh/10min",
  meteogaliciaValues: "/mgrss/observacion/ultimos10minEstacionsMeteo.action",
  meteogaliciaSites: "/mgrss/observacion/listaEstacionsMeteo.action",
  arso: "/uploads/probase/www/observ/surface/text/sl/observationAms_si_latest.xml",
};

export type Reply = string | Buffer | ((response: ServerResponse) => void);
export type Replies = Partial<Record<keyof typeof PATHS, Reply>>;

export function answer(status: number, body: string | Buffer = "", headers = {}): Reply {
  return (response) => response.writeHead(status, headers).end(body);
}

/** Stands in for all the providers on loopback; point `WIND_FEED_ORIGIN` at it. */
export async function startStandIn(first: Replies = {}) {
  const replies = new Map<string | undefined, Reply>(Object.entries(first));
  const requests: { name?: string; url: URL; headers: IncomingHttpHeaders }[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? "/", "http://127.0.0.1");
    const name = Object.entries(PATHS).find(([, path]) => path === url.pathname)?.[0];
    requests.push({ name, url, headers: request.headers });
    const reply = replies.get(name) ?? answer(404, "<html>Not found</html>");
    if (typeof reply === "function") reply(response);
    else response.end(reply);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  return {
    origin: `http://127.0.0.1:${typeof address === "object" && address?.port}`,
    requestsFor: (name: keyof typeof PATHS) => requests.filter((each) => each.name === name),
    serve: (more: Replies) => {
      for (const [name, reply] of Object.entries(more)) replies.set(name, reply);
    },
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
