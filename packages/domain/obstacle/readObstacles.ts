import { FOOT_M } from "../airspace/limit";
import type { Skipped } from "../airspace/zone";
import { type Place, plainNumber } from "../map/place";
import { readPlaces } from "../map/readPlaces";
import type { Obstacle } from "./obstacle";

const UNIT = "(m|metres|meters|ft|feet)?$";
const TOP = new RegExp(`^(top(elevation|elev|altitude|alt)?(a?msl)?|a?msl)${UNIT}`);
const BASE = new RegExp(`^(elevation|elev|ele|altitude|alt)(a?msl)?${UNIT}`);
const HEIGHT = new RegExp(`^((max)?(height|hgt)(agl)?|agl)${UNIT}`);
const NAME_KEYS = ["obstacletype", "type", "name"];
const MAX_NAME_LENGTH = 60;

/**
 * NaN if the field cannot be read. Without a unit it is in metres: feet taken for metres make an
 * obstacle too tall, never too short.
 */
function metresIn(fields: Place["fields"], name: RegExp): number | null {
  for (const [key, text] of fields) {
    if (!name.test(key) || /^(|-|n\/?a|null)$/i.test(text)) continue;
    const [, figure = text, unit = key] = /^(.*\d) ?(m|ft)$/i.exec(text) ?? [];
    // No obstacle is known to the millimetre, so three digits after a mark are thousands.
    const plain = figure.replace(/^(\d{1,2})[,.'’\s](\d{3})(?!\d)/, "$1$2");
    return plainNumber(plain) * (/(ft|feet)$/i.test(unit) ? FOOT_M : 1);
  }
  return null;
}

function described(fields: Place["fields"]) {
  const name = NAME_KEYS.map((key) => fields.get(key)).find(Boolean) ?? "";
  return {
    fields,
    name: name.slice(0, MAX_NAME_LENGTH),
    heightM: metresIn(fields, HEIGHT),
    baseM: metresIn(fields, BASE),
    topM: metresIn(fields, TOP),
  };
}

const known = (metres: number | null) => (Number.isFinite(metres) ? metres : null);

export function readObstacles(text: string): { obstacles: Obstacle[]; skipped: Skipped[] } {
  const obstacles: Obstacle[] = [];
  const skipped: Skipped[] = [];
  let given = described(new Map());
  for (const place of readPlaces(text)) {
    const { line, points, fields } = place;
    if (given.fields !== fields) given = described(fields);
    const { name } = given;
    const heightM = given.heightM ?? place.heightM ?? null;
    // A bare elevation may be the foot's, so the height is added to it.
    const baseM = given.baseM ?? place.altM;
    const topM = given.topM ?? (baseM === null ? null : baseM + (heightM ?? 0));
    if (points.length === 0) skipped.push({ line, name, reason: "position" });
    else obstacles.push({ name, points, topM: known(topM), heightM: known(heightM) });
  }
  return { obstacles, skipped };
}
