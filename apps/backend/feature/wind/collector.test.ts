import { gunzipSync, gzipSync } from "node:zlib";

import { windReadings } from "@infra/drizzle/schema/wind";
import { describe, expect, it, vi } from "vitest";

import { parseConfig } from "../../config";
import { arsoFile, meteoswissReplies } from "./testing/replies";
import { answer } from "./testing/standIn";
import { START, windRigs } from "./testing/windRig";

const startRig = windRigs();
const swiss = (time: string, speed = 14) => meteoswissReplies(`AAA;${time};270;${speed};40;-;-;-`);
const NOON = swiss("202701051200");
const slovene = (time: string) => ({
  arso: arsoFile({ valid_UTC: `05.01.2027 ${time} UTC`, ffavg_val: 5 }),
});

describe("polling", () => {
  it("polls at start, then each feed at its own pace", async () => {
    const rig = await startRig("meteoswiss,arso", { ...NOON, ...slovene("12:00") });
    await rig.start();
    await vi.waitFor(async () => expect(await rig.stations()).toHaveLength(2), 30_000);
    for (let minute = 0; minute < 20; minute++) await rig.after(1);
    const count = (name) => rig.standIn.requestsFor(name).length;
    expect(["meteoswissSites", "meteoswissValues", "arso", "slfSites"].map(count)).toEqual([
      1, 5, 6, 0,
    ]);
    expect(await rig.health("slf")).toMatchObject({ state: "off", lastSuccessAt: null });
  });

  it("asks conditionally, and takes a 304 as a success", async () => {
    const validators = { ETag: '"v1"', "Last-Modified": "Tue, 05 Jan 2027 12:00:00 GMT" };
    const meteoswissValues = answer(200, `${NOON.meteoswissValues}`, validators);
    const rig = await startRig("meteoswiss", { ...NOON, meteoswissValues });
    await rig.tick();
    await rig.after(5, { meteoswissValues: answer(304) });
    expect(rig.standIn.requestsFor("meteoswissValues")[1]?.headers).toMatchObject({
      "if-none-match": '"v1"',
      "if-modified-since": validators["Last-Modified"],
    });
    expect(await rig.health("meteoswiss")).toMatchObject({
      state: "ok",
      lastSuccessAt: "2027-01-05T12:10:00Z",
    });
  });

  it("backs off while a feed fails, and returns to its pace", async () => {
    const rig = await startRig("arso", { arso: answer(502) });
    const askedAt: number[] = [];
    for (let minute = 0; minute <= 128; minute += 4) {
      await rig.after(minute && 4, minute > 100 ? slovene("12:00") : {});
      if (rig.standIn.requestsFor("arso").length > askedAt.length) askedAt.push(minute);
    }
    expect(askedAt).toEqual([0, 4, 12, 28, 60, 120, 124, 128]);
  });

  it.each(["Retry-After", "ratelimit-reset"])("obeys %s, across a restart too", async (header) => {
    const rig = await startRig("arso", { arso: answer(429, "", { [header]: "1200" }) });
    await rig.tick();
    await rig.stop();
    const restarted = await rig.startInstance("second");
    await restarted.after(19, slovene("12:00"));
    expect(await restarted.stations()).toEqual([]);
    await restarted.after(1);
    expect(await restarted.stations()).toHaveLength(1);
  });

  it("only one instance polls, all serve, and another takes over when it dies", async () => {
    const rig = await startRig("meteoswiss", NOON);
    const second = await rig.startInstance("second");
    await Promise.all([rig.tick(), second.tick()]);
    await Promise.all([rig.tick(), second.tick()]);
    expect(rig.standIn.requestsFor("meteoswissValues")).toHaveLength(1);
    expect(await second.stations()).toHaveLength(1);
    expect(await rig.stations()).toEqual(await second.stations());

    await second.after(10, swiss("202701051210", 20));
    await rig.tick();
    expect(rig.standIn.requestsFor("meteoswissValues")).toHaveLength(2);
    expect((await rig.station("ch-AAA"))?.speed).toBe(20);
  });

  it("refuses an unknown feed name", () => {
    expect(parseConfig({ WIND_FEEDS: " ARSO, slf" }).WIND_FEEDS).toEqual(["arso", "slf"]);
    expect(() => parseConfig({ WIND_FEEDS: "arso,holfuy" })).toThrow(/WIND_FEEDS/);
  });
});

