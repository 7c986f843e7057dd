import { randomUUID } from "node:crypto";

import { practiceFlight } from "@packages/domain/practice/practiceFlight";
import { SCRIPT_START_T, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { HOUR_MS } from "@packages/domain/time/durations";
import { trackRecording } from "@packages/domain/tracker/summary";
import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";

import { flightRepository } from "@/repositories/flightRepository";
import { openTestDatabase } from "@/testing/testDatabase";
import { createRecorder } from "./recorder";
import { recordingClosed, recordingReducer } from "./recordingSlice";

vi.mock("@/platform/visibility", () => ({ isAppVisible: () => false }));

const STAND = { sec: 120 };
const FLY = { sec: 100, kmh: 35, climbMs: -1 };

let connection;
let clock;

beforeEach(async () => {
  connection = await openTestDatabase();
  clock = SCRIPT_START_T;
});

/** A start of the app. A kill is simply starting another on the same database. */
async function launch(leadMs) {
  const app = { state: undefined, actions: [], steps: [] };
  const recorder = createRecorder({
    sensors: {
      start: async () => void app.steps.push("sensors on"),
      stop: async () => void app.steps.push("sensors off"),
    },
    dispatch(action) {
      app.actions.push(action);
      if (recordingClosed.match(action)) app.steps.push(action.payload.cause);
      app.state = recordingReducer(app.state, action);
    },
    now: () => clock,
    newId: randomUUID,
  });
  await recorder.recover(leadMs);
  app.steps.length = 0;
  return Object.assign(app, recorder, {
    async fly(fixes) {
      for (const fix of fixes) {
        clock = fix.t;
        await recorder.receive([fix]);
      }
    },
  });
}

async function armed(kind = "flight") {
  const app = await launch();
  await app.arm({ kind });
  return Object.assign(app, { id: app.state.flight.id });
}

/** SQLite's own limit on the file's size gives the same error as a full disk. */
function fillDisk() {
  connection.sqlite.exec("PRAGMA max_page_count = 1");
  return () => connection.sqlite.exec("PRAGMA max_page_count = 100000");
}

test("the Flight is created at takeoff and starts a minute before it", async () => {
  const app = await armed();
  const fixes = scriptedTrack([STAND, FLY, STAND]);
  await app.fly(fixes.slice(0, 125));
  expect((await flightRepository.find(app.id)).state).toBe("armed");

  await app.fly(fixes.slice(125));
  expect((await flightRepository.find(app.id)).state).toBe("recording");

  await app.end();
  await flightRepository.summarise({ id: app.id, kind: "flight" });
  const { state, startedAt, endedAt, summary } = await flightRepository.find(app.id);
  expect(state).toBe("ended");
  expect(startedAt).toBe(summary.segments[0].takeoffT - 60_000);
  expect(endedAt).toBe(summary.segments[0].landingT);
  expect(await flightRepository.samplesOf(app.id)).toHaveLength(fixes.length);
});

test("End stops the sensors first, and a late fix opens nothing", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY]);
  await app.fly(fixes.slice(0, 50));
  await Promise.all([app.end(), app.receive(fixes.slice(50))]);

  expect(app.steps).toEqual(["sensors on", "sensors off", "ended"]);
  expect(await flightRepository.samplesOf(app.id)).toHaveLength(50);
  expect(await flightRepository.unfinished()).toEqual([]);
});

test("row 23: after a kill at any fix the same flight goes on with the same statistics", async () => {
  const fixes = practiceFlight({ startT: SCRIPT_START_T, durationSec: 300 });
  const unbroken = await armed();
  await unbroken.fly(fixes);

  await fc.assert(
    fc.asyncProperty(fc.nat(fixes.length - 1), async (killedAt) => {
      await openTestDatabase();
      clock = SCRIPT_START_T;
      const before = await armed();
      await before.receive(fixes.slice(0, killedAt));
      const after = await launch();
      await after.receive(fixes.slice(killedAt));

      expect(after.state.flight.id).toBe(before.id);
      expect(after.state.tracker).toEqual(unbroken.state.tracker);
    }),
    { numRuns: 12, examples: [[0], [100]] },
  );
});

