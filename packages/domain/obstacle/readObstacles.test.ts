import { expect, test } from "vitest";

import { hotspotsOf, readHotspots } from "../hotspot/hotspot";
import { hasSamples, readSample } from "../testing/samples";
import { readObstacles } from "./readObstacles";

const CABLE = {
  name: "cable",
  points: [
    { lat: 46.5, lon: 7.5 },
    { lat: 46.6, lon: 7.6 },
  ],
  topM: 1200,
  heightM: 40,
};

test.each([
  "type,lat,lon,lat2,lon2,top_m,height_m\ncable,46.5,7.5,46.6,7.6,1200,40",
  "Our cables\r\n\r\nType;Latitude;Longitude;Lat2;Lon2;Top (m);Height\r\ncable;46,5;7,5;46,6;7,6;1.200;40 m\r\n;;;;;;",
  JSON.stringify({
    type: "Feature",
    properties: { type: "cable", topElevationAMSL: 1200, maxHeightAGL: 40 },
    geometry: {
      type: "LineString",
      coordinates: [
        [7.5, 46.5],
        [7.6, 46.6],
      ],
    },
  }),
  `<kml:kml xmlns:kml="k"><kml:Folder><kml:Placemark><kml:ExtendedData><kml:SchemaData>
    <kml:SimpleData name="obstacleType">cable</kml:SimpleData>
    <kml:SimpleData name="topElevationAMSL">1200</kml:SimpleData></kml:SchemaData>
    <kml:Data name="maxHeightAGL"><kml:value>40</kml:value></kml:Data></kml:ExtendedData>
    <kml:LineString><kml:coordinates> 7.5,46.5,0
    7.6,46.6,0 </kml:coordinates></kml:LineString></kml:Placemark></kml:Folder></kml:kml>`,
])("every format gives the same cable (%#)", (text) => {
  expect(readObstacles(text)).toEqual({ obstacles: [CABLE], skipped: [] });
});

test("a row without a position is listed by its line", () => {
  expect(readObstacles("lat,lon\n46,7\n,7").skipped).toEqual([
    { line: 3, name: "", reason: "position" },
  ]);
});

test.skipIf(!hasSamples)("the Swiss list is read in feet", () => {
  const { obstacles, skipped } = readObstacles(
    readSample("obstacles/bernese-oberland.csv").toString(),
  );
  expect(skipped).toEqual([]);
  expect(obstacles[0]).toMatchObject({ topM: expect.closeTo(3293 * 0.3048), heightM: null });
});

test("hotspots are rated in percent or as a share", () => {
  const spot = { lat: 46.6, lon: 7.6, strength: 0.96 };
  const feature = {
    properties: { probability: 0.96 },
    geometry: { type: "Point", coordinates: [7.6, 46.6] },
  };
  expect(readHotspots("46.6,7.6,1750,96").hotspots).toEqual([spot]);
  expect(readHotspots(JSON.stringify({ features: [feature] })).hotspots).toEqual([spot]);
});

test("thermals found at one place make one stronger hotspot", () => {
  const [twice, once] = hotspotsOf([
    { lat: 46.5, lon: 7.5 },
    { lat: 46.5001, lon: 7.5 },
    { lat: 47, lon: 8 },
  ]);
  expect(twice.strength).toBeGreaterThan(once.strength);
});
