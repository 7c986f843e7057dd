import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  aemetHourlyReplies,
  aemetTenMinuteReplies,
  arsoFile,
  geosphereValues,
  meteogaliciaReplies,
  meteoswissReplies,
  slfReplies,
} from "../testing/replies";
import { answer } from "../testing/standIn";
import { windRigs } from "../testing/windRig";
import { isoTime } from "./fields";

const startRig = windRigs();

async function collected(feed, replies) {
  const rig = await startRig(feed, replies);
  await rig.tick();
  return rig;
}

const SWISS = meteoswissReplies("AAA;202701051200;270;14;22;-;-;-", "BBB;202701051200;9;1;2;-;-;-");
const slfRow = { station_code: "A1", measure_date: "2027-01-05T11:30:00Z", VW_30MIN_MEAN: 5 };
const SLF_SITES = [{ code: "A1", label: "Peak", lat: 46, lon: 9, elevation: 2500 }];
const austrianSites = (...ids) =>
  JSON.stringify({
    stations: ids.map((id) => ({ id, name: id, lat: 47, lon: 11, altitude: 500, is_active: true })),
  });
const AUSTRIA = {
  geosphereSites: austrianSites("11126"),
  geosphereValues: geosphereValues(["2027-01-05T11:50+00:00", "2027-01-05T12:00+00:00"], {
    11126: { FF: [5, null], FFX: [10, 20], DD: [90, 180] },
    8989076: { FF: [null, 1] },
  }),
};
const GALICIA = meteogaliciaReplies("2027-01-05T12:00:00", {
  VV_AVG_10m: [5, 1],
  VV_RACHA_10m: [10, 0],
  DV_AVG_10m: [225, 1],
});
const vogel = { valid_UTC: "05.01.2027 12:00 UTC", ffavg_val: 2.5, ffmax_val: 5, ddavg_val: 10 };

describe("MeteoSwiss", () => {
  it("keeps a station that shows dashes for one cycle, and skips one that the list lacks", async () => {
    const rig = await collected("meteoswiss", SWISS);
    const rows = ["AAA;202701051210;-;-;-;-;-;-", "BBB;202701051210;-;3;-;-;-;-"];
    await rig.after(10, meteoswissReplies(...rows, "MRP;202701051210;1;2;3;-;-;-"));
    expect(await rig.stations()).toMatchObject([
      { name: "Gütsch, Pass", speed: 14, gust: 22, observedAt: "2027-01-05T12:00:00Z" },
      { speed: 3, gust: null, dirDeg: null, observedAt: "2027-01-05T12:10:00Z" },
    ]);
  });

  it("skips a row that was cut off inside a number", async () => {
    const cut = meteoswissReplies("AAA;202701051200;270;14;22;-;-;-", "BBB;202701051200;90;4");
    expect(await (await collected("meteoswiss", cut)).stations()).toMatchObject([{ id: "ch-AAA" }]);
  });

  it.each([
    ["202701051200;270;-1;22", undefined],
    ["202701051200;270;999;999", undefined],
    ["202701051300;270;14;22", undefined],
    ["202613051200;270;14;22", undefined],
    ["202701051200;990;14;999", { speed: 14, gust: null, dirDeg: null }],
    ["202701051200;359.6;14;3", { speed: 14, gust: null, dirDeg: 0 }],
  ])("drops what is impossible in %s", async (row, expected) => {
    const rig = await collected("meteoswiss", meteoswissReplies(`AAA;${row};-;-;-`));
    expect(await rig.station("ch-AAA")).toEqual(expected && expect.objectContaining(expected));
  });
});

it("SLF: a newer row without a speed hides nothing", async () => {
  const blank = { ...slfRow, measure_date: "2027-01-05T12:00:00Z", VW_30MIN_MEAN: null };
  const rig = await collected("slf", slfReplies(SLF_SITES, [slfRow, blank]));
  expect(await rig.stations()).toMatchObject([{ speed: 18, observedAt: slfRow.measure_date }]);
});

it("a time with a space for its T is the same instant", async () => {
  const spaced = {
    ...slfRow,
    measure_date: slfRow.measure_date.replace("T", " ").replace("Z", ""),
  };
  const rig = await collected("slf", slfReplies(SLF_SITES, [spaced]));
  expect(await rig.stations()).toMatchObject([{ observedAt: slfRow.measure_date }]);
});

describe("GeoSphere", () => {
  it("takes gust, direction and time from the index of the last speed", async () => {
    expect(await (await collected("geosphere", AUSTRIA)).stations()).toMatchObject([
      { speed: 18, gust: 36, dirDeg: 90, observedAt: "2027-01-05T11:50:00Z" },
    ]);
  });

  it("reads the station list again after a day, and after a refused request", async () => {
    const rig = await collected("geosphere", AUSTRIA);
    await rig.after(5, { geosphereSites: austrianSites("11126", "8989076") });
    expect(await rig.station("at-8989076")).toBeUndefined();
    await rig.after(24 * 60);
    expect((await rig.station("at-8989076"))?.speed).toBe(3.6);
    await rig.after(5, { geosphereValues: answer(400) });
    await rig.after(5);
    expect(rig.standIn.requestsFor("geosphereSites")).toHaveLength(3);
  });
});

