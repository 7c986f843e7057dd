import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { boundsContain } from "../geo/bounds";
import { MINUTE_MS } from "../time/durations";
import { isStale, strengthOf, towardDeg, trendOf } from "./conditions";
import { checkGusts } from "./gustWatch";
import { recentReadings, speedAxis, unbrokenRuns, windRose } from "./history";
import { boxAround, boxCovers, boxOfPoints, providersIn, wholeDegrees } from "./requestBox";
import { changedStations, listStations, nearestStation } from "./stationList";
import { stationAt } from "./testing/stations";
import { thinStations } from "./thinning";

const NOW = Date.parse("2027-01-05T12:00:00Z");
const HERE = { lat: 46.5, lon: 8.5 };
const ago = (minutes) => new Date(NOW - minutes * MINUTE_MS).toISOString();
const station = (fields = {}) => stationAt(NOW, fields);
const ids = (stations) => stations.map((each) => (each.station ?? each).id);
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

describe("a reading", () => {
  it("is stale exactly when it is older than 30 minutes", () => {
    expect(isStale(station({ observedAt: ago(30) }), NOW)).toBe(false);
    fc.assert(
      fc.property(fc.integer({ min: -1e7, max: 1e7 }), (ms) => {
        expect(isStale(station(), NOW + ms)).toBe(ms > 30 * MINUTE_MS);
      }),
    );
  });

  it("points downwind, and nowhere in a calm or without a vane", () => {
    expect(towardDeg(station({ dirDeg: 270 }))).toBe(90);
    expect(towardDeg(station({ dirDeg: 0, speed: 0 }))).toBeNull();
    expect(towardDeg(station({ dirDeg: null }))).toBeNull();
  });

  it("is stronger for rough gusts", () => {
    expect(strengthOf(station({ speed: 8, gust: 12 }))).toBe("light");
    expect(strengthOf(station({ speed: 8, gust: 48 }))).toBe("strong");
    expect(strengthOf(station({ speed: 60, gust: null }))).toBe("severe");
  });

  it.each([
    [[10, 10, 10, 18, 20], "rising"],
    [[20, 20, 20, 12, 10], "falling"],
    [[40, 40, 40, 45, 45], "steady"],
    [[10, 30], null],
  ])("after %j is %s", (speeds, trend) => {
    const recent = speeds.map((speed, index) => [(speeds.length - 1 - index) * 10, speed, null]);
    expect(trendOf(station({ recent }))).toBe(trend);
  });
});

describe("the box asked for", () => {
  it("is whole degrees that hold the pilot, the same anywhere in a cell", () => {
    fc.assert(
      fc.property(degrees(89), degrees(179), (lat, lon) => {
        const middle = { lat: Math.floor(lat) + 0.5, lon: Math.floor(lon) + 0.5 };
        const box = boxAround({ lat, lon });
        expect(box.join()).toBe(boxAround(middle).join());
        expect(box.every(Number.isInteger) && boundsContain(box, { lat, lon })).toBe(true);
        const cell = boxOfPoints([{ lat, lon }]);
        expect(cell && boxCovers(box, cell) && wholeDegrees(cell).join() === cell.join()).toBe(
          true,
        );
      }),
    );
  });

  it("is rounded outward, stays on the globe, and knows its providers", () => {
    expect(wholeDegrees([-8.2, 42.1, -7.9, 42.2])).toEqual([-9, 42, -7, 43]);
    expect(wholeDegrees([-200, -95, 190.5, 91])).toEqual([-180, -90, 180, 90]);
    expect(providersIn([-9, 42, -7, 43])).toEqual(["aemet", "meteogalicia"]);
    expect(providersIn([100, 0, 101, 1])).toEqual([]);
  });
});

describe("the list", () => {
  const all = [
    station({ id: "ch-FAR", name: "Gütsch, Andermatt", lat: 46.9 }),
    station({ id: "si-URS", name: "Uršlja gora", country: "SI", lon: 15 }),
    station({ id: "at-1", name: "ST. POELTEN", country: "AT", lon: 15.6 }),
    station({ id: "ch-NEAR", name: "Zermatt", lat: 46.51 }),
  ];
  const list = (options) =>
    listStations(all, { from: HERE, favourites: [], search: "", country: null, ...options });

  it("has favourites apart, and the rest nearest first or by name", () => {
    const { favourites, others } = list({ favourites: ["at-1"] });
    expect([ids(favourites), ids(others)]).toEqual([["at-1"], ["ch-NEAR", "ch-FAR", "si-URS"]]);
    expect(ids(list({ from: null }).others)).toEqual(["ch-FAR", "at-1", "si-URS", "ch-NEAR"]);
    expect(ids(list({ country: "SI" }).others)).toEqual(["si-URS"]);
  });

  it.each([
    ["gutsch", "ch-FAR"],
    [" andermatt GUETSCH", "ch-FAR"],
    ["urslja", "si-URS"],
    ["St Pölten", "at-1"],
  ])("finds %j", (search, id) => {
    expect(ids(list({ search }).others)).toEqual([id]);
  });

  it("takes no older or unchanged reading from a reply", () => {
    const known = { "ch-A": station() };
    expect(changedStations(known, [station(), station({ observedAt: ago(10) })])).toEqual([]);
    expect(changedStations(known, [station({ gust: 50 }), station({ id: "ch-B" })])).toHaveLength(
      2,
    );
  });

  it("offers as nearest no tower, no far station, and a silent one only as the last", () => {
    const silent = station({ id: "ch-SILENT", observedAt: ago(600) });
    const unfit = [station({ tower: true }), station({ lat: 47.5 })];
    expect(nearestStation([silent, ...unfit, ...all], HERE, NOW)?.id).toBe("ch-NEAR");
    expect(nearestStation([silent, ...unfit], HERE, NOW)?.id).toBe("ch-SILENT");
    expect(nearestStation(unfit, HERE, NOW)).toBeNull();
  });
});

