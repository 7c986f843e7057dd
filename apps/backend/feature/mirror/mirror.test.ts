import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { createApp } from "../../app";
import { livePoint, PASSWORD } from "../../testing/testApi";
import { createTestServices } from "../../testing/testServices";
import { createMirror } from ".";

let packets = [];
let answer = () => "OK";
const standIn = createServer((request, reply) => {
  const query = Object.fromEntries(new URL(request.url, "http://localhost").searchParams);
  if (query.op === "login") return reply.end(query.pass === "p&ss" ? "11401" : "0");
  packets.push(query);
  const text = answer(query);
  return text ? reply.end(text) : request.socket.destroy();
}).listen(0, "127.0.0.1");
await once(standIn, "listening");

let aheadMs = 0;
const MIRROR_URL = `http://127.0.0.1:${standIn.address().port}`;
const base = await createTestServices({ MIRROR_URL, MIRROR_USER: "club", MIRROR_PASSWORD: "p&ss" });
const services = { ...base, now: () => Date.now() + aheadMs };
const app = await createApp(services);
afterAll(() => Promise.all([standIn.close(), app.stop().then(base.close)]));

async function call(method, path, body, token) {
  const headers = { "Content-Type": "application/json", Authorization: `Bearer ${token}` };
  return app.routes.request(path, { method, body: JSON.stringify(body), headers });
}
const details = { email: "a@example.org", password: PASSWORD, displayName: "Pilot A&B" };
const { token } = await (await call("POST", "/auth/register", details)).json();

async function fly(visibility) {
  const id = randomUUID();
  const show = (visibility) => call("PUT", `/live/${id}`, { visibility }, token);
  await show(visibility);
  return {
    show,
    send: (seq, change) =>
      call("POST", `/live/${id}/points`, { points: [livePoint(id, seq, change)] }, token),
    end: () => call("POST", `/live/${id}/end`, {}, token),
  };
}

/** Two fresh instances each time, so nothing is remembered but what is stored. */
function forward(config = {}) {
  aheadMs += 600_000;
  const changed = { ...services, config: { ...services.config, ...config } };
  return Promise.all([1, 2].map(() => createMirror(changed).forwardDue()));
}
const kinds = () => packets.map(({ leolive, pid }) => `${leolive}:${pid}`);

beforeEach(() => {
  packets = [];
  answer = () => "OK";
});

describe("the mirror", () => {
  it("does not exist by default", () => {
    expect(createMirror({ ...services, config: { MIRROR_URL: undefined } })).toBeNull();
  });

  it("forwards a public flight in order, with no altitude where there is none", async () => {
    const flight = await fly("public");
    await (await fly("private")).send(1);
    await flight.send(2, { alt: null });
    await forward();
    expect(packets).toEqual([]);
    await flight.send(1);
    await flight.send(3, { mediaUrl: `/media/${randomUUID()}.jpg` });
    await flight.end();
    await forward();

    expect(kinds()).toEqual(["2:1", "4:2", "4:3", "3:4"]);
    const [start, first, second] = packets;
    expect(start).toMatchObject({ user: "club", pass: "p&ss", vname: "Pilot A&B" });
    expect([start.sid & 0xffffff, start.sid >>> 31]).toEqual([11401, 1]);
    expect(first).toMatchObject({ sid: start.sid, lat: "46.80010", alt: "2450", tm: "1748772001" });
    expect(second).toMatchObject({ sog: "40", cog: "0" });
    expect(second).not.toHaveProperty("alt");
  });

  it("keeps its queue while the service is dead, and drops only a refused point", async () => {
    const flight = await fly("public");
    answer = ({ leolive }) => leolive === "2" && "OK";
    await flight.send(1);
    await forward();
    expect((await flight.send(2)).status).toBe(200);
    await flight.send(3, { alt: null });
    answer = ({ pid }) => (pid === "2" ? "NOK : bad point" : "OK");
    await forward({ MIRROR_NULL_ALTITUDE: "skip" });
    expect(kinds()).toEqual(["2:1", "4:2", "4:2", "4:3"]);

    await flight.send(4);
    await flight.show("private");
    await forward();
    expect(kinds().slice(4)).toEqual(["3:4"]);
  });

  it("gives a flight up when the account is refused", async () => {
    await (await fly("public")).send(1);
    await forward({ MIRROR_PASSWORD: "wrong" });
    await forward();
    expect(packets).toEqual([]);
  });
});
