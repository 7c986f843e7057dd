import { randomUUID } from "node:crypto";

import { DAY_MS } from "@packages/domain/time/durations";
import { afterAll, describe, expect, it } from "vitest";

import { startServer } from "../../server";
import { callerOf, livePoint, PASSWORD, photoBytes, startTestApi } from "../../testing/testApi";

const api = await startTestApi();
const second = await startServer(api.services);
afterAll(() => second.close().then(api.close));
const [a, b] = [await api.register(), await api.register("Pilot B")];

async function open(pilot, visibility, fields = {}) {
  const id = randomUUID();
  const { token } = (await pilot.call("PUT", `/live/${id}`, { visibility, ...fields })).json;
  const send = (seqs, change = {}, call = pilot.call) =>
    call("POST", `/live/${id}/points`, { points: seqs.map((seq) => livePoint(id, seq, change)) });
  return { id, token, send };
}
const view = (token, query = "") => api.stranger("GET", `/live/${token}${query}`);
const seqsAt = async (token, query) => (await view(token, query)).json.points.map(({ seq }) => seq);

describe("live tracking", () => {
  it("stores each seq once, keeps a null altitude, and serves only new points", async () => {
    const { id, token, send } = await open(a, "public");
    expect((await send([2, 3, 3])).json).toEqual({ accepted: [2, 3], duplicates: [3] });
    expect((await send([1, 2], { alt: null })).json).toEqual({ accepted: [1], duplicates: [2] });
    expect((await view(token)).json.points).toEqual([
      livePoint(id, 1, { alt: null }),
      livePoint(id, 2),
      livePoint(id, 3),
    ]);
    expect(await seqsAt(token, "?after=2")).toEqual([3]);
    expect((await view(token, "?limit=2")).json.more).toBe(true);
    await a.call("POST", `/live/${id}/end`);
    const [listed] = (await api.stranger("GET", "/live")).json;
    expect(listed).toMatchObject({ token, ended: true, last: { t: livePoint(id, 3).t } });
  });

  it("answers each caller alone when many share a commit, over two instances", async () => {
    const { token, send } = await open(a, "public");
    const callers = [a.call, callerOf(second.url, a.token), b.call];
    const replies = await Promise.all(
      Array.from({ length: 60 }, (_, n) => send([(n >> 2) + 1, (n >> 2) + 2], {}, callers[n % 3])),
    );
    expect(replies.map(({ status }) => status)).toEqual(
      replies.map((_, n) => (n % 3 < 2 ? 200 : 403)),
    );
    const all = Array.from({ length: 16 }, (_, index) => index + 1);
    expect(replies.flatMap(({ json }) => json.accepted ?? []).sort((x, y) => x - y)).toEqual(all);
    expect(await seqsAt(token)).toEqual(all);
  });

  it("lets no other pilot or stranger read or change a private flight", async () => {
    const { id, token, send } = await open(a, "private");
    await send([1]);
    for (const request of [
      ["PUT", `/live/${id}`, { visibility: "public" }],
      ["POST", `/live/${id}/points`, { points: [livePoint(id, 2)] }],
      ["POST", `/live/${id}/end`],
      ["PUT", `/live/${id}/media/${randomUUID()}`, photoBytes()],
    ]) {
      expect((await b.call(...request)).status, request[1]).toBe(403);
      expect((await api.stranger(...request)).status, request[1]).toBe(401);
    }
    expect((await view(id)).status).toBe(404);
    expect(await seqsAt(b.user.privateToken, `?flight=${id}`)).toEqual([]);
    const listed = (await b.call("GET", "/live")).json;
    expect(listed.map((flight) => flight.token)).not.toContain(token);
    expect(listed).toHaveLength(2);
    expect((await view(token)).json).toMatchObject({ ended: false, points: [livePoint(id, 1)] });
  });

  it("has a personal link that works before launch, follows the latest flight and is renewed", async () => {
    const pilot = await api.register("Pilot C");
    const link = pilot.user.privateToken;
    expect((await view(link)).json).toMatchObject({ pilot: "Pilot C", flightId: null, points: [] });
    const today = await open(pilot, "private");
    const openedLate = await open(pilot, "private", { startedAt: "2020-01-01T10:00:00Z" });
    await Promise.all([today.send([1, 2]), openedLate.send([1])]);
    expect(await seqsAt(link, `?flight=${openedLate.id}&after=1`)).toEqual([1, 2]);

    const renewed = (await pilot.call("POST", "/account/link")).json.privateToken;
    expect((await view(link)).status).toBe(404);
    expect(await seqsAt(renewed)).toEqual([1, 2]);
    await pilot.call("POST", "/account/password", { password: PASSWORD, newPassword: "12345678" });
    expect((await today.send([3])).status).toBe(401);
  });

  it.each([
    { seq: 0 },
    { seq: 2 ** 40 },
    { lat: 91 },
    { t: "0000-01-01T00:00:00Z" },
    { flightId: "another" },
    { mediaUrl: "javascript:alert(1)" },
  ])("refuses a point with %o", async (change) => {
    const { token, send } = await open(b, "private");
    expect((await send([1], change)).status).toBe(400);
    expect(await seqsAt(token)).toEqual([]);
  });

  it("serves media from any instance, in ranges, and only under its flight's link", async () => {
    const { id, token, send } = await open(a, "public");
    const photo = photoBytes(300_000);
    const path = `/live/${id}/media/${randomUUID()}`;
    const { mediaUrl } = (await a.call("PUT", path, photo)).json;
    expect((await a.call("PUT", path, photo)).json).toEqual({ mediaUrl });
    expect((await a.call("PUT", path, photoBytes())).status).toBe(409);
    expect((await a.call("PUT", path, Buffer.from("<svg onload=alert(1)>"))).status).toBe(415);
    expect((await a.call("PUT", path, photoBytes(10_000_001))).status).toBe(413);
    await send([1], { mediaUrl });

    const [pin] = (await view(token)).json.points;
    const get = (url, headers) => callerOf(second.url)("GET", url, undefined, headers);
    expect((await get(pin.mediaUrl)).bytes.equals(photo)).toBe(true);
    const part = await get(pin.mediaUrl, { Range: "bytes=131000-270000" });
    expect([part.status, part.bytes.equals(photo.subarray(131_000, 270_001))]).toEqual([206, true]);
    expect((await get(`/live/${b.user.privateToken}${mediaUrl}`)).status).toBe(404);
    await a.call("PUT", `/live/${id}`, { visibility: "private" });
    expect((await get(pin.mediaUrl)).status).toBe(404);
    expect((await get(`/live/${a.user.privateToken}${mediaUrl}`)).status).toBe(200);
  });

  it("expires old tracks", async () => {
    const old = await open(a, "public");
    api.clock.aheadMs = 15 * DAY_MS;
    const recent = await open(a, "public");
    await (await startServer(api.services)).close();
    expect((await view(old.token)).status).toBe(404);
    expect((await old.send([1])).status).toBe(403);
    expect((await view(recent.token)).status).toBe(200);
  });
});
