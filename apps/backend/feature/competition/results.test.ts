import { randomUUID } from "node:crypto";

import { performances } from "@infra/drizzle/schema/competition";
import { readTask } from "@packages/domain/task/readTask";
import { isoTime } from "@packages/domain/task/taskDay";
import { makeTask, NOON, ORIGIN, turnpointAt } from "@packages/domain/task/testing/tasks";
import { hasSamples, readSample } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { DAY_MS } from "@packages/domain/time/durations";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";

import { startTestApi } from "../../testing/testApi";
import {
  createCompetition,
  publishTask,
  textDraft,
  trackUpload,
} from "../../testing/testCompetition";

const api = await startTestApi();
afterAll(api.close);
const [director, a, b] = await Promise.all(
  ["Director", "Pilot A", "Pilot B"].map((name) => api.register(name)),
);

const rules = {
  wing: "paraglider",
  nominalDistanceKm: 4,
  minimumDistanceKm: 1,
  nominalTimeHours: 0.1,
};
const track = (legs, startT = NOON) => scriptedTrack(legs, { start: ORIGIN, startT });
const east = (sec, kmh = 36) => ({ sec, kmh });

const publish = (path, changes) => publishTask(director, path, changes);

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

  it("gives the minimum distance for an upload without fixes, to members only", async () => {
    const { path } = await createCompetition(director, [a], { rules });
    const { task, results } = await publish(path);
    const igcBase64 = Buffer.from("AXXX\r\nHFDTE010626\r\n").toString("base64");
    for (const { call } of [a, b]) {
      const upload = { id: randomUUID(), origin: "recorded", taskId: task.id, igcBase64 };
      expect((await call("POST", "/flights", upload)).status).toBe(400);
    }
    expect(await results()).toMatchObject([{ pilot: "Pilot A", distanceKm: 1 }]);
  });

  it("judges a track as it arrives, and again only when its task changes", async () => {
    const { path } = await createCompetition(director, [a], { rules });
    const { task, taskPath } = await publish(path);
    const stored = () =>
      api.services.database.db.select().from(performances).where(eq(performances.taskId, task.id));
    const inGoal = async () =>
      (await stored()).map(({ performance }) => performance.goalT !== null);
    await a.call("POST", "/flights", trackUpload(track([east(651)]), { taskId: task.id }));
    await expect.poll(inGoal, { timeout: 30_000 }).toEqual([true]);
    const { json } = await a.call("GET", `${taskPath}/results?waitSec=0`);
    expect(json).toMatchObject({ judging: 0, results: [{ inGoal: true }] });

    await publish(path, { ...task, deadline: isoTime(NOON + 200_000) });
    await expect.poll(inGoal, { timeout: 30_000 }).toEqual([false]);
  });

  it("counts a recording made with a copy of the task on its day, and no other", async () => {
    const pilots = await Promise.all(
      ["Copy", "Cleared", "Elsewhere", "No task", "Next day", "Other class"].map(api.register),
    );
    const { path } = await createCompetition(director, pilots, { rules });
    const { task, results } = await publish(path);
    const other = (await publish(path)).task;
    const copy = makeTask({ id: randomUUID(), source: "qr" });
    const elsewhere = { ...copy, turnpoints: copy.turnpoints.with(2, turnpointAt(3000, 300)) };
    const flights = [
      [[copy]],
      [[task, null]],
      [[elsewhere]],
      [[]],
      [[copy], NOON + DAY_MS],
      [[other]],
    ];
    for (const [at, [chosen, startT]] of flights.entries()) {
      const inputs = chosen.map((task) => ({ kind: "task", t: NOON, task }));
      const fields = { inputs, taskId: chosen.at(-1)?.id };
      await pilots[at].call("POST", "/flights", trackUpload(track([east(650)], startT), fields));
    }
    expect(await results()).toMatchObject([
      { pilot: "Cleared", inGoal: true },
      { pilot: "Copy", inGoal: true },
    ]);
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
