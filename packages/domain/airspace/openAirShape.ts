import type { LatLon } from "../geo/sphere";
import { arc, circle, spokeTo } from "./arc";
import { NAUTICAL_MILE_M } from "./limit";
import type { SkipReason } from "./zone";

export type Outline = { points: number[]; centre: LatLon | null; clockwise: boolean };

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{1,12})?)`;
const GAP = String.raw`[^\w.,-]{1,4}`;
const ANGLE = String.raw`${NUMBER}(?:${GAP}${NUMBER}(?:${GAP}${NUMBER})?)?[^\w.,-]{0,4}`;
const POINT = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])[\s,;]*`, "i");
const MAX_RADIUS_NM = 1000;

const decimal = (text = "0") => {
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(",", ".")) : value;
};

function angle(match: RegExpExecArray, at: number, negative: string): number {
  const minutes = decimal(match[at + 1]);
  const seconds = decimal(match[at + 2]);
  if (minutes > 60 || seconds > 60) return Number.NaN;
  const degrees = decimal(match[at]) + minutes / 60 + seconds / 3600;
  return match[at + 3]?.toUpperCase() === negative ? -degrees : degrees;
}

/** The point that the text starts with, and how much of the text it takes. */
function readPoint(text: string): (LatLon & { length: number }) | null {
  const match = POINT.exec(text) ?? POINT.exec(text.replace(/\s+/g, " "));
  if (!match) return null;
  const lat = angle(match, 1, "S");
  const lon = angle(match, 5, "W");
  const { length } = match[0];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon, length } : null;
}

function radiusM(text = ""): number | null {
  const miles = decimal(text.replace(/NM$/i, ""));
  return miles > 0 && miles <= MAX_RADIUS_NM ? miles * NAUTICAL_MILE_M : null;
}

function setVariable(outline: Outline, value: string): SkipReason | null {
  const [name = "", setting = ""] = value.toUpperCase().split("=", 2);
  if (name.trim() === "D") outline.clockwise = !setting.includes("-");
  if (name.trim() !== "X") return null;
  outline.centre = readPoint(setting.trim());
  return outline.centre ? null : "position";
}

/** Adds a geometry record to the outline, or says what is wrong with it. */
export function drawRecord(outline: Outline, record: string, value: string): SkipReason | null {
  if (record === "V") return setVariable(outline, value);
  const { points, centre, clockwise } = outline;
  if (record === "DP") {
    const point = readPoint(value);
    if (point) points.push(point.lon, point.lat);
    return point ? null : "position";
  }
  if (!centre || record === "DY") return "shape";

  if (record === "DB") {
    const ends = value.replace(/\s+/g, " ");
    const from = readPoint(ends);
    const to = from && readPoint(ends.slice(from.length));
    if (!from || !to) return "position";
    const between = arc(centre, spokeTo(centre, from), spokeTo(centre, to), clockwise);
    points.push(from.lon, from.lat, ...between.slice(2, -2), to.lon, to.lat);
    return null;
  }
  if (record === "DC") {
    const radius = radiusM(value);
    if (radius) points.push(...circle(centre, radius));
    return radius ? null : "shape";
  }
  const [miles, ...bearings] = value.split(",");
  const radius = radiusM(miles);
  const [fromDeg = Number.NaN, toDeg = Number.NaN] = bearings.map(Number.parseFloat);
  if (!radius || bearings.length !== 2 || !Number.isFinite(fromDeg - toDeg)) return "shape";
  const spoke = (deg: number) => ({ deg, radiusM: radius });
  points.push(...arc(centre, spoke(fromDeg), spoke(toDeg), clockwise));
  return null;
}
