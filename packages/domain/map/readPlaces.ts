import { XMLParser, XMLValidator } from "fast-xml-parser";
import * as z from "zod";

import { InputError } from "../errors/inputError";
import { type Place, placeOf, plainKey } from "./place";
import { readPlaceTable } from "./readPlaceTable";

export const MAX_NESTING = 50;

const position = z.array(z.number()).min(2);
const line = z.array(position);
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: position.transform((one) => [[one]]) }),
  z.object({
    type: z.literal("MultiPoint"),
    coordinates: line.transform((all) => all.map((one) => [one])),
  }),
  z.object({ type: z.literal("LineString"), coordinates: line.transform((one) => [one]) }),
  z.object({ type: z.enum(["MultiLineString", "Polygon"]), coordinates: z.array(line) }),
]);
const featureSchema = z.object({
  geometry: geometrySchema,
  properties: z.record(z.string(), z.unknown()).nullish(),
});
const collectionSchema = z.object({ features: z.array(z.unknown()) });

const damaged = () => new InputError("damagedFile", "The file is damaged or incomplete.");

function readGeoJson(text: string): Place[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw damaged();
  }
  return (collectionSchema.safeParse(json).data?.features ?? [json]).flatMap((entry, index) => {
    if (typeof entry !== "object" || entry === null || Array.isArray(entry)) return [];
    const feature = featureSchema.safeParse(entry).data;
    const fields = new Map<string, string>();
    for (const [key, value] of Object.entries(feature?.properties ?? {})) {
      if (value !== null && typeof value !== "object") fields.set(plainKey(key), String(value));
    }
    return (feature?.geometry.coordinates ?? [[]]).map((part) => placeOf(index + 1, part, fields));
  });
}

/** Every element with this tag, at any depth. */
function elements(node: unknown, tag: string): unknown[] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    key === tag ? [child].flat() : elements(child, tag),
  );
}

function textIn(node: unknown): string {
  if (typeof node === "string") return node;
  return String(elements(node, "#text")[0] ?? elements(node, "value")[0] ?? "");
}

const kmlParser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== "name",
  parseTagValue: false,
  maxNestedTags: MAX_NESTING,
});

function readPlacemark(mark: unknown, index: number): Place[] {
  const fields = new Map([["name", textIn(elements(mark, "name")[0])]]);
  for (const data of [...elements(mark, "SimpleData"), ...elements(mark, "Data")]) {
    fields.set(plainKey(textIn(elements(data, "@_name")[0])), textIn(data));
  }
  const mode = textIn(elements(mark, "altitudeMode")[0]);
  const lists = elements(mark, "coordinates").map(textIn);
  return (lists.length > 0 ? lists : [""]).map((list) => {
    const tuples = list.replace(/\s+/g, " ").replace(/ ?, ?/g, ",").split(" ");
    const positions = tuples.map((tuple) => tuple.split(",").map(Number.parseFloat));
    const place = placeOf(index + 1, positions, fields);
    if (mode === "absolute") return place;
    return { ...place, altM: null, heightM: mode === "relativeToGround" ? place.altM : null };
  });
}

function readKml(text: string): Place[] {
  if (XMLValidator.validate(text) !== true) throw damaged();
  try {
    return elements(kmlParser.parse(text), "Placemark").flatMap(readPlacemark);
  } catch {
    throw damaged();
  }
}

export type PlacesFormat = "geoJson" | "kml" | "table";

export function placesFormat(text: string): PlacesFormat {
  const first = text.trimStart()[0];
  return first === "{" ? "geoJson" : first === "<" ? "kml" : "table";
}

/** Reads CSV, GeoJSON or KML. `columns` names those of a CSV file that has no header. */
export function readPlaces(text: string, columns?: string[]): Place[] {
  const format = placesFormat(text);
  if (format === "table") return readPlaceTable(text, columns);
  return (format === "kml" ? readKml : readGeoJson)(text.trimStart());
}
