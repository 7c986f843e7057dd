import { afterAll, describe, expect, it } from "vitest";

import { glideUpload, livePoint, startTestApi } from "../../testing/testApi";

const api = await startTestApi();
afterAll(api.close);
const [a, b] = [await api.register(), await api.register("Pilot B")];

describe("uploads", () => {
  it("works out the figures itself, keeps one copy, and gives the file back", async () => {
    const inputs = [{ kind: "segmentMark", t: 1, takeoffT: 0, mark: "auto" }];
    const upload = glideUpload(600, { stats: { distance: 999 }, inputs });
    const replies = await Promise.all([1, 2].map(() => a.call("POST", "/flights", upload)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await a.call("POST", "/flights", glideUpload(600))).json.id).toBe(upload.id);

    const { json: list } = await a.call("GET", "/flights");
    expect(list).toHaveLength(1);
    expect(list[0]).toMatchObject({ privacy: "private", guide: false, xc: { kind: "free" } });
    expect(list[0].stats.distance).toBeCloseTo(6, 1);
    expect(list[0].xc.distanceKm).toBeCloseTo(6, 1);
    const { bytes } = await a.call("GET", `/flights/${upload.id}/igc`);
    expect(bytes.toString("base64")).toBe(upload.igcBase64);
    expect((await a.call("GET", `/flights/${upload.id}/inputs`)).json).toEqual(inputs);
  });

  it("lets no other pilot or stranger read or change a private flight", async () => {
    const upload = glideUpload(61);
    const path = `/flights/${upload.id}`;
    const { json: stored } = await a.call("POST", "/flights", upload);
    for (const [request, ofOther, ofStranger] of [
      [["GET", path], 404, 404],
      [["GET", `${path}/igc`], 404, 404],
      [["GET", `${path}/inputs`], 404, 401],
      [["PATCH", path, { privacy: "public" }], 404, 401],
      [["DELETE", path], 404, 401],
      [["POST", "/flights", { ...upload, privacy: "public" }], 403, 401],
      [["PUT", `/live/${upload.id}`, { visibility: "public" }], 403, 401],
      [["GET", "/flights"], 200, 401],
    ]) {
      expect((await b.call(...request)).status, request.join()).toBe(ofOther);
      expect((await api.stranger(...request)).status, request.join()).toBe(ofStranger);
    }
    expect((await b.call("GET", "/flights")).json).toEqual([]);
    expect((await a.call("GET", path)).json).toEqual(stored);

    await a.call("PATCH", path, { privacy: "public" });
    expect((await api.stranger("GET", `${path}/igc`)).status).toBe(200);
    expect((await b.call("GET", `${path}/inputs`)).status).toBe(404);
    expect((await a.call("DELETE", path)).status).toBe(204);
    expect((await a.call("GET", path)).status).toBe(404);
  });

  it("admits only public, recorded flights to the guide", async () => {
    const post = async (sec, fields) =>
      (await a.call("POST", "/flights", glideUpload(sec, { guide: true, ...fields }))).json;
    expect((await post(62, { privacy: "private" })).guide).toBe(false);
    expect((await post(63, { privacy: "public", origin: "imported" })).guide).toBe(false);
    const { id, guide } = await post(64, { privacy: "public" });
    expect(guide).toBe(true);
    expect((await a.call("PATCH", `/flights/${id}`, { privacy: "private" })).json.guide).toBe(
      false,
    );
  });

  it("unlists the live track of a private upload, also when the session opens again", async () => {
    const upload = glideUpload(65);
    const open = () => a.call("PUT", `/live/${upload.id}`, { visibility: "public" });
    const { token } = (await open()).json;
    await a.call("POST", `/live/${upload.id}/points`, { points: [livePoint(upload.id, 1)] });
    expect((await api.stranger("GET", "/live")).json).toHaveLength(1);
    expect((await b.call("POST", "/flights", upload)).status).toBe(403);
    await a.call("POST", "/flights", upload);
    expect((await open()).json.token).toBe(a.user.privateToken);
    expect((await api.stranger("GET", "/live")).json).toEqual([]);
    expect((await api.stranger("GET", `/live/${token}`)).status).toBe(404);
  });

  it.each([
    [glideUpload(66, {}, true), 400, "practice"],
    [glideUpload(66, { igcBase64: btoa("a shopping list") }), 400, "not an IGC file"],
    [glideUpload(66, { id: "7" }), 400, "id:"],
    [Buffer.from("{"), 400, "not JSON"],
    [Buffer.alloc(30_000_001), 413, "over 30000000 bytes"],
  ])("refuses bad upload %#, naming the cause", async (body, status, cause) => {
    const reply = await a.call("POST", "/flights", body);
    expect([reply.status, reply.json.message]).toEqual([status, expect.stringContaining(cause)]);
  });
});
