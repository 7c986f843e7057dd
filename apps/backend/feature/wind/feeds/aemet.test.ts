import { UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";

import { aemetEnvelope, aemetHourlyReplies, aemetTenMinuteReplies } from "../testing/replies";
import { answer, PATHS } from "../testing/standIn";
import { windRigs } from "../testing/windRig";

const startRig = windRigs();
const ELEVEN = { fint: "2027-01-05T11:00:00+0000", vv: 5, vmax: 10, dv: 90 };

async function collected(replies, env = {}) {
  const rig = await startRig("aemet", replies, { env });
  await rig.tick();
  return rig;
}

describe("AEMET's data", () => {
  it("decodes ISO-8859-15 by the header, and collapses doubled spaces", async () => {
    const replies = aemetHourlyReplies({ ...ELEVEN, ubi: "A CORUÑA  ¦" });
    const rig = await collected({
      ...replies,
      // Byte A6 is a broken bar in Latin-1 and Š in ISO-8859-15.
      aemetHourlyData: answer(200, Buffer.from(`${replies.aemetHourlyData}`, "latin1"), {
        "Content-Type": "text/plain;charset=ISO-8859-15",
      }),
    });
    expect((await rig.station("es-9724X"))?.name).toBe("A CORUÑA Š");
  });

  it("takes the newest row with wind, a time without offset, north as 360 and the Canaries", async () => {
    const rig = await collected(
      aemetHourlyReplies(
        { fint: "2027-01-05T12:00:00" },
        { fint: "2027-01-05T11:00:00", vv: 2, dv: 360 },
        { idema: "C430E", lat: 28.3, lon: -16.5, fint: ELEVEN.fint, vvu: 10, vmaxu: 20, dvu: 45 },
        { idema: "0001", fint: ELEVEN.fint },
      ),
    );
    expect(await rig.stations()).toMatchObject([
      { id: "es-9724X", speed: 7.2, gust: null, dirDeg: 0, observedAt: "2027-01-05T11:00:00Z" },
      { id: "es-C430E", lon: -16.5, speed: 36, gust: 72, dirDeg: 45 },
    ]);
  });

  it("prefers the 10-minute route, and drops its values of bad quality", async () => {
    const noon = {
      Fecha: "2027-01-05T13:00:00+01:00",
      VV10m: 3,
      VMAX10m: 5,
      DV10m: 200,
      QDV10m: 3,
    };
    const rig = await collected({
      ...aemetHourlyReplies(ELEVEN),
      ...aemetTenMinuteReplies(noon, { ...noon, IDEMA: "BAD", QVV10m: 4 }),
    });
    await rig.after(20, aemetHourlyReplies({ ...ELEVEN, fint: "2027-01-05T12:00:00+0000" }));
    expect(await rig.stations()).toMatchObject([
      { lat: 41.87, lon: 0.75, speed: 10.8, gust: 18, dirDeg: null, intervalMin: 10 },
    ]);
  });

  it("keeps to the hourly route while the 10-minute one answers 429, and asks it rarely", async () => {
    const rig = await collected({ ...aemetHourlyReplies(ELEVEN), aemetTenMinute: answer(429) });
    for (let step = 0; step < 72; step++) await rig.after(20);
    expect(rig.standIn.requestsFor("aemetHourly")).toHaveLength(73);
    expect(rig.standIn.requestsFor("aemetTenMinute").length).toBeLessThan(10);
    expect((await rig.station("es-9724X"))?.speed).toBe(18);
  });
});

describe("AEMET's key", () => {
  it("goes in a header of the first request only", async () => {
    const { standIn } = await collected(aemetHourlyReplies(ELEVEN));
    const [first] = standIn.requestsFor("aemetHourly");
    expect([first?.headers.api_key, first?.url.search]).toEqual(["secret-key", ""]);
    expect(standIn.requestsFor("aemetHourlyData")[0]?.headers).not.toHaveProperty("api_key");
  });

  it.each([
    ["keyMissing", "", "AEMET_API_KEY is not set."],
    [
      "keyExpired",
      new UnsecuredJWT().setExpirationTime(new Date("2026-12-24")).encode(),
      "AEMET_API_KEY expired on 2026-12-24.",
    ],
  ])("is reported as %s without asking AEMET", async (state, AEMET_API_KEY, message) => {
    const rig = await collected(aemetHourlyReplies(ELEVEN), { AEMET_API_KEY });
    expect(await rig.health("aemet")).toMatchObject({ state, lastError: { message } });
    expect(rig.standIn.requestsFor("aemetHourly")).toEqual([]);
  });

  it("stays out of the log when it is no valid header", async () => {
    const rig = await collected({}, { AEMET_API_KEY: "secret\nkey" });
    expect(rig.log).toHaveLength(2);
    expect(JSON.stringify([rig.log, await rig.get("/wind/feeds")])).not.toContain("secret");
  });
});

describe("AEMET's failures", () => {
  const body = (estado) => JSON.stringify({ descripcion: "secret-key", estado });

  it.each([
    ["an empty 200", { aemetHourly: "" }, "keyMissing", /no key/],
    ["404 inside a 200", { aemetHourly: body(404) }, "failing", /no data/],
    ["401", { aemetHourly: answer(401, body(401)) }, "keyExpired", /wrong or expired/],
    ["401 inside a 200", { aemetHourly: body(401) }, "keyExpired", /wrong or expired/],
    ["429", { aemetHourly: answer(429, body(429)) }, "failing", /too many/],
    ["an HTML 404", { aemetHourly: answer(404, "<html>") }, "failing", /404/],
    ["an outage at step 1", { aemetHourly: answer(503) }, "failing", /503/],
    ["an outage at step 2", { aemetHourlyData: answer(500) }, "failing", /500/],
    ["a dropped step 2", { aemetHourlyData: (r) => r.destroy() }, "failing", /connection/],
    ["an expired data address", { aemetHourlyData: body(404) }, "failing", /garbled/],
  ])("%s is named, and keeps the last reading", async (_, replies, state, message) => {
    const rig = await collected(aemetHourlyReplies(ELEVEN));
    await rig.after(20, replies);
    const health = await rig.health("aemet");
    expect(health).toMatchObject({ state, lastError: { message: expect.stringMatching(message) } });
    expect((await rig.station("es-9724X"))?.speed).toBe(18);
    expect(JSON.stringify([health, rig.log])).not.toContain("secret-key");
  });

  it("reads a data address on the configured origin, and on no other", async () => {
    const rig = await startRig("aemet", aemetHourlyReplies(ELEVEN));
    const address = `${rig.standIn.origin}${PATHS.aemetHourlyData}`;
    await rig.after(0, { aemetHourly: aemetEnvelope(address.replace("127.0.0.1", "localhost")) });
    expect((await rig.health("aemet"))?.lastError?.message).toMatch(/another host/);
    expect(rig.standIn.requestsFor("aemetHourlyData")).toEqual([]);

    await rig.after(20, { aemetHourly: aemetEnvelope(address) });
    expect(await rig.health("aemet")).toMatchObject({ state: "ok" });
  });
});
