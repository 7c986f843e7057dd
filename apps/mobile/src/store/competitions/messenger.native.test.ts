import { randomUUID } from "node:crypto";
import { setImmediate as settle } from "node:timers/promises";

import { isoTime } from "@packages/domain/task/taskDay";
import { makeTask, NOON, ORIGIN } from "@packages/domain/task/testing/tasks";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { initialTracker, stepTracker } from "@packages/domain/tracker/tracker";
import { USUAL_RULES } from "@packages/types/competition";
import { configureStore } from "@reduxjs/toolkit";
import { setAudioModeAsync } from "expo-audio";
import { scheduleNotificationAsync } from "expo-notifications";
import createSagaMiddleware from "redux-saga";
import { takeEvery } from "redux-saga/effects";

import { competitionApi } from "@/api/competitionApi";
import { credentialKeeper } from "@/api/credentials";
import { sound } from "@/platform/sound";
import { competitionRepository } from "@/repositories/competitionRepository";
import { messageRepository } from "@/repositories/messageRepository";
import { saveTask, taskRepository } from "@/repositories/taskRepository";
import { openTestDatabase } from "@/testing/testDatabase";
import { alertsReducers, alertsSagas } from "../alerts";
import { selectAccount } from "../live/account";
import { signedOut } from "../live/liveSlice";
import { applyLanguage } from "../preferences";
import { preferencesSlice } from "../preferences/preferencesSlice";
import {
  inputGiven,
  recordingClosed,
  recordingReducer,
  sampleTracked,
} from "../recording/recordingSlice";
import { activeTaskPreference } from "../tasks/taskPreferences";
import { competitionsReducers, competitionsSagas } from ".";
import { storeDraft } from "./drafts";
import { connectionChanged, draftStored } from "./messengerSlice";

jest.mock("../live/account", () => ({
  selectAccount: () => ({ user: { id: "7b0e3f0c-52a1-4c0e-9d55-3f6f1d1c2a02" } }),
  accountPreference: { changed: () => false },
}));

const PILOT = selectAccount().user.id;
const task = makeTask({ type: "hikefly", anyDay: false, deadline: isoTime(NOON + 25 * MINUTE_MS) });

let competition, server, store, running;

/** A socket to `server`. While that is out of reach, an open socket just falls silent. */
class StandInSocket {
  constructor() {
    server.triesT.push(Date.now());
    queueMicrotask(() => (server.reachable ? this.onopen() : this.onclose({ code: 1006 })));
  }

  send(text) {
    const frame = JSON.parse(text);
    if (!server.reachable) return;
    if (frame.event === "hello") this.after = frame.known[0].after;
    server.socket = this;
    if (frame.event === "post") server.posts.push(frame.draft);
    if (frame.event === "post") say({ ...frame.draft, authorId: PILOT, byOrganiser: false });
    else this.catchUp({ event: "caughtUp" });
  }

  catchUp(...more) {
    const missed = server.messages
      .slice(this.after)
      .map((message) => ({ event: "message", message }));
    this.after = server.messages.length;
    for (const frame of [...missed, ...more]) this.onmessage({ data: JSON.stringify(frame) });
  }

  close() {}
}

function say(fields) {
  server.messages.push({
    ...{ id: server.messages.length + 1, competitionId: competition.id, draftId: randomUUID() },
    ...{ kind: "text", authorId: randomUUID(), author: "Director", byOrganiser: true },
    sentAt: isoTime(Date.now()),
    ...fields,
  });
  if (server.reachable) server.socket?.catchUp();
}

function track(sample, origin = "recorded") {
  const { flight, tracker } = store.getState().recording;
  const { state, events } = stepTracker(flight ? tracker : initialTracker("hikefly"), sample);
  store.dispatch(sampleTracked({ flight: flight ?? { origin }, tracker: state, events, sample }));
}

