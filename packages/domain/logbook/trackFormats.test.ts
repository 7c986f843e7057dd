import { XMLParser, XMLValidator } from "fast-xml-parser";
import { expect, it } from "vitest";

import { fixAt } from "../testing/igcFiles";
import { writeGpx, writeKml } from "./trackFormats";

const TITLE = "Ridge </name> & <b>back 🪂";
const fixes = [
  fixAt("2026-07-14T12:00:00Z"),
  fixAt("2026-07-14T12:00:01Z", { gnssAlt: null }),
  fixAt("2026-07-14T14:00:00Z", { gnssAlt: null }),
];

function parsed(xml) {
  expect(XMLValidator.validate(xml)).toBe(true);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(xml);
}

it("writes GPX with GNSS heights only, split at a long gap", () => {
  const { name, trkseg } = parsed(writeGpx(fixes, TITLE)).gpx.trk;
  expect(name).toBe(TITLE);
  expect(trkseg).toHaveLength(2);
  expect(trkseg[0].trkpt).toEqual([
    { lat: "46.5000000", lon: "7.9000000", ele: 1502, time: "2026-07-14T12:00:00Z" },
    { lat: "46.5000000", lon: "7.9000000", time: "2026-07-14T12:00:01Z" },
  ]);
});

it("writes KML in the air where there are heights, and on the ground where there are none", () => {
  const { name, Placemark } = parsed(writeKml(fixes, TITLE)).kml.Document;
  expect(name).toBe(TITLE);
  expect(Placemark.map((mark) => mark["gx:Track"])).toMatchObject([
    { altitudeMode: "absolute", "gx:coord": "7.9000000 46.5000000 1502.0" },
    { altitudeMode: "clampToGround", when: "2026-07-14T14:00:00Z" },
  ]);
});
