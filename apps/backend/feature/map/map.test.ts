import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { afterAll, expect, it } from "vitest";

import { parseConfig } from "../../config";
import { glideUpload, startTestApi } from "../../testing/testApi";

const folder = await mkdtemp(join(tmpdir(), "airspace-"));
const api = await startTestApi({
  MAPBOX_TOKEN: "pk.test",
  MAP_TILE_ORIGIN: "http://127.0.0.1:9",
  AIRSPACE_DIR: folder,
});
afterAll(() => Promise.all([api.close(), rm(folder, { recursive: true })]));

it("serves the provider and each style, and never a secret token", async () => {
  expect((await api.stranger("GET", "/maps")).json.provider.token).toBe("pk.test");
  const { json: style } = await api.stranger("GET", "/maps/styles/terrain");
  expect(style.layers.map(({ type }) => type)).toEqual(["raster", "raster", "hillshade"]);
  expect(style.sources.outdoors.attribution).toContain("© Mapbox");
  expect((await api.stranger("GET", "/maps/styles/other")).status).toBe(404);
  expect(() => parseConfig({ MAPBOX_TOKEN: "sk.secret" })).toThrow("public");
});

it("serves the operator's files, and only those", async () => {
  await mkdir(join(folder, "zones"));
  await writeFile(join(folder, "zones", "club zones.txt"), "AC D");
  await writeFile(join(folder, "notes.txt"), "not for pilots");
  expect((await api.stranger("GET", "/airspace")).json).toMatchObject([
    { kind: "zones", name: "club zones.txt" },
  ]);
  expect(String((await api.stranger("GET", "/airspace/zones/club%20zones.txt")).bytes)).toBe(
    "AC D",
  );
  expect((await api.stranger("GET", "/airspace/zones/..%2Fnotes.txt")).status).toBe(404);
});

it("shows a flight's thermals only while it is public", async () => {
  const fixes = scriptedTrack([
    { sec: 60, kmh: 35, climbMs: -1 },
    { sec: 120, kmh: 35, climbMs: 2, turnDegS: 18 },
    { sec: 60, kmh: 35, climbMs: -1 },
  ]);
  const igc = writeIgc(fixes, { pilot: "Pilot A", glider: null, kind: "flight", practice: false });
  const upload = glideUpload(60, { igcBase64: Buffer.from(igc).toString("base64") });
  const pilot = await api.register();
  await pilot.call("POST", "/flights", upload);
  const hotspots = async () => (await api.stranger("GET", "/thermals/N46E007")).json;

  expect(await hotspots()).toEqual([]);
  await pilot.call("PATCH", `/flights/${upload.id}`, { privacy: "public" });
  await expect.poll(hotspots).toMatchObject([{ lat: expect.closeTo(46.5, 1) }]);
  await pilot.call("PATCH", `/flights/${upload.id}`, { privacy: "private" });
  expect(await hotspots()).toEqual([]);
});