describe("thinning", () => {
  it("keeps the fresh, then the favourite, then the stronger of close neighbours", () => {
    const close = [
      station({ id: "ch-STALE", gust: 90, observedAt: ago(60) }),
      station({ id: "ch-WEAK", lon: 8.51 }),
      station({ id: "ch-STRONG", lon: 8.52, gust: 60 }),
    ];
    const shown = (zoom, favourites = []) =>
      ids(thinStations(close, favourites, NOW).filter(({ minZoom }) => minZoom <= zoom));
    expect(shown(7)).toEqual(["ch-STRONG"]);
    expect(shown(7, ["ch-WEAK", "ch-STALE"])).toEqual(["ch-WEAK"]);
    expect(shown(12)).toHaveLength(3);
  });

  it("leaves room between the arrows of every zoom", () => {
    fc.assert(
      fc.property(fc.array(degrees(3), { maxLength: 40 }), fc.nat(13), (lons, zoom) => {
        const placed = thinStations(
          lons.map((lon) => station({ lon })),
          [],
          NOW,
        );
        const xs = placed
          .filter(({ minZoom }) => minZoom <= zoom)
          .map((each) => (each.station.lon / 360) * 512 * 2 ** zoom)
          .sort((a, b) => a - b);
        expect(xs.slice(1).every((x, index) => x - (xs[index] ?? 0) > 51.9)).toBe(true);
        expect(xs.length > 0).toBe(lons.length > 0);
      }),
    );
  });
});

describe("history", () => {
  it("breaks the line where the station was silent, but not between hourly readings", () => {
    const history = [300, 240, 20, 10].map((minutes) => station({ observedAt: ago(minutes) }));
    expect(unbrokenRuns(history).map((run) => run.length)).toEqual([2, 2]);
  });

  it("joins both sides of north in one petal, and gives a calm none", () => {
    const readings = [{ dirDeg: 355 }, { dirDeg: 5, gust: 40 }, { dirDeg: 90 }, { speed: 0 }];
    expect(windRose(readings.map(station))).toMatchObject([
      { sector: 0, share: 0.5, strongest: { gust: 40 } },
      { sector: 4, share: 0.25 },
    ]);
  });

  it("has a round axis in the pilot's unit", () => {
    const { levels, topKmh } = speedAxis([station({ gust: 50 })], "kt");
    expect(levels).toEqual([0, 10, 20, 30, 40]);
    expect(topKmh).toBeCloseTo(74.08);
  });

  it("can be read from a station's own record", () => {
    const recent = [
      [10, 5, null],
      [0, 14, 22],
    ];
    expect(recentReadings(station({ recent }))).toEqual([
      { speed: 5, gust: null, dirDeg: null, observedAt: ago(10) },
      { speed: 14, gust: 22, dirDeg: 270, observedAt: ago(0) },
    ]);
  });
});

describe("the gust watch", () => {
  const watch = (warned, stations, minutesLater = 0, favourites = []) =>
    checkGusts(warned, stations, {
      from: HERE,
      now: NOW + minutesLater * MINUTE_MS,
      limitKmh: 30,
      favourites,
    });

  it("warns of near and favourite stations past the limit, and never from a stale one", () => {
    const stations = [
      station({ id: "ch-AT", gust: 30 }),
      station({ id: "ch-NEAR", gust: 31 }),
      station({ id: "ch-NOGUST", speed: 35, gust: null }),
      station({ id: "ch-FAR", gust: 60, lat: 47 }),
      station({ id: "ch-FAV", gust: 50, lat: 47 }),
      station({ id: "ch-STALE", gust: 90, observedAt: ago(31) }),
    ];
    const { due } = watch({}, stations, 0, ["ch-FAV", "ch-STALE"]);
    expect(ids(due)).toEqual(["ch-FAV", "ch-NOGUST", "ch-NEAR"]);
  });

  it("repeats only for a new reading that is much worse or much later", () => {
    const { warned } = watch({}, [station({ gust: 35 })]);
    const again = (minutes, gust) =>
      watch(warned, [station({ gust, observedAt: ago(-minutes) })], minutes).due.length;
    expect([again(0, 35), again(10, 40), again(10, 45), again(30, 35)]).toEqual([0, 0, 1, 1]);
  });
});