test("row 9: a recording started before the first fix takes its start from that fix", async () => {
  const app = await armed();
  await app.startNow();
  const fixes = scriptedTrack([STAND, FLY], { startT: SCRIPT_START_T + 30_000 });
  await app.fly(fixes);
  await app.end();
  await flightRepository.summarise({ id: app.id, kind: "flight" });

  expect((await flightRepository.find(app.id)).startedAt).toBe(fixes[0].t);
});

test("row 22: a late batch is stored with each fix's own time, and is no landing", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY, { ...FLY, sec: 60, silent: true }, { ...FLY, sec: 30 }]);
  await app.fly(fixes.slice(0, -30));
  await app.receive(fixes.slice(-30));

  expect((await flightRepository.samplesOf(app.id)).map(({ t }) => t)).toEqual(
    fixes.map(({ t }) => t),
  );
  expect(app.state.tracker.phase.mode).toBe("fly");
});

test("a flight left open for hours is closed at its last fix, even if it never took off", async () => {
  const app = await armed();
  const fixes = scriptedTrack([STAND]);
  await app.fly(fixes);
  clock += 5 * HOUR_MS;

  expect((await launch()).state.flight).toBeNull();
  expect(await flightRepository.find(app.id)).toMatchObject({
    state: "ended",
    endedAt: fixes.at(-1).t,
  });
});

test("a full disk is shown, the instruments go on, and nothing is lost", async () => {
  const app = await armed();
  const fixes = scriptedTrack([{ ...FLY, sec: 1200, climbMs: 0 }]);
  const makeRoom = fillDisk();
  await app.fly(fixes.slice(0, 700));
  expect(app.state.storageFailing).toBe(true);
  expect(app.state.tracker.fix.t).toBe(fixes[699].t);

  makeRoom();
  await app.fly(fixes.slice(700));
  expect(app.state.storageFailing).toBe(false);
  expect((await flightRepository.samplesOf(app.id)).map(({ t }) => t)).toEqual(
    fixes.map(({ t }) => t),
  );
});

test("End on a full disk keeps the flight in memory until it can be written", async () => {
  const app = await armed();
  const fixes = scriptedTrack([{ ...FLY, sec: 300 }]);
  const makeRoom = fillDisk();
  await app.receive(fixes);
  await app.end();
  expect(app.steps).toEqual(["sensors on", "sensors off"]);

  makeRoom();
  await app.retryStorage();
  expect(app.state.flight).toBeNull();
  expect(await flightRepository.samplesOf(app.id)).toHaveLength(fixes.length);
});

test.each([
  [true, "ended"],
  [false, undefined],
])("End while only armed asks first; keeping it is %s", async (keep, state) => {
  const app = await armed();
  await app.fly(scriptedTrack([STAND]));
  await app.end();
  expect(app.state.askingToKeep).toBe(true);
  expect(app.steps).toEqual(["sensors on"]);

  await app.endArmed(keep);
  expect((await flightRepository.find(app.id))?.state).toBe(state);
});

test("a discard that crosses with the takeoff keeps the flight", async () => {
  const app = await armed();
  await app.fly(scriptedTrack([STAND, FLY]));
  await app.endArmed(false);
  expect(app.state.flight.state).toBe("recording");
});

test("Resume continues the same flight after End", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY, FLY]);
  await app.fly(fixes.slice(0, 100));
  await app.end();
  await app.resume(app.id);
  await app.fly(fixes.slice(100));

  expect(await flightRepository.find(app.id)).toMatchObject({ state: "recording", endedAt: null });
  expect(await flightRepository.samplesOf(app.id)).toHaveLength(fixes.length);
  expect(app.state.tracker.phase.segments).toHaveLength(1);
});

test("a flight ends by itself after two hours on the ground, and not before", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY, { sec: 7300 }]);
  await app.receive(fixes.slice(0, 7200));
  expect(app.state.flight).not.toBeNull();

  await app.receive(fixes.slice(7200));
  expect(app.steps).toEqual(["sensors on", "sensors off", "autoEnded"]);
});

