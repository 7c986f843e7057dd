import { type WindStation, windStationSchema } from "../station";

/** A station that reported at `time`, with any of its fields replaced. */
export function stationAt(time: number, fields: Record<string, unknown> = {}): WindStation {
  return windStationSchema.parse({
    id: "ch-A",
    country: "CH",
    name: "Station A",
    lat: 46.5,
    lon: 8.5,
    height: 1200,
    provider: "meteoswiss",
    tower: false,
    speed: 14,
    gust: 22,
    dirDeg: 270,
    observedAt: new Date(time).toISOString(),
    intervalMin: 10,
    gustWindowMin: 10,
    recent: [],
    ...fields,
  });
}
