import { isoTime } from "@packages/domain/task/taskDay";
import { makeTask, NOON } from "@packages/domain/task/testing/tasks";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";

import { callerOf, PASSWORD, startTestApi } from "../../testing/testApi";
import { connectMessenger, createCompetition, textDraft } from "../../testing/testCompetition";
import { testPostgresUrl } from "../../testing/testServices";

const api = await startTestApi();
afterAll(api.close);

const SOON = { timeout: 20_000 };
const connect = (pilot, known) => connectMessenger(api.url, pilot.token, known);

async function gather() {
  const [director, a, b] = await Promise.all([api.register(), api.register(), api.register()]);
  return { director, a, b, ...(await createCompetition(director, [a, b])) };
}

describe("the messenger", { timeout: 60_000 }, () => {
  it("gives a client that is cut off during 100 messages each once and in order", async () => {
    const { director, a, b, id, path } = await gather();
    const received = [];
    const writing = Promise.all(
      [director, b].map(async ({ call }) => {
        for (let n = 0; n < 50; n++) await call("POST", `${path}/messages`, textDraft(`${n}`));
      }),
    );
    while (received.length < 100) {
      const client = await connect(a, [{ id, revision: 1, after: received.at(-1) ?? 0 }]);
      await expect.poll(() => client.messages().length, SOON).toBeGreaterThan(0);
      client.socket.terminate();
      received.push(
        ...client
          .messages()
          .slice(0, 30)
          .map((message) => message.id),
      );
    }
    await writing;
    expect(received).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  });

  it("names the five events, stores a repeat once, and refuses a pilot's siren", async () => {
    const { director, a, b, id: competitionId, path } = await gather();
    const task = makeTask({ anyDay: false });
    await director.call("POST", `${path}/tasks`, task);
    const [fromDirector, fromPilot, reader] = await Promise.all(
      [director, a, b].map((each) => connect(each)),
    );
    const deadline = isoTime(NOON + 5000);
    const forOrganisers = [
      textDraft("Land now", { urgent: true }),
      textDraft("", { kind: "taskReopen", payload: { taskId: task.id, deadline } }),
    ];
    const place = { lat: 46.5, lon: 8, t: deadline };
    const forAll = [
      textDraft("<b>Zoë</b>\n'; --"),
      textDraft("", { kind: "driverCard", payload: { name: "Driver", vehicle: "Van", seats: 7 } }),
      textDraft("", { kind: "location", payload: place }),
    ];
    const post = (client, drafts) => {
      for (const draft of drafts) client.send({ event: "post", competitionId, draft });
      return client.drained();
    };
    await post(fromPilot, [...forAll, ...forOrganisers, textDraft("\0"), ...forAll]);
    await post(fromDirector, forOrganisers);
    await reader.drained();

    expect(fromPilot.frames.filter(({ event }) => event === "refused")).toHaveLength(3);
    const events = reader.frames.filter((frame) => frame.message).map(({ event }) => event);
    expect(events).toEqual(["message", "driverCard", "location", "urgent", "taskReopen"]);
    expect(reader.messages()).toMatchObject([...forAll, ...forOrganisers]);
    expect(reader.frames.findLast((frame) => frame.competition).competition.tasks).toMatchObject([
      { deadline },
    ]);
  });

  it("shows a safety report to the organisers and its author alone", async () => {
    const { director, a, b, path } = await gather();
    const payload = { lat: 46.5, lon: 8, t: isoTime(NOON), safety: "noMovement" };
    await a.call("POST", `${path}/messages`, textDraft("", { kind: "location", payload }));
    for (const [reader, count] of [
      [director, 1],
      [a, 1],
      [b, 0],
    ]) {
      expect((await connect(reader)).messages()).toHaveLength(count);
      expect((await reader.call("GET", `${path}/messages`)).json).toHaveLength(count);
    }
  });

  it("sends nothing to an outsider, a member who left, or a revoked token", async () => {
    const { director, a, b, id, path } = await gather();
    const outsider = await connect(await api.register(), [{ id, revision: 0, after: 0 }]);
    const [leaver, revoked] = [await connect(a), await connect(b)];
    await a.call("DELETE", `${path}/membership`);
    await b.call("POST", "/account/password", { password: PASSWORD, newPassword: "another one 8" });
    outsider.send({ event: "post", competitionId: id, draft: textDraft("Let me in") });
    await director.call("POST", `${path}/messages`, textDraft("Private"));

    await Promise.all([outsider.drained(), leaver.drained()]);
    expect(outsider.frames.map(({ event }) => event)).toEqual([
      "left",
      "caughtUp",
      "refused",
      "caughtUp",
    ]);
    expect(leaver.frames).toContainEqual({ event: "left", competitionId: id });
    expect(await revoked.closed).toBe(4401);
    expect([...leaver.messages(), ...revoked.messages()]).toEqual([]);
    expect(await (await connect({ token: "none" })).closed).toBe(4401);
    leaver.socket.send("not JSON");
    expect(await leaver.closed).toBe(4400);
  });

  it.skipIf(!testPostgresUrl)("crosses two instances, which share one rate limit", async () => {
    const other = await startTestApi({ DATABASE_URL: api.services.config.DATABASE_URL });
    onTestFinished(other.close);
    const { director, a, path } = await gather();
    const reader = await connectMessenger(other.url, a.token);
    const post = (call) => call("POST", `${path}/messages`, textDraft("Across"));
    await post(director.call);
    await expect.poll(reader.messages, SOON).toMatchObject([{ body: "Across" }]);

    const calls = [director.call, callerOf(other.url, director.token)];
    const replies = await Promise.all(Array.from({ length: 125 }, (_, n) => post(calls[n % 2])));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(6);
    await reader.drained();
    expect(reader.messages().map(({ id }) => id)).toEqual(
      Array.from({ length: 120 }, (_, n) => n + 1),
    );
  });
});