test("an input takes the receiver's time, and is there again after a kill", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY], { startT: SCRIPT_START_T + HOUR_MS });
  await app.receive(fixes);
  clock += 400;
  await app.give({ kind: "qnh", hpa: 1021, origin: "manual" });

  expect((await flightRepository.samplesOf(app.id)).at(-1).t).toBe(fixes.at(-1).t + 400);
  expect((await launch()).state.tracker.qnh.hpa).toBe(1021);
});

test("row 15: a practice flight follows its file, not the phone's barometer", async () => {
  const app = await launch();
  const idle = async () => {};
  await app.arm({ kind: "flight" }, { startT: SCRIPT_START_T, start: idle, stop: idle });
  for (const fix of scriptedTrack([{ ...FLY, climbMs: 2 }])) {
    app.receivePressure({ kind: "pressure", t: fix.t, hpa: 950, source: "phone" });
    await app.receive([fix]);
  }

  expect(app.steps).toEqual([]);
  expect(app.state.tracker.barometer).toBeNull();
  expect(app.state.tracker.vario.climbMs).toBeCloseTo(2, 1);
});

/** Flies with the receiver's and the phone's clocks each set by so much from a given fix on. */
async function flyWithClocks(app, fixes, offsetsAt) {
  for (const [index, fix] of fixes.entries()) {
    const { receiverMs = 0, phoneMs = 0 } = offsetsAt(index);
    clock = fix.t + phoneMs;
    await app.receive([{ ...fix, t: fix.t + receiverMs }]);
  }
}

const keptTimes = async (id) =>
  trackRecording(await flightRepository.samplesOf(id), "flight").fixes.map(({ t }) => t);

test("a clock set back in flight costs no fix, whether or not the phone's went with it", async () => {
  const fixes = scriptedTrack([FLY]);
  const steps = fc.integer({ min: 40_000, max: 400 * 24 * HOUR_MS });
  await fc.assert(
    fc.asyncProperty(
      steps,
      fc.integer({ min: 15, max: 80 }),
      fc.boolean(),
      async (ms, at, both) => {
        await openTestDatabase();
        const app = await armed();
        const setBack = { receiverMs: -ms, phoneMs: both ? -ms : 0 };
        await flyWithClocks(app, fixes, (index) => (index < at ? {} : setBack));

        expect(await keptTimes(app.id)).toEqual(fixes.map(({ t }) => t));
        expect(app.state.tracker.fix.t).toBe(fixes.at(-1).t);
      },
    ),
    { numRuns: 10 },
  );
});

test("a clock set back and then right again leaves the true times, across a kill too", async () => {
  const fixes = scriptedTrack([FLY]);
  const setBack = { receiverMs: -HOUR_MS, phoneMs: -HOUR_MS };
  const before = await armed();
  await flyWithClocks(before, fixes.slice(0, 50), (index) => (index < 20 ? {} : setBack));
  await flyWithClocks(await launch(), fixes.slice(50), (index) => (index < 20 ? setBack : {}));

  expect(await keptTimes(before.id)).toEqual(fixes.map(({ t }) => t));
});

test("old fixes delivered a second time are not taken for a clock set back", async () => {
  const app = await armed();
  const fixes = scriptedTrack([FLY, FLY]);
  await app.fly(fixes.slice(0, 150));
  clock += 60_000;
  await app.receive(fixes.slice(0, 100));
  await app.fly(fixes.slice(150));

  expect(await keptTimes(app.id)).toEqual(fixes.map(({ t }) => t));
});

test("a clock set forward by hours in flight neither lands nor ends it", async () => {
  const app = await armed();
  const forward = { receiverMs: 3 * HOUR_MS, phoneMs: 3 * HOUR_MS };
  const fixes = scriptedTrack([FLY]);
  await flyWithClocks(app, fixes, (index) => (index < 50 ? {} : forward));

  expect(app.state.tracker.phase.mode).toBe("fly");
  expect(await keptTimes(app.id)).toHaveLength(fixes.length);
});

test("a phone whose clock is hours ahead of the receiver goes on after a kill", async () => {
  const before = await armed();
  await flyWithClocks(before, scriptedTrack([FLY]), () => ({ phoneMs: 5 * HOUR_MS }));

  expect((await launch(-5 * HOUR_MS)).state.flight.id).toBe(before.id);
});
