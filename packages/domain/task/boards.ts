import Papa from "papaparse";

import { fromUnit } from "../units/units";
import { MAX_NAME_LENGTH, type Turnpoint } from "./task";
import { MAX_TASK_BYTES, taskError } from "./taskError";
import { isXctrackText } from "./xctrackCode";
import { readXctrack } from "./xctrackForms";

/** Where a sign board stands. */
export type Board = Pick<Turnpoint, "name" | "lat" | "lon" | "altitude" | "boardCode">;

/** Older CUP files have no header, and these columns. */
const CUP_COLUMNS = ["name", "code", "country", "lat", "lon", "elev"];
const CUP_HEADINGS: Record<string, string> = {
  title: "name",
  latitude: "lat",
  longitude: "lon",
  elevation: "elev",
};
const CUP_LAT = /^(\d{2})([0-5]\d(?:\.\d+)?)([NS])$/i;
const CUP_LON = /^(\d{3})([0-5]\d(?:\.\d+)?)([EW])$/i;
/** Excel saves semicolons where the comma is the decimal mark. */
const AFTER_LATITUDE = /\.\d{1,9}[NS]"? *([,;\t])/i;

function cupDegrees(text: string, pattern: RegExp, limit: number): number | null {
  const [, degrees, minutes, side = ""] = pattern.exec(text) ?? [];
  const size = Number(degrees) + Number(minutes) / 60;
  return size <= limit ? (/[SW]/i.test(side) ? -size : size) : null;
}

function cupAltitude(text: string): number | null {
  const match = /^(-?\d+(?:\.\d+)?)\s*(m|ft)?$/i.exec(text);
  return match ? fromUnit(Number(match[1]), /ft/i.test(text) ? "ft" : "m") : null;
}

function readCup(text: string): Board[] {
  const [waypoints = ""] = text.replace(/\r\n?/g, "\n").split(/^"?-+ ?Related Tasks/im);
  const delimiter = AFTER_LATITUDE.exec(waypoints)?.[1] ?? ",";
  const rows = Papa.parse<string[]>(waypoints, { delimiter }).data.map((row) =>
    row.map((cell) => cell.trim()),
  );
  const headings = (row: string[]) =>
    row.map((cell) => CUP_HEADINGS[cell.toLowerCase()] ?? cell.toLowerCase());
  const headerAt = rows.findIndex((row) => headings(row).includes("lat"));
  if (headerAt < 0 && !CUP_LAT.test(rows[0]?.[3] ?? "")) throw taskError("notBoards");
  const columns = headerAt < 0 ? CUP_COLUMNS : headings(rows[headerAt] ?? []);

  return rows.flatMap((row, at) => {
    if (at <= headerAt || row.every((cell) => cell === "") || row[0]?.startsWith("*")) return [];
    const cell = (column: string) => row[columns.indexOf(column)] ?? "";
    const name = cell("name") || cell("code");
    const lat = cupDegrees(cell("lat"), CUP_LAT, 90);
    const lon = cupDegrees(cell("lon"), CUP_LON, 180);
    if (!name || lat === null || lon === null) throw taskError("badBoard", { line: at + 1 });
    return { name, lat, lon, altitude: cupAltitude(cell("elev")), boardCode: cell("code") };
  });
}

/** Reads XCTrack waypoints, whose description is the board's code, or a CUP file. */
export function readBoards(text: string): Board[] {
  if (text.length > MAX_TASK_BYTES) throw taskError("tooLarge");
  const boards = isXctrackText(text)
    ? readXctrack(text).points.map((point) => ({ ...point, boardCode: point.description }))
    : readCup(text);
  if (boards.length === 0) throw taskError("notBoards");
  return boards.map(({ name, lat, lon, altitude, boardCode }) => ({
    name: name.slice(0, MAX_NAME_LENGTH),
    lat,
    lon,
    altitude,
    boardCode: boardCode?.slice(0, MAX_NAME_LENGTH) || null,
  }));
}

/** The board that a turnpoint's name stands for, by the board's name or else its code. */
export function boardNamed(boards: Board[], name: string): Board | undefined {
  const wanted = name.trim().toLowerCase();
  if (!wanted) return undefined;
  return (
    boards.find((board) => board.name.toLowerCase() === wanted) ??
    boards.find((board) => board.boardCode?.toLowerCase() === wanted)
  );
}
