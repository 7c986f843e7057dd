import { hasSamples } from "@packages/domain/testing/samples";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { recordedReplies, recording } from "./testing/recordings";
import { geosphereValues } from "./testing/replies";
import { windRigs } from "./testing/windRig";

const startRig = windRigs();

async function collected(feed, replies = {}) {
  const rig = await startRig(feed, { ...recordedReplies(), ...replies });
  await rig.tick();
  const stations = await rig.stations();
  const lines = stations.map((s) =>
    [s.id, s.name, s.lat, s.lon, s.height, s.speed, s.gust, s.dirDeg, s.observedAt].join("|"),
  );
  return { rig, stations, lines };
}

describe.skipIf(!hasSamples)("recorded replies", () => {
  it("MeteoSwiss: joins the Windows-1252 list, labels towers and files Vaduz under CH", async () => {
    const { rig, stations, lines } = await collected("meteoswiss");
    expect(lines).toHaveLength(154);
    expect(lines).toEqual(
      expect.arrayContaining([
        "ch-SIO|Sion|46.2187|7.3302|482|18.7|26.6|252|2026-11-06T13:30:00Z",
        "ch-GUE|Gütsch, Andermatt|46.6525|8.6155|2286|12.6|16.6|167|2026-11-06T13:30:00Z",
        "ch-JUN|Jungfraujoch|46.5476|7.9854|3571|0.7|2.9|274|2026-11-06T13:30:00Z",
        "ch-PSI|Würenlingen / PSI|47.5365|8.2269|334|8.3|15.8|231|2026-11-06T13:30:00Z",
      ]),
    );
    const towers = stations.filter(({ tower }) => tower).map(({ id }) => id);
    expect(towers).toEqual(["ch-BAN", "ch-PSI", "ch-STC", "ch-UEB"]);
    expect(lines.filter((line) => /^ch-(GRC|ILZ|LAC|MRP|COV)/.test(line))).toEqual([]);
    expect(await rig.station("ch-VAD")).toMatchObject({ country: "CH", provider: "meteoswiss" });
  });

  it("SLF: takes each station's newest row, at a snow station too", async () => {
    expect((await collected("slf")).lines).toEqual([
      "ch-WFJ2|Weissfluhjoch|46.8296|9.8093|2536|8.4|17.3|170|2026-11-22T08:00:00Z",
    ]);
  });

  it("SLF: a station in Liechtenstein is filed under CH", async () => {
    const slfValues = recording("slf/measurements_DAV1_MLB1_2026-11-18.json");
    expect((await collected("slf", { slfValues })).lines).toEqual([
      "ch-DAV1|Chrachenhorn|46.6885|9.8143|2890|31.6|48.3|258|2026-11-18T18:30:00Z",
      "ch-MLB1|Spitz|47.0868|9.624|2186|36.7|84.2|176|2026-11-17T20:00:00Z",
    ]);
  });

  it("GeoSphere: lines values up with their times and asks only for active stations", async () => {
    const { rig, lines } = await collected("geosphere");
    expect(lines).toEqual([
      "at-11126|PATSCHERKOFEL|47.2089|11.4622|2251|18.7|26.3|195|2026-11-18T19:00:00Z",
      "at-11320|INNSBRUCK/UNIVERSITAET|47.26|11.3842|578|0.7|5|281|2026-11-18T19:00:00Z",
      "at-11343|SONNBLICK - AUTOM.|47.0542|12.9575|3109|18|35.3|290|2026-11-18T19:00:00Z",
    ]);
    const query = rig.standIn.requestsFor("geosphereValues")[0]?.url.searchParams;
    expect(query?.get("parameters")).toBe("FF,FFX,DD");
    expect(query?.get("station_ids")?.split(",").sort()).toEqual(["11126", "11320", "11343"]);
  });

  it("GeoSphere: the whole network, recorded as CSV and served as the GeoJSON asked for", async () => {
    const csv = recording("geosphere/current_all_2024-10-26.csv").toString();
    const { data } = Papa.parse<Record<string, number>>(csv.trim(), {
      header: true,
      dynamicTyping: true,
    });
    const series = data.map(({ station, FF, FFX, DD }) => [
      station,
      { FF: [FF], FFX: [FFX], DD: [DD] },
    ]);
    const { lines } = await collected("geosphere", {
      geosphereSites: recording("geosphere/metadata_2023-09-11.json"),
      geosphereValues: geosphereValues(["2024-10-26T17:00+00:00"], Object.fromEntries(series)),
    });
    expect(lines).toHaveLength(225);
    expect(lines).toEqual(
      expect.arrayContaining([
        "at-11126|PATSCHERKOFEL|47.2089|11.4622|2251|76.7|96.5|167|2024-10-26T17:00:00Z",
        "at-11343|SONNBLICK - AUTOM.|47.0542|12.9575|3109|55.1|64.1|214|2024-10-26T17:00:00Z",
        "at-11320|INNSBRUCK/UNIVERSITAET|47.26|11.3842|578|7.2|32.8|212|2024-10-26T17:00:00Z",
        "at-11192|KLEINZICKEN|47.2075|16.3356|265|0|0|0|2024-10-26T17:00:00Z",
      ]),
    );
  });

  it("GeoSphere: a gust without FF gives no record", async () => {
    const { lines } = await collected("geosphere", {
      geosphereSites: recording("geosphere/metadata_2023-09-11.json"),
      geosphereValues: recording("geosphere/current_one_2022-11-13.json"),
    });
    expect(lines).toEqual([]);
  });

  it("AEMET: follows the envelope and takes the newest of the interleaved rows", async () => {
    const { stations, lines } = await collected("aemet");
    expect(lines).toEqual([
      "es-9724X|OS DE BALAGUER|41.8733|0.7561|520|13.7|23.8|187|2025-06-25T16:00:00Z",
      "es-9726E|LLORAC|41.5572|1.3094|657|21.6|45|151|2025-06-25T16:00:00Z",
    ]);
    expect(stations[0]).toMatchObject({ country: "ES", intervalMin: 60, gustWindowMin: 60 });
  });

  it("ARSO: reads the interval means, and no empty element as calm", async () => {
    const { rig, lines } = await collected("arso");
    expect(lines).toHaveLength(58);
    expect(lines).toEqual(
      expect.arrayContaining([
        "si-KRVAVEC|Krvavec|46.2974|14.5333|1740|8|13.2|122|2024-03-07T14:20:00Z",
        "si-VOGEL|Vogel|46.2594|13.8396|1515|6.2|10.5|155|2024-03-07T14:20:00Z",
        "si-URSLJ-GOR|Uršlja gora|46.4849|14.9634|1696|5.3|13.6|3|2024-03-07T14:20:00Z",
        "si-BOVEC|Bovec|46.3317|13.5538|452|12.6|21.6|261|2024-03-07T14:00:00Z",
      ]),
    );
    expect(await rig.station("si-BOVEC")).toMatchObject({ country: "SI", intervalMin: 30 });
  });
});