/** Hands over each fix as the background task does. No timer ever fires. */
async function record(sec, kmh = 4) {
  const start = store.getState().recording.tracker.fix ?? ORIGIN;
  for (const fix of scriptedTrack([{ sec, kmh }], { start, startT: Date.now() + 1000 })) {
    jest.setSystemTime(fix.t);
    track(fix);
    await settle();
  }
}

async function startApp() {
  for (const saga of running) saga.cancel();
  const sagas = createSagaMiddleware();
  const preferences = preferencesSlice.reducer;
  store = configureStore({
    reducer: {
      ...competitionsReducers,
      ...alertsReducers,
      preferences,
      recording: recordingReducer,
    },
    middleware: () => [sagas],
  });
  function* recorder() {
    yield takeEvery(inputGiven, ({ payload }) => track({ ...payload, t: Date.now() }));
  }
  running = [...competitionsSagas, ...alertsSagas, recorder].map((saga) => sagas.run(saga));
  await settle();
}

beforeAll(() => applyLanguage("en"));

beforeEach(async () => {
  await openTestDatabase();
  jest.useFakeTimers({ now: NOON, doNotFake: ["nextTick", "queueMicrotask"] });
  globalThis.WebSocket = StandInSocket;
  jest.spyOn(sound, "play");
  jest.clearAllMocks();
  credentialKeeper.current = async () => ({
    server: "http://127.0.0.1",
    userId: PILOT,
    token: "t",
  });
  running = [];
  server = { reachable: true, messages: [], posts: [], triesT: [] };
  competition = {
    ...{ id: randomUUID(), name: "Open", code: "22222222", rules: USUAL_RULES, tasks: [task] },
    ...{ organiserIds: [], revision: 1, lastMessageId: 1 },
  };
  say({ body: "From before the pilot joined", urgent: true });
  await competitionRepository.keep(PILOT, competition);
  await startApp();
});

afterEach(() => {
  for (const saga of running) saga.cancel();
  jest.useRealTimers();
});

const conversation = () => messageRepository.conversation(PILOT, competition.id, 100);

