import { randomUUID } from "node:crypto";

import { startServer } from "@apps/backend/server";
import { photoBytes, startTestApi } from "@apps/backend/testing/testApi";
import { runTracker, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import axios, { AxiosError } from "axios";
import fc from "fast-check";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";

import { api } from "@/api/client";
import { database } from "@/db/database";
import { flightRepository } from "@/repositories/flightRepository";
import { liveQueueRepository } from "@/repositories/liveQueueRepository";
import { uploadRepository } from "@/repositories/uploadRepository";
import { openTestDatabase } from "@/testing/testDatabase";
import { downloadFlights, sendUploads } from "./flightTransfers";
import { createLiveFeed } from "./liveFeed";
import { sendNextMedia, sendPositions } from "./sendLive";

vi.mock("@/platform/pauseForScreen", () => ({ pauseForScreen: async () => {} }));

const backend = await startTestApi();
afterAll(backend.close);
const [pilot, other] = [await backend.register(), await backend.register("Pilot B")];
const credentialsOf = ({ user, token }, server = backend.url) => ({
  server,
  userId: user.id,
  token,
});
const credentials = credentialsOf(pilot);
const user = { ...pilot.user, liveDefault: "public" };

const http = axios.getAdapter("http");
let faults = [];
api.defaults.adapter = async (request) => {
  const fault = faults.shift();
  if (fault === "requestLost") throw new AxiosError("lost", "ERR_NETWORK", request);
  const reply = await http(request);
  if (fault === "replyLost") throw new AxiosError("lost", "ERR_NETWORK", request);
  return reply;
};

let phone;
beforeEach(async () => {
  faults = [];
  phone = await openTestDatabase();
});

function flightOf(legs, options) {
  const fixes = scriptedTrack(legs, options);
  const { states } = runTracker(fixes);
  const flight = {
    id: randomUUID(),
    kind: "flight",
    origin: "recorded",
    state: "recording",
    startedAt: fixes[0].t,
    endedAt: null,
    taskId: null,
    title: "",
  };
  const moment = (index) => ({ flight, tracker: states.at(index), user });
  async function fly(feed, from = 0, to = fixes.length) {
    let status;
    for (let index = from; index < to; index++)
      status = await feed.advance(moment(index), fixes[index]);
    return status;
  }
  async function onServer() {
    const { token } = await liveQueueRepository.session(flight.id);
    return (await backend.stranger("GET", `/live/${token}`)).json;
  }
  return { flight, fixes, moment, fly, onServer };
}

const GLIDE = { sec: 40, kmh: 36, climbMs: -1 };
const STAND = { sec: 60, kmh: 0 };
const THERMAL = { sec: 120, kmh: 36, climbMs: 2, turnDegS: 18 };
const timesOf = (points) => points.map(({ t }) => new Date(t).getTime());

describe("the live queue", () => {
  it("stores every seq once, in order, through lost requests, lost replies and restarts", async () => {
    const mishap = fc.constantFrom(
      "none",
      "requestLost",
      "replyLost",
      "phoneRestart",
      "serverRestart",
    );
    await fc.assert(
      fc.asyncProperty(fc.array(mishap, { minLength: 20, maxLength: 20 }), async (mishaps) => {
        const { fixes, fly, onServer } = flightOf([{ ...GLIDE, sec: 100 }]);
        let feed = createLiveFeed();
        let server = await startServer(backend.services);
        const send = () => sendPositions(credentialsOf(pilot, server.url));
        for (const [turn, happening] of mishaps.entries()) {
          await fly(feed, turn * 5, turn * 5 + 5);
          faults = [happening];
          const sending = send().catch(() => {});
          if (happening === "serverRestart") {
            await server.close();
            server = await startServer(backend.services);
          }
          await sending;
          if (happening === "phoneRestart") {
            phone = await openTestDatabase(phone.sqlite.export());
            feed = createLiveFeed();
          }
        }
        await fly(feed, 100);
        await feed.closeAllBut(null);
        faults = [];
        await send();
        await server.close();

        const { points, ended } = await onServer();
        expect(points.map(({ seq }) => seq)).toEqual(fixes.map((_, index) => index + 1));
        expect(timesOf(points)).toEqual(timesOf(fixes));
        expect([ended, await liveQueueRepository.unfinished(user.id)]).toEqual([true, []]);
      }),
      { numRuns: 4 },
    );
  });

  it("keeps the points that a full disk refuses, and sends a backlog in growing calls", async () => {
    const { fixes, fly, moment, onServer } = flightOf([{ ...GLIDE, sec: 199 }]);
    const feed = createLiveFeed();
    await fly(feed, 0, 10);
    const full = vi.spyOn(phone, "runAsync").mockRejectedValue(new Error("disk is full"));
    await expect(feed.advance(moment(10), fixes[10])).rejects.toThrow("full");
    full.mockRestore();
    await fly(feed, 11);
    const post = vi.spyOn(api, "post");
    await sendPositions(credentials);
    expect(post.mock.calls.slice(0, 3).map(([, { points }]) => points.length)).toEqual([
      25, 50, 100,
    ]);
    expect(timesOf((await onServer()).points)).toEqual(timesOf(fixes));
  });

  it("holds after landing, publishes all when flight shows again, and never the way home", async () => {
    const legs = [GLIDE, STAND, THERMAL, STAND, { sec: 200, kmh: 90 }];
    const { fixes, fly, onServer } = flightOf(legs);
    const feed = createLiveFeed();
    expect(await fly(feed, 0, 100)).toBe("held");
    expect(await fly(createLiveFeed(), 100, 220)).toBe("on");
    expect(await fly(feed, 220)).toBe("held");
    await feed.closeAllBut(null);
    await sendPositions(credentials);
    const { points } = await onServer();
    expect(timesOf(points)).toEqual(timesOf(fixes.slice(0, points.length)));
    expect(points.length).toBeGreaterThan(220);
    expect(points.length).toBeLessThan(280);
  });

  it("leaves a drive between two flights out, unless the pilot continues", async () => {
    const legs = [GLIDE, STAND, { sec: 200, kmh: 90 }, STAND, THERMAL];
    const sentOfDrive = async (continues) => {
      const { fixes, fly, moment, onServer } = flightOf(legs);
      const feed = createLiveFeed();
      await fly(feed, 0, 150);
      if (continues) await feed.liftHold(moment(149));
      expect(await fly(feed, 150)).toBe("on");
      await sendPositions(credentials);
      return timesOf((await onServer()).points).filter(
        (t) => t > fixes[110].t && t <= fixes[290].t,
      );
    };
    expect(await sentOfDrive(false)).toHaveLength(0);
    expect(await sentOfDrive(true)).toHaveLength(180);
  });

  it("stops and clears a session that the server refuses", async () => {
    const { flight, fly } = flightOf([GLIDE]);
    const feed = createLiveFeed();
    await other.call("PUT", `/live/${flight.id}`, { visibility: "private" });
    await fly(feed, 0, 20);
    expect((await sendPositions(credentials)).refused).toBe(true);
    expect(await fly(feed, 20)).toBe("off");
    expect(await database.all("SELECT * FROM live_points")).toEqual([]);
  });

  it("queues nothing for a practice flight, or for another account", async () => {
    const practice = flightOf([GLIDE]);
    practice.flight.origin = "practice";
    expect(await practice.fly(createLiveFeed())).toBe("off");
    const { fly, moment } = flightOf([GLIDE]);
    await fly(createLiveFeed());
    const asOther = { ...moment(-1), user: { ...other.user, liveDefault: "public" } };
    expect(await createLiveFeed().advance(asOther)).toBe("off");
    expect(await liveQueueRepository.unfinished(other.user.id)).toEqual([]);
  });

  it("pins a photo through a new point with its capture time, also after the end", async () => {
    const { flight, fixes, fly, onServer } = flightOf([GLIDE]);
    const feed = createLiveFeed();
    await fly(feed);
    await liveQueueRepository.addMedia({
      ...fixes[7],
      alt: null,
      id: randomUUID(),
      flightId: flight.id,
    });
    await feed.closeAllBut(null);
    await sendPositions(credentials);
    const files = {
      discard: vi.fn(),
      async send(_id, url, headers) {
        const reply = await fetch(url, { method: "PUT", headers, body: photoBytes() });
        return { status: reply.status, body: await reply.text() };
      },
    };
    expect(await sendNextMedia(credentials, files)).toBe("pinned");
    expect(await sendNextMedia(credentials, files)).toBeNull();
    await sendPositions(credentials);
    const pin = (await onServer()).points.at(-1);
    expect([pin.seq, Date.parse(pin.t), pin.lat]).toEqual([
      fixes.length + 1,
      fixes[7].t,
      fixes[7].lat,
    ]);
    expect((await backend.stranger("GET", pin.mediaUrl)).bytes).toEqual(photoBytes());
  });
});

describe("uploads", () => {
  async function recorded(sec, userId) {
    const { flight, fixes } = flightOf([{ ...GLIDE, sec }]);
    const ended = { ...flight, state: "ended", title: `Glide ${sec}`, summary: null };
    await database.transaction((sql) => flightRepository.insert(sql, ended, { samples: fixes }));
    await uploadRepository.expect(flight.id, userId);
    return flight.id;
  }
  const titlesOf = async ({ call }) =>
    (await call("GET", "/flights")).json.map(({ title }) => title).sort();

  it("sends each flight once, to its own account, and brings it to a new phone", async () => {
    const signedOut = await recorded(41, null);
    await recorded(42, other.user.id);
    await uploadRepository.skip(await recorded(43, null));
    await uploadRepository.settleUnanswered(await recorded(44, user.id));

    faults = ["replyLost"];
    await expect(sendUploads(credentials)).rejects.toThrow("lost");
    await sendUploads(credentialsOf(other));
    await sendUploads(credentials);
    expect([await titlesOf(pilot), await titlesOf(other)]).toEqual([["Glide 41"], ["Glide 42"]]);
    expect((await backend.stranger("GET", `/flights/${signedOut}`)).status).toBe(404);

    await openTestDatabase();
    expect([await downloadFlights(credentials), await downloadFlights(credentials)]).toEqual([
      1, 0,
    ]);
    expect(await flightRepository.find(signedOut)).toMatchObject({
      title: "Glide 41",
      state: "uploaded",
    });
    await uploadRepository.request(signedOut, user.id, { privacy: "public", guide: true });
    await sendUploads(credentials);
    expect((await backend.stranger("GET", `/flights/${signedOut}`)).json.guide).toBe(true);
  });
});
