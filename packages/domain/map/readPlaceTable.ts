import Papa from "papaparse";

import { InputError } from "../errors/inputError";
import { type Place, placeOf, plainKey, plainNumber } from "./place";

const HEADER_WITHIN_LINES = 20;
const DELIMITERS = [";", "\t", "|", ","];
const LAT = /^lat(itude)?(deg|dd|1)?$/;
const LON = /^(lon|lng|long|longitude)(deg|dd|1)?$/;
const END_LAT = /^(lat(itude)?2|endlat(itude)?)$/;
const END_LON = /^((lon|lng|longitude)2|endlon(gitude)?)$/;

function isHeader(cells: string[]): boolean {
  const keys = cells.map(plainKey);
  return keys.some((key) => LAT.test(key)) && keys.some((key) => LON.test(key));
}

const startsWithPosition = ([lat, lon]: string[]) =>
  Number.isFinite(plainNumber(lat) + plainNumber(lon));

/** The first line that `fits` under one of the delimiters; titles may stand above it. */
function firstLine(lines: string[], fits: (cells: string[]) => boolean) {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      if (fits(cells)) return { index, delimiter, cells };
    }
  }
  return null;
}

export function readPlaceTable(text: string, columns?: string[]): Place[] {
  const lines = text.split(/\r\n?|\n/);
  const header = firstLine(lines, isHeader);
  const first = header ?? (columns && firstLine(lines, startsWithPosition));
  if (!first) throw new InputError("noColumns", "The table has no lat and lon columns.");

  const keys = (header?.cells ?? columns ?? []).map(plainKey);
  const columnOf = (name: RegExp) => keys.findIndex((key) => name.test(key));
  const ends = [
    [columnOf(LON), columnOf(LAT)],
    [columnOf(END_LON), columnOf(END_LAT)],
  ];
  const start = first.index + (header ? 1 : 0);
  const { data } = Papa.parse<string[]>(lines.slice(start).join("\n"), {
    delimiter: first.delimiter,
  });

  return data.flatMap((cells, index) => {
    if (cells.every((cell) => cell.trim() === "") || cells[0]?.startsWith("#")) return [];
    const positions = ends
      .filter((pair, end) => end === 0 || pair.some((column) => cells[column]?.trim()))
      .map((pair) => pair.map((column) => plainNumber(cells[column])));
    const fields = new Map(cells.map((cell, column) => [keys[column] ?? "", cell.trim()]));
    return [placeOf(start + index + 1, positions, fields)];
  });
}