describe("a feed in trouble", () => {
  const bomb = gzipSync(Buffer.alloc(21_000_000));

  it.each([
    ["503", answer(503), /503/],
    ["a redirect", answer(302, "", { Location: "/elsewhere" }), /302/],
    ["a dropped connection", (response) => response.destroy(), /connection/],
    ["a web page", "<html><body>Maintenance</body></html>", /no readable station/],
    ["an empty reply", "", /no readable station/],
    [
      "only dashes",
      meteoswissReplies("AAA;202701051210;-;-;-;-;-;-").meteoswissValues,
      /no usable/,
    ],
    ["a reply past the cap", answer(200, bomb, { "Content-Encoding": "gzip" }), /over 5000000/],
  ])("with %s keeps its reading and harms no other", async (_, meteoswissValues, message) => {
    const rig = await startRig("meteoswiss,arso", { ...NOON, ...slovene("12:00") });
    await rig.tick();
    await rig.after(10, { meteoswissValues, ...slovene("12:10") });
    expect(await rig.stations()).toMatchObject([
      { id: "ch-AAA", speed: 14, observedAt: "2027-01-05T12:00:00Z" },
      { id: "si-VOGEL", observedAt: "2027-01-05T12:10:00Z" },
    ]);
    expect(await rig.health("meteoswiss")).toMatchObject({
      state: "failing",
      lastSuccessAt: START,
      newestObservedAt: "2027-01-05T12:00:00Z",
      lastError: { at: "2027-01-05T12:15:00Z", message: expect.stringMatching(message) },
    });
    expect((await rig.health("arso"))?.state).toBe("ok");
  });

  it("that hangs holds up neither another feed nor the server's stop", async () => {
    const rig = await startRig("meteoswiss,arso", {
      meteoswissSites: () => {},
      ...slovene("12:00"),
    });
    await rig.start();
    await vi.waitFor(async () => expect(await rig.stations()).toHaveLength(1), 30_000);
    await rig.stop();
    expect(await rig.health("meteoswiss")).toMatchObject({ state: "starting", lastError: null });
  });

  it("that stalls in mid-reply times out", async () => {
    const rig = await startRig("arso", { arso: (r) => r.write("<data>") }, { timeoutMs: 50 });
    await rig.tick();
    expect((await rig.health("arso"))?.lastError?.message).toMatch(/in time/);
  });

  it("that answers with the same old data is frozen", async () => {
    const rig = await startRig("meteoswiss", NOON);
    await rig.tick();
    await rig.after(60);
    expect(await rig.health("meteoswiss")).toMatchObject({ state: "frozen", lastError: null });
  });

  it("whose station list fails goes on with the old list", async () => {
    const rig = await startRig("meteoswiss", NOON);
    await rig.tick();
    await rig.after(24 * 60, { ...swiss("202701061200", 20), meteoswissSites: answer(500) });
    expect((await rig.station("ch-AAA"))?.speed).toBe(20);
  });
});

describe("history", () => {
  it("keeps 48 hours, and a silent station's newest reading", async () => {
    const rig = await startRig("meteoswiss,arso", { ...NOON, ...slovene("12:00") });
    await rig.tick();
    await rig.after(47 * 60, swiss("202701071100", 20));
    expect(await rig.get("/wind/ch-AAA/history")).toHaveLength(2);
    await rig.after(90, swiss("202701071230", 25));

    expect(await rig.get("/wind/ch-AAA/history")).toEqual([
      { speed: 20, gust: 40, dirDeg: 270, observedAt: "2027-01-07T11:00:00Z" },
      { speed: 25, gust: 40, dirDeg: 270, observedAt: "2027-01-07T12:30:00Z" },
    ]);
    expect(await rig.get("/wind/ch-AAA/history?hours=1")).toHaveLength(1);
    expect(await rig.db.select().from(windReadings)).toHaveLength(3);
    expect((await rig.station("si-VOGEL"))?.observedAt).toBe("2027-01-05T12:00:00Z");
    expect((await rig.station("ch-AAA"))?.recent).toEqual([
      [90, 20, 40],
      [0, 25, 40],
    ]);
  });
});

describe("GET /wind", () => {
  it("answers with the box's stations, packed, and with 304 until one of them changes", async () => {
    const rig = await startRig("meteoswiss,arso", { ...NOON, ...slovene("12:00") });
    await rig.tick();
    const ask = (headers) => rig.request("/wind?bbox=8,46,9,47", { headers });
    const first = await ask({ "Accept-Encoding": "br, gzip" });
    expect(first.headers.get("Content-Encoding")).toBe("gzip");
    expect(JSON.parse(gunzipSync(await first.arrayBuffer()).toString())).toMatchObject([
      { id: "ch-AAA", country: "CH", lat: 46.65, lon: 8.61, speed: 14, gust: 40, dirDeg: 270 },
    ]);
    expect(await (await ask({ "Accept-Encoding": "gzip;q=0" })).json()).toHaveLength(1);
    expect(await rig.get("/wind?bbox=-1,0,1.5,1")).toEqual([]);

    const conditional = { "If-None-Match": first.headers.get("ETag") };
    await rig.after(10, slovene("12:10"));
    expect((await ask(conditional)).status).toBe(304);
    await rig.after(5, swiss("202701051210"));
    expect((await ask(conditional)).status).toBe(200);
  });

  it.each([
    ["/wind", 400, /west,south,east,north/],
    ["/wind?bbox=1,2,3", 400, /four numbers/],
    ["/wind?bbox=1,,3,4", 400, /four numbers/],
    ["/wind?bbox=a,b,c,d", 400, /four numbers/],
    ["/wind?bbox=9,46,8,47", 400, /West must not/],
    ["/wind?bbox=8,47,9,46", 400, /South must not/],
    ["/wind?bbox=8,46,181,47", 400, /-180 and 180/],
    ["/wind?bbox=8,-91,9,47", 400, /-90 and 90/],
    ["/wind/ch-AAA/history?hours=49", 400, /hours/],
    ["/wind/ch-NONE/history", 404, /no such station/],
  ])("says what is wrong with %s", async (path, status, message) => {
    const reply = await (await startRig("none", {})).request(path);
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { message: expect.stringMatching(message) },
    ]);
  });
});
