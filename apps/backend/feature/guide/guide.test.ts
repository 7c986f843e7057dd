import { makeTask } from "@packages/domain/task/testing/tasks";
import { afterAll, describe, expect, it } from "vitest";

import { glideUpload, PASSWORD, startTestApi } from "../../testing/testApi";

const api = await startTestApi();
afterAll(api.close);
const [a, b] = [await api.register(), await api.register("Pilot B")];

const SHARED = { privacy: "public", guide: true };
const read = async (path, call = api.stranger) => (await call("GET", `/guide/${path}`)).json;
const LISTS = ["feed", "records", "league?season=2026"];

describe("the guide", { timeout: 60_000 }, () => {
  it("holds no private, practice, imported or withheld flight", async () => {
    const madePrivate = glideUpload(604, SHARED);
    for (const upload of [
      glideUpload(600, { guide: true }),
      glideUpload(601, SHARED, true),
      glideUpload(602, { ...SHARED, origin: "imported" }),
      glideUpload(603, { privacy: "public" }),
      madePrivate,
    ]) {
      await a.call("POST", "/flights", upload);
    }
    for (const list of LISTS) expect((await read(list)).items, list).toHaveLength(1);
    await a.call("PATCH", `/flights/${madePrivate.id}`, { privacy: "private" });
    for (const list of LISTS) expect(await read(list, a.call)).toEqual({ items: [], more: false });
    expect((await read("challenges", a.call)).items[0]).toMatchObject({
      pilots: 0,
      completed: false,
    });
  });

  it("ranks by the server's own scores, a page at a time", async () => {
    for (const km of [1, 2, 2.5, 3, 3.5, 4, 4.5]) {
      await a.call("POST", "/flights", glideUpload(km * 100, SHARED));
    }
    await b.call("POST", "/flights", glideUpload(800, { ...SHARED, xc: { points: 999 } }));

    expect((await read("league?season=2026")).items).toEqual([
      { rank: 1, pilot: "Pilot A", flights: 6, points: expect.closeTo(19.5, 0) },
      { rank: 2, pilot: "Pilot B", flights: 1, points: expect.closeTo(8, 0) },
    ]);
    expect((await read("league?season=2026&offset=1")).items).toMatchObject([{ rank: 2 }]);
    for (const empty of [
      "league?season=2025",
      "league?season=2026&league=hikefly",
      "records?class=fai",
    ]) {
      expect((await read(empty)).items).toEqual([]);
    }
    expect(await read("records?limit=1")).toMatchObject({
      items: [{ pilot: "Pilot B" }],
      more: true,
    });
    expect(await read("feed?offset=7")).toMatchObject({
      items: [{ pilot: "Pilot A" }],
      more: false,
    });
    expect((await read("challenges", a.call)).items[0]).toMatchObject({
      pilots: 1,
      completed: false,
    });
    expect((await read("challenges", b.call)).items.slice(0, 2)).toMatchObject([
      { completed: true },
      { completed: false },
    ]);
    expect((await api.stranger("GET", "/guide/feed?limit=5000")).status).toBe(400);
  });

  it("publishes a route without its times, which only its author changes", async () => {
    const task = makeTask();
    const path = `/guide/routes/${task.id}`;
    await a.call("POST", "/guide/routes", task);
    expect((await api.stranger("POST", "/guide/routes", task)).status).toBe(401);
    expect((await api.stranger("DELETE", path)).status).toBe(401);
    expect((await b.call("POST", "/guide/routes", { ...task, name: "Mine" })).status).toBe(403);
    expect((await b.call("DELETE", path)).status).toBe(404);
    expect((await read("routes", b.call)).items).toEqual([
      { task: { ...task, startTime: null }, author: "Pilot A", own: false },
    ]);
    expect((await a.call("DELETE", path)).status).toBe(204);

    await a.call("POST", "/guide/routes", task);
    await a.call("DELETE", "/account", { password: PASSWORD });
    expect((await read("routes")).items).toEqual([]);
  });
});
