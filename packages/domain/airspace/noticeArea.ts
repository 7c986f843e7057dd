import type { LatLon } from "../geo/sphere";
import { circle, closed } from "./arc";
import { NAUTICAL_MILE_M } from "./limit";
import type { Ring } from "./zone";

const SECONDS = String.raw`(\d\d(?:[.,]\d{1,4})?)?`;
const POSITION = new RegExp(
  String.raw`\b(\d\d)(\d\d)${SECONDS} ?([NS])[\s/]{0,3}(\d{3})(\d\d)${SECONDS} ?([EW])`,
  "g",
);
const LENGTH = String.raw`(\d{1,5}(?:[.,]\d{1,3})?) ?(NM|KM|M)\b`;
const RADIUS = new RegExp(
  `${LENGTH} (?:RADIUS|CENTE?RED|AROUND)|RADIUS(?: OF)?[ :]{1,3}${LENGTH}`,
  "g",
);
const NOT_STRAIGHT = /\b(ARC|BORDER|BDRY|ALONG|CORRIDOR|EITHER SIDE|EACH SIDE)\b/;
/** What follows these words names other places than the notice's own. */
const AFTERTHOUGHT = /\b(EXC|EXCEPT|EXCLUDING|RMK)\b/;
const DESIGNATOR =
  /\b([A-Z]{2})[ -]?(R|D|P|TRA?|TSA?)[ -]?0*(\d{1,4})(?:([A-Z]{1,2}\d{0,2})| ([A-Z]\d?))?\b/g;

const decimal = (text = "0") => Number(text.replace(",", "."));

export function positionsIn(text: string): LatLon[] {
  return Array.from(text.matchAll(POSITION), (match) => {
    const angle = (at: number) =>
      (decimal(match[at]) + decimal(match[at + 1]) / 60 + decimal(match[at + 2]) / 3600) *
      (match[at + 3] === "S" || match[at + 3] === "W" ? -1 : 1);
    return { lat: angle(1), lon: angle(5) };
  }).filter(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
}

/**
 * Published zones' codes, without spaces and hyphens. `loose` leaves off a letter that stands
 * apart, which may be a sector or the start of a name.
 */
export function designatorsIn(text: string): { exact: string; loose: string }[] {
  const [own = ""] = text.toUpperCase().split(AFTERTHOUGHT, 1);
  return Array.from(
    own.matchAll(DESIGNATOR),
    ([, state, kind, number, joined = "", apart = ""]) => {
      const loose = `${state}${kind}${number}${joined}`;
      return { exact: loose + apart, loose };
    },
  );
}

function polygons(positions: LatLon[]): Ring[] | null {
  const rings: Ring[] = [];
  let points: number[] = [];
  for (const { lat, lon } of positions) {
    points.push(lon, lat);
    if (points.length >= 8 && points[0] === lon && points[1] === lat) {
      rings.push(points);
      points = [];
    }
  }
  if (points.length === 0) return rings;
  return points.length >= 6 && rings.length === 0 ? [closed(points)] : null;
}

/** The outlines that a notice's text draws. None where it draws none, or leaves any doubt. */
export function outlinesIn(text: string): Ring[] {
  const words = text.replace(/\s+/g, " ");
  const positions = positionsIn(words);
  const [centre] = positions;
  if (!centre || NOT_STRAIGHT.test(words)) return [];

  const [radius, otherRadius] = words.matchAll(RADIUS);
  if (!radius) return words.includes("RADIUS") ? [] : (polygons(positions) ?? []);
  if (positions.length > 1 || otherRadius) return [];
  const unit = radius[2] ?? radius[4];
  const unitM = unit === "NM" ? NAUTICAL_MILE_M : unit === "KM" ? 1000 : 1;
  return [circle(centre, decimal(radius[1] ?? radius[3]) * unitM)];
}
