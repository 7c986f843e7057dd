import { distanceM, type LatLon } from "../geo/sphere";
import { HOUR_MS } from "../time/durations";
import { ageMs } from "./conditions";
import type { Country, StationId, WindStation } from "./station";

/** Past this a station says nothing about the pilot's landing field. */
const NEAREST_WITHIN_M = 50_000;
const SILENT_AFTER_MS = 3 * HOUR_MS;

export type ListedStation = { station: WindStation; distanceM: number | null };

type ListOptions = {
  from: LatLon | null;
  favourites: readonly StationId[];
  search: string;
  country: Country | null;
};

/** Without case or accents. GeoSphere spells ü as UE, so "ue", "ü" and "u" all become "u". */
function searchable(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ß", "ss")
    .replace(/([aou])e/g, "$1");
}

/** Favourites apart from the rest; each nearest first, or by name without a position. */
export function listStations(stations: Iterable<WindStation>, options: ListOptions) {
  const { from, favourites, search, country } = options;
  const words = searchable(search).split(/[\s,./-]+/);
  const listed = [...stations]
    .filter((station) => country === null || station.country === country)
    .map((station) => ({
      station,
      distanceM: from && distanceM(from, station),
      name: searchable(station.name),
    }))
    .filter(({ name }) => words.every((word) => name.includes(word)))
    .sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0) || (a.name < b.name ? -1 : 1));
  const pick = (wanted: boolean): ListedStation[] =>
    listed.filter(({ station }) => favourites.includes(station.id) === wanted);
  return { favourites: pick(true), others: pick(false) };
}

/** The nearest station to land by: no tower, and one that is still reporting if there is any. */
export function nearestStation(
  stations: Iterable<WindStation>,
  from: LatLon,
  now: number,
): WindStation | null {
  let nearest: WindStation | null = null;
  let best = Infinity;
  for (const station of stations) {
    const away = distanceM(from, station);
    if (station.tower || away > NEAREST_WITHIN_M) continue;
    const silent = ageMs(station, now) > SILENT_AFTER_MS;
    const rank = silent ? away + NEAREST_WITHIN_M : away;
    if (rank < best) [nearest, best] = [station, rank];
  }
  return nearest;
}

/** What is new in a reply. A reading older than the known one is not. */
export function changedStations(
  known: Record<string, WindStation>,
  arrived: WindStation[],
): WindStation[] {
  return arrived.filter((station) => {
    const old = known[station.id];
    if (!old) return true;
    const isOlder = Date.parse(station.observedAt) < Date.parse(old.observedAt);
    return !isOlder && JSON.stringify(station) !== JSON.stringify(old);
  });
}
