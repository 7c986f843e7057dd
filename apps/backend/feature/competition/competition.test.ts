import { randomUUID } from "node:crypto";

import { readTask } from "@packages/domain/task/readTask";
import { isoTime } from "@packages/domain/task/taskDay";
import { makeTask, NOON, ORIGIN, turnpointAt } from "@packages/domain/task/testing/tasks";
import { hasSamples, readSample } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { DAY_MS } from "@packages/domain/time/durations";
import { resultListSchema } from "@packages/types/competition";
import { afterAll, describe, expect, it } from "vitest";

import { PASSWORD, startTestApi } from "../../testing/testApi";
import { createCompetition, textDraft, trackUpload } from "../../testing/testCompetition";

const api = await startTestApi();
afterAll(api.close);
const [director, a, b, c] = await Promise.all(
  ["Director", "Pilot A", "Pilot B", "Pilot C"].map((name) => api.register(name)),
);

const rules = {
  wing: "paraglider",
  nominalDistanceKm: 4,
  minimumDistanceKm: 1,
  nominalTimeHours: 0.1,
};
const track = (legs, startT = NOON) => scriptedTrack(legs, { start: ORIGIN, startT });
const east = (sec, kmh = 36) => ({ sec, kmh });

async function publish(path, changes = {}) {
  const task = makeTask({ id: randomUUID(), anyDay: false, ...changes });
  expect((await director.call("POST", `${path}/tasks`, task)).status).toBe(201);
  const taskPath = `${path}/tasks/${task.id}`;
  const results = async () =>
    resultListSchema.parse((await director.call("GET", `${taskPath}/results`)).json).results;
  return { task, taskPath, results };
}

describe("membership", () => {
  it("creates once, joins by a typed code or a link, and never loses its last organiser", async () => {
    const details = { id: randomUUID() };
    const { code, path } = await createCompetition(director, [], details);
    expect((await createCompetition(director, [], details)).code).toBe(code);
    expect((await a.call("POST", "/competitions", { ...details, name: "Mine" })).status).toBe(409);

    const join = (pilot, code) => pilot.call("POST", "/competitions/join", { code });
    await join(a, ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)}\n`);
    await join(b, `https://example.org/app/join/${code}?from=chat`);
    expect((await join(director, code)).json.organiserIds).toEqual([director.user.id]);
    expect((await a.call("GET", `${path}/members`)).json).toHaveLength(3);

    expect((await director.call("DELETE", `${path}/membership`)).status).toBe(409);
    await director.call("PUT", `${path}/organisers/${a.user.id}`);
    expect((await director.call("DELETE", `${path}/membership`)).status).toBe(204);
    expect((await b.call("GET", "/competitions")).json).toMatchObject([
      { organiserIds: [a.user.id] },
    ]);
    expect((await director.call("GET", path)).status).toBe(404);
  });

  it("keeps every route from outsiders, and the organisers' from pilots", async () => {
    const { path } = await createCompetition(director, [a]);
    const { task, taskPath } = await publish(path);
    const payload = { taskId: task.id, deadline: isoTime(NOON + 1000) };
    const before = (await director.call("GET", path)).json;
    for (const [request, ofPilot] of [
      [["GET", path], 200],
      [["GET", `${path}/members`], 200],
      [["GET", `${path}/messages`], 200],
      [["GET", `${taskPath}/results`], 200],
      [["PUT", `${path}/organisers/${a.user.id}`], 403],
      [["POST", `${path}/tasks`, { ...task, name: "Changed" }], 403],
      [["DELETE", taskPath], 403],
      [["PUT", `${taskPath}/trackless/${director.user.id}`], 403],
      [["POST", `${path}/messages`, textDraft("Land", { urgent: true })], 403],
      [["POST", `${path}/messages`, textDraft("", { kind: "taskReopen", payload })], 403],
      [["DELETE", `${path}/membership`], 204],
      [["POST", `${path}/messages`, textDraft("After leaving")], 404],
    ]) {
      expect((await api.stranger(...request)).status, request.join()).toBe(401);
      expect((await c.call(...request)).status, request.join()).toBe(404);
      expect((await a.call(...request)).status, request.join()).toBe(ofPilot);
    }
    for (const request of [
      ["GET", "/competitions"],
      ["POST", "/competitions", {}],
      ["POST", "/competitions/join", {}],
    ]) {
      expect((await api.stranger(...request)).status).toBe(401);
    }
    expect((await c.call("GET", "/competitions")).json).toEqual([]);

    // An organiser of another competition reaches nothing of this one through their own.
    const own = (await createCompetition(c)).path;
    const reopen = textDraft("", { kind: "taskReopen", payload });
    expect((await c.call("POST", `${own}/tasks`, task)).status).toBe(409);
    expect((await c.call("POST", `${own}/messages`, reopen)).status).toBe(404);
    expect((await c.call("GET", `${own}/tasks/${task.id}/results`)).status).toBe(404);
    expect((await c.call("PUT", `${own}/tasks/${task.id}/trackless/${c.user.id}`)).status).toBe(
      404,
    );
    expect((await c.call("PUT", `${own}/organisers/${a.user.id}`)).status).toBe(404);
    await c.call("DELETE", `${own}/tasks/${task.id}`);
    expect((await director.call("GET", path)).json).toEqual(before);
  });

  it("stops the guessing of codes", async () => {
    const guess = async () =>
      (await c.call("POST", "/competitions/join", { code: "22222222" })).status;
    for (let tries = 0; tries < 20; tries++) expect(await guess()).toBe(404);
    expect(await guess()).toBe(429);
  });

  it("forgets a deleted account's membership, messages and results", async () => {
    const leaver = await api.register();
    const { path } = await createCompetition(director, [leaver]);
    const { taskPath, results } = await publish(path);
    await leaver.call("POST", `${path}/messages`, textDraft("Hello"));
    await leaver.call("PUT", `${taskPath}/trackless/${leaver.user.id}`);
    expect(await results()).toHaveLength(1);
    await leaver.call("DELETE", "/account", { password: PASSWORD });
    expect(await results()).toEqual([]);
    expect((await director.call("GET", `${path}/messages`)).json).toEqual([]);
    expect((await director.call("GET", `${path}/members`)).json).toHaveLength(1);
  });
});

