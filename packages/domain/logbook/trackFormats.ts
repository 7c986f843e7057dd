import { RECORDER_TYPE } from "../igc/headers";
import { MINUTE_MS } from "../time/durations";
import type { Fix } from "../track/fix";

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const LONGEST_JOINED_GAP_MS = 5 * MINUTE_MS;

function xmlText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, " ")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

/** A viewer would draw a straight line over a long gap, such as a drive that was left out. */
function splitAtGaps(fixes: readonly Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  let previousT = -Infinity;
  for (const fix of fixes) {
    if (fix.t - previousT > LONGEST_JOINED_GAP_MS) stretches.push([]);
    stretches.at(-1)?.push(fix);
    previousT = fix.t;
  }
  return stretches;
}

const isoTime = (fix: Fix) => new Date(fix.t).toISOString().replace(".000", "");

function gpxPoint(fix: Fix): string {
  const height = fix.gnssAlt === null ? "" : `<ele>${fix.gnssAlt.toFixed(1)}</ele>`;
  const place = `lat="${fix.lat.toFixed(7)}" lon="${fix.lon.toFixed(7)}"`;
  return `<trkpt ${place}>${height}<time>${isoTime(fix)}</time></trkpt>`;
}

/** GPX 1.1. Its heights are above sea level, so they are GNSS altitude or left out. */
export function writeGpx(fixes: readonly Fix[], title: string): string {
  return [
    XML_DECLARATION,
    `<gpx version="1.1" creator="${RECORDER_TYPE}" xmlns="http://www.topografix.com/GPX/1/1">`,
    `<trk><name>${xmlText(title)}</name>`,
    ...splitAtGaps(fixes).map((part) => `<trkseg>\n${part.map(gpxPoint).join("\n")}\n</trkseg>`),
    "</trk>",
    "</gpx>",
    "",
  ].join("\n");
}

function kmlTrack(stretch: Fix[]): string {
  // A KML point in the air must have a height. With none at all, the track lies on the ground.
  const withHeight = stretch.filter((fix) => fix.gnssAlt !== null);
  const inTheAir = withHeight.length * 2 >= stretch.length;
  const points = inTheAir ? withHeight : stretch;
  const coordinates = (fix: Fix) =>
    `${fix.lon.toFixed(7)} ${fix.lat.toFixed(7)} ${(fix.gnssAlt ?? 0).toFixed(1)}`;
  return [
    `<gx:Track><altitudeMode>${inTheAir ? "absolute" : "clampToGround"}</altitudeMode>`,
    points.map((fix) => `<when>${isoTime(fix)}</when>`).join("\n"),
    points.map((fix) => `<gx:coord>${coordinates(fix)}</gx:coord>`).join("\n"),
    "</gx:Track>",
  ].join("\n");
}

/** KML 2.2 with timed tracks, which Google Earth can play. */
export function writeKml(fixes: readonly Fix[], title: string): string {
  const name = `<name>${xmlText(title)}</name>`;
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">',
    `<Document>${name}`,
    '<Style id="track"><LineStyle><color>ff0b9ef5</color><width>3</width></LineStyle></Style>',
    ...splitAtGaps(fixes).map(
      (part) => `<Placemark>${name}<styleUrl>#track</styleUrl>\n${kmlTrack(part)}\n</Placemark>`,
    ),
    "</Document>",
    "</kml>",
    "",
  ].join("\n");
}
