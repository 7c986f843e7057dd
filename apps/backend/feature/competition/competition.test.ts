import { randomUUID } from "node:crypto";

import { isoTime } from "@packages/domain/task/taskDay";
import { NOON } from "@packages/domain/task/testing/tasks";
import { afterAll, describe, expect, it } from "vitest";

import { PASSWORD, startTestApi } from "../../testing/testApi";
import { createCompetition, publishTask, textDraft } from "../../testing/testCompetition";

const api = await startTestApi();
afterAll(api.close);
const [director, a, b, c] = await Promise.all(
  ["Director", "Pilot A", "Pilot B", "Pilot C"].map((name) => api.register(name)),
);

const publish = (path, changes) => publishTask(director, path, changes);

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
      [["GET", `${path}/members/${director.user.id}/live`], 200],
      [["PUT", `${path}/organisers/${a.user.id}`], 403],
      [["DELETE", `${path}/members/${a.user.id}`], 403],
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

  it("removes a pilot, whom the old code does not let back in", async () => {
    const { code, path } = await createCompetition(director, [a, b]);
    const remove = async ({ user }) =>
      (await director.call("DELETE", `${path}/members/${user.id}`)).status;
    expect([await remove(director), await remove(c), await remove(a)]).toEqual([409, 404, 204]);
    expect((await a.call("GET", `${path}/messages`)).status).toBe(404);
    expect((await a.call("POST", "/competitions/join", { code })).status).toBe(404);
    const renewed = (await b.call("GET", path)).json;
    expect((await a.call("POST", "/competitions/join", renewed)).status).toBe(200);
  });

  it("passes to the longest-standing member when the only organiser deletes their account", async () => {
    const leaver = await api.register();
    const { path } = await createCompetition(leaver, [b, a]);
    await leaver.call("DELETE", "/account", { password: PASSWORD });
    const organisers = async () => (await a.call("GET", path)).json.organiserIds;
    await expect.poll(organisers, { timeout: 20_000 }).toEqual([b.user.id]);
  });

  it("gives the link of a member's live flight only when it is public", async () => {
    const { path } = await createCompetition(director, [a]);
    const open = (pilot, visibility) => pilot.call("PUT", `/live/${randomUUID()}`, { visibility });
    const linkOf = async ({ user }) =>
      (await director.call("GET", `${path}/members/${user.id}/live`)).json;
    await open(a, "private");
    await open(b, "public");
    expect([await linkOf(a), await linkOf(b)]).toEqual([{ token: null }, { token: null }]);
    const { token } = (await open(a, "public")).json;
    expect(await linkOf(a)).toEqual({ token });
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