describe("the messenger, with timers frozen", () => {
  it("shows race direction's ordinary message in flight, with a chime and no card", async () => {
    await record(2);
    say({ body: "Nice climb here", byOrganiser: false });
    await record(2);
    expect(store.getState().alerts.notice).toBeNull();
    say({ body: "Start moved to 13:15" });
    await record(2);
    expect(store.getState().alerts).toEqual({
      notice: { text: "Start moved to 13:15" },
      raised: [],
    });
    expect(sound.play.mock.calls).toEqual([["chime"]]);
  });

  it("names the pilot first in a safety report", async () => {
    const payload = { ...ORIGIN, t: isoTime(NOON), safety: "noMovement" };
    say({ kind: "location", payload, author: "Petra", byOrganiser: false });
    await record(2);
    expect(store.getState().alerts.raised[0].title).toMatch(/^Petra: No movement/);
  });

  it("finds a dead link, backs off, and sounds a missed siren once", async () => {
    server.reachable = false;
    say({ body: "Task stopped", urgent: true });
    await record(300);
    expect(store.getState().messenger.connected).toBe(false);
    expect(server.triesT.length).toBeGreaterThan(8);
    expect(server.triesT.length).toBeLessThan(25);
    expect(sound.play).not.toHaveBeenCalled();

    server.reachable = true;
    await record(35);
    expect(store.getState().alerts.raised).toMatchObject([
      { title: "Task stopped", tone: "danger" },
    ]);
    await startApp();
    await record(60);
    expect(sound.play.mock.calls).toEqual([["siren"]]);
    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect((await conversation()).map(({ id }) => id)).toEqual([2, 1]);
  });

  it("sends what was written offline once and in order, also after a restart", async () => {
    server.reachable = false;
    for (const body of ["One", "Two"])
      await storeDraft(PILOT, competition.id, { kind: "text", body });
    store.dispatch(draftStored());
    await record(60);
    await startApp();
    server.reachable = true;
    await record(120);
    expect(server.posts.map(({ body }) => body)).toEqual(["One", "Two"]);
    expect((await conversation()).map(({ id }) => id)).toEqual([3, 2, 1]);
  });

  it("reports a pilot who does not move, and unfreezes a reopened task", async () => {
    await saveTask(task);
    track({ kind: "task", t: NOON, task });
    await record(21 * 60, 0);
    store.dispatch(inputGiven({ kind: "checkIn" }));
    await record(5 * 60, 0);
    expect(server.posts.map(({ payload }) => payload.safety)).toEqual(["noMovement", "okGiven"]);
    const progress = () => store.getState().recording.tracker.course.progress;
    expect(progress().late).toBe(true);

    const reopened = { ...task, deadline: isoTime(NOON + 90 * MINUTE_MS) };
    const revised = { ...competition, revision: 2, tasks: [reopened] };
    server.socket.catchUp({ event: "competition", competition: revised });
    await record(5);
    expect(progress()).toMatchObject({ late: false, deadlineT: NOON + 90 * MINUTE_MS });
    expect(await taskRepository.find(task.id)).toEqual(reopened);
  });

  it.each([
    ["recorded", ["checkedIn"]],
    ["practice", []],
  ])("follows a copy of the task in a %s flight, and reports %j", async (origin, reports) => {
    const copy = { ...task, id: randomUUID(), anyDay: true, deadline: isoTime(NOON + MINUTE_MS) };
    track({ kind: "task", t: NOON, task: copy }, origin);
    await record(90);
    store.dispatch(inputGiven({ kind: "checkIn" }));
    await record(2);
    expect(server.posts.map(({ payload }) => payload.safety)).toEqual(reports);
    expect(store.getState().recording.tracker.course.progress.late).toBe(false);
  });

  it("chooses the task again in flight when its course is corrected, but not its deadline", async () => {
    await saveTask(task);
    track({ kind: "task", t: NOON, task });
    const chosen = [];
    for (const change of [{ deadline: isoTime(NOON + 90 * MINUTE_MS) }, { goal: "line" }]) {
      const revised = { ...competition, revision: 2, tasks: [{ ...task, ...change }] };
      server.socket.catchUp({ event: "competition", competition: revised });
      await record(2);
      chosen.push(activeTaskPreference.select(store.getState()));
    }
    expect(chosen).toEqual([null, task.id]);
  });

  it("enters a pilot whose recording got no fix, once connected, but not a check of the phone", async () => {
    const entered = jest.spyOn(competitionApi, "markTrackless").mockResolvedValue({});
    await saveTask(task);
    const close = async (state) => {
      const flight = { origin: "recorded", state, startedAt: NOON, taskId: task.id };
      store.dispatch(recordingClosed({ flight, cause: "empty" }));
      await settle();
    };
    await close("armed");
    store.dispatch(connectionChanged(false));
    await close("recording");
    expect(entered).not.toHaveBeenCalled();
    for (const connected of [true, false, true]) {
      store.dispatch(connectionChanged(connected));
      await settle();
    }
    expect(entered.mock.calls).toEqual([[competition.id, task.id, PILOT]]);
  });

  it("sounds for an organiser when a pilot stops moving, and only notifies of a check-in", async () => {
    for (const safety of ["checkedIn", "noMovement"]) {
      say({
        kind: "location",
        byOrganiser: false,
        payload: { ...ORIGIN, t: isoTime(NOON), safety },
      });
    }
    say({ body: "Chat", byOrganiser: false });
    await settle();
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    expect(sound.play.mock.calls).toEqual([["siren"]]);
  });

  it("keeps the card of a long message short", async () => {
    say({ body: "Land\n".repeat(400), urgent: true });
    await settle();
    expect(store.getState().alerts.raised[0].title).toMatch(/^Land.{156}…$/);
  });

  it("forgets everything with the account", async () => {
    store.dispatch(signedOut("deleted"));
    await settle();
    expect(await conversation()).toEqual([]);
    expect(await competitionRepository.all(PILOT)).toEqual([]);
  });
});