describe("MeteoGalicia", () => {
  it("reads a time without Z as UTC, and ignores a reply that steps back", async () => {
    const rig = await collected("meteogalicia", GALICIA);
    await rig.after(5, meteogaliciaReplies("2027-01-05T11:50:00", { VV_AVG_10m: [1, 1] }));
    expect(await rig.stations()).toMatchObject([
      { id: "es-10124", speed: 18, gust: 36, dirDeg: 225, observedAt: "2027-01-05T12:00:00Z" },
    ]);
  });

  it.each([[[9, 3]], [[9, 9]], [[-9999, 1]]])(
    "drops the value and validation code %j",
    async (bad: [number, number]) => {
      const measures = {
        VV_AVG_10m: [5, 1] as [number, number],
        VV_RACHA_10m: bad,
        DV_AVG_10m: bad,
      };
      const rig = await collected(
        "meteogalicia",
        meteogaliciaReplies("2027-01-05T12:00:00", measures),
      );
      expect(await rig.stations()).toMatchObject([{ speed: 18, gust: null, dirDeg: null }]);
    },
  );
});

describe("ARSO", () => {
  it("merges a partial file into what it has", async () => {
    const rig = await collected("arso", {
      arso: arsoFile(vogel, { ...vogel, domain_meteosiId: "KUM_" }),
    });
    await rig.after(8, { arso: arsoFile({ ...vogel, valid_UTC: "05.01.2027 12:10 UTC" }) });
    expect(await rig.stations()).toMatchObject([
      { id: "si-KUM", observedAt: "2027-01-05T12:00:00Z" },
      { id: "si-VOGEL", observedAt: "2027-01-05T12:10:00Z" },
    ]);
  });

  it("reads UTC in summer, a one-digit hour, degrees and the unrounded interval mean", async () => {
    const station = {
      ...vogel,
      valid: "01.07.2026 9:30 CEST",
      valid_UTC: "01.07.2026 7:30 UTC",
      ffavg_val: 1.72,
      ffavg_val_kmh: 6,
      ff_val: 4,
      ffmax_val: "",
      dd_val: 180,
      ddavg_shortText: "S",
    };
    expect(await (await collected("arso", { arso: arsoFile(station) })).stations()).toMatchObject([
      { speed: 6.2, gust: null, dirDeg: 10, observedAt: "2026-07-01T07:30:00Z" },
    ]);
  });

  it("refuses a file that was cut off inside a number", async () => {
    const whole = arsoFile({ ...vogel, ffavg_val: 12.5 });
    const rig = await collected("arso", { arso: whole.slice(0, whole.indexOf("2.5</ffavg")) });
    expect(await rig.stations()).toEqual([]);
    expect((await rig.health("arso"))?.lastError?.message).toBe("The reply is garbled.");
  });
});

it("every spelling of an instant gives that instant", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000_000 }), (minutes) => {
      const plain = new Date(minutes * 60_000).toISOString().slice(0, 16);
      for (const ending of ["+00:00", ":00", ":00Z", ":00+0000", ":00.000+00:00"]) {
        expect(isoTime.parse(plain + ending)).toBe(minutes * 60_000);
      }
    }),
  );
});

it("no damage to any reply crashes the collector or loses a station", async () => {
  const good = {
    ...SWISS,
    ...slfReplies(SLF_SITES, [slfRow]),
    ...AUSTRIA,
    ...aemetHourlyReplies({ fint: "2027-01-05T11:00:00", vv: 5 }),
    ...aemetTenMinuteReplies({ Fecha: "2027-01-05T12:00:00Z", VV10m: 5 }),
    ...GALICIA,
    arso: arsoFile(vogel),
  };
  const rig = await collected("all", good);
  const ids = (await rig.stations()).map(({ id }) => id);
  expect(ids).toHaveLength(7);
  const junk = fc.oneof(
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.constantFrom("9e99", "\\u0000", "-"),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(4), junk, async (place, cut, inserted) => {
      const damaged = Object.entries(good).map(([name, reply]) => {
        const text = `${reply}`;
        const at = place % text.length;
        return [name, text.slice(0, at) + inserted + text.slice(at + cut)];
      });
      await rig.after(24 * 60, Object.fromEntries(damaged));
      expect((await rig.stations()).map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
      expect(rig.log.filter((line) => /stored|collection failed/.test(line))).toEqual([]);
    }),
    { numRuns: 25 },
  );
});
