import type { LatLon } from "../geo/sphere";

/** A row of a table or a feature of a map file. It has no points if they could not be read. */
export type Place = {
  /** The line in a table; otherwise the feature's number. */
  line: number;
  points: LatLon[];
  /** The highest of the points' own altitudes. */
  altM: number | null;
  /** The same, where the points count from the ground. */
  heightM?: number | null;
  /** By `plainKey`. The parts of one feature share them. */
  fields: Map<string, string>;
};

/** "Height (ft)" and "height_ft" are both "heightft". */
export const plainKey = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, "");

/** With either decimal mark. NaN if the text is no number. */
export function plainNumber(text = ""): number {
  const plain = text.trim().replace("−", "-").replace(",", ".").replace(/[%°]$/, "");
  return plain === "" ? Number.NaN : Number(plain);
}

/** Positions are longitude, latitude and perhaps altitude. */
export function placeOf(line: number, positions: number[][], fields: Place["fields"]): Place {
  const points = positions.map(([lon = Number.NaN, lat = Number.NaN]) => ({ lat, lon }));
  const onEarth = points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
  const highest = positions.reduce((top, [, , altM]) => Math.max(top, altM || 0), 0);
  return { line, points: onEarth ? points : [], altM: highest || null, fields };
}