describe("results", { timeout: 60_000 }, () => {
  it("ranks a race, gives the minimum without fixes, and scores again after a reopening", async () => {
    const outsider = await api.register("Outsider");
    const { path } = await createCompetition(director, [a, b], { rules });
    const { task, taskPath, results } = await publish(path, { deadline: isoTime(NOON + 700_000) });
    const upload = (pilot, ...flown) =>
      pilot.call("POST", "/flights", trackUpload(track(...flown), { taskId: task.id }));
    await upload(a, [east(650)]);
    await upload(b, [east(850, 27)]);
    await upload(outsider, [east(500, 50)]);
    await upload(director, [east(500, 50)], NOON + DAY_MS);
    expect((await results()).map(({ pilot }) => pilot)).toEqual(["Pilot A", "Pilot B"]);

    await director.call("PUT", `${taskPath}/trackless/${director.user.id}`);
    expect(await results()).toMatchObject([
      { rank: 1, inGoal: true },
      { rank: 2, inGoal: false, late: true },
      { rank: 3, pilot: "Director", distanceKm: 1 },
    ]);

    const reopen = (t) =>
      director.call(
        "POST",
        `${path}/messages`,
        textDraft("", { kind: "taskReopen", payload: { taskId: task.id, deadline: isoTime(t) } }),
      );
    expect((await reopen(NOON - 1000)).status).toBe(400);
    await reopen(NOON + 900_000);
    expect((await results())[1]).toMatchObject({ pilot: "Pilot B", inGoal: true, late: false });
  });

  it("counts a hike-and-fly board only for the pilot who confirmed it", async () => {
    const { path } = await createCompetition(director, [a, b], { rules });
    const turnpoints = [
      turnpointAt(0, 0, { role: "launch" }),
      turnpointAt(1500, 0, { kind: "landSign", radius: 100 }),
      turnpointAt(3000, 0),
    ];
    const { task, results } = await publish(path, { type: "hikefly", turnpoints });
    const fixes = track([east(900, 6), east(60, 0), east(900, 6)]);
    const inputs = [{ kind: "board", t: NOON + 930_000, index: 1 }];
    await a.call("POST", "/flights", trackUpload(fixes, { taskId: task.id }, "hikefly"));
    await b.call("POST", "/flights", trackUpload(fixes, { taskId: task.id, inputs }, "hikefly"));
    expect(await results()).toMatchObject([
      { pilot: "Pilot B", inGoal: true },
      { pilot: "Pilot A", inGoal: false },
    ]);
  });

  it.skipIf(!hasSamples)("takes a real competition from its task to its result list", async () => {
    const sample = (name) => readSample(`competitions/pg-unungra-2020-t2/${name}`);
    const expected = JSON.parse(sample("expected.json")).pilots;
    const pilots = await Promise.all(expected.map(({ pilot }) => api.register(pilot)));
    const { path } = await createCompetition(director, pilots);
    const taskId = randomUUID();
    const uploads = await Promise.all(
      pilots.map(({ call, user }) => {
        const igcBase64 = sample(`${user.displayName}.igc`).toString("base64");
        return call("POST", "/flights", {
          id: randomUUID(),
          origin: "recorded",
          taskId,
          igcBase64,
        });
      }),
    );
    const flownT = Date.parse(uploads[0].json.startedAt);
    const task = readTask(sample("task.xctsk").toString(), { id: taskId, source: "file" }, flownT);
    const results = await (await publish(path, { ...task, anyDay: false })).results();

    expect(results).toHaveLength(expected.length);
    for (const { pilot, distanceKm, essLocal_recomputed } of expected) {
      const result = results.find((each) => each.pilot === pilot);
      expect(result.inGoal, pilot).toBe(Boolean(essLocal_recomputed));
      expect(Math.abs(result.distanceKm - Math.max(4, distanceKm)), pilot).toBeLessThan(0.5);
    }
    expect(results[0].points.total).toBeGreaterThan(results.at(-1).points.total);
  });
});
