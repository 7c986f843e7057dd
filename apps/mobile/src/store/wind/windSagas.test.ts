import { runTracker, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { stationAt } from "@packages/domain/wind/testing/stations";
import { configureStore } from "@reduxjs/toolkit";
import { AxiosError } from "axios";
import createSagaMiddleware from "redux-saga";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { api } from "@/api/client";
import { windRepository } from "@/repositories/windRepository";
import { openTestDatabase } from "@/testing/testDatabase";
import { alertsSlice } from "../alerts/alertsSlice";
import { preferencesSlice } from "../preferences/preferencesSlice";
import { heldWork } from "../recording/holdAwake";
import { sampleTracked } from "../recording/recordingSlice";
import { windReducers, windSagas } from ".";
import { favouritesPreference, gustWarningPreference } from "./windPreferences";
import { selectAnswer, selectStations, windWanted } from "./windSlice";

const NOW = Date.parse("2027-01-05T12:00:00Z");
const BOX = [7, 45, 10, 48];
const settle = () => new Promise((resolve) => setImmediate(resolve));

let served;
let asked;

function startApp() {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: {
      ...windReducers,
      alerts: alertsSlice.reducer,
      preferences: preferencesSlice.reducer,
    },
    middleware: () => [sagas],
  });
  for (const saga of windSagas) sagas.run(saga);
  return store;
}

async function want(store, minutes, more = {}) {
  store.dispatch(windWanted({ box: BOX, at: NOW + minutes * MINUTE_MS, ...more }));
  await settle();
}

/** Hands over each fix as the background task does. No timer ever fires. */
async function fly(store, sec, kmh = 35) {
  const fixes = scriptedTrack([{ sec, kmh }], {
    start: { lat: 46.5, lon: 8.5 },
    startT: Date.now(),
  });
  for (const tracker of runTracker(fixes).states) {
    vi.setSystemTime(tracker.fix?.t ?? Date.now());
    store.dispatch(sampleTracked({ tracker }));
    await heldWork();
    await settle();
  }
}

beforeEach(async () => {
  await openTestDatabase();
  vi.useFakeTimers({ now: NOW, toFake: ["Date", "setTimeout", "setInterval"] });
  served = [stationAt(NOW, { gust: 44 })];
  asked = [];
  api.defaults.baseURL = "http://127.0.0.1";
  api.defaults.adapter = async (config) => {
    asked.push(config.url);
    if (!served) throw new AxiosError("Network Error", "ERR_NETWORK", config);
    return { status: 200, statusText: "", headers: {}, config, data: served };
  };
});
afterEach(() => vi.useRealTimers());

describe("refreshing", () => {
  it("asks once for many wishes, again after two minutes, and at once when forced", async () => {
    const store = startApp();
    await Promise.all([want(store, 0), want(store, 0)]);
    await want(store, 1, { box: [8, 46, 9, 47] });
    expect(asked).toEqual(["/wind?bbox=7,45,10,48"]);
    await want(store, 2);
    await want(store, 2, { forced: true });
    expect(asked).toHaveLength(3);
  });

  it("keeps readings over a restart, also with no server, and follows a far favourite", async () => {
    served = [stationAt(NOW, { id: "es-1", lat: 41.9, lon: 0.7 }), { id: "xx-unknown" }];
    await want(startApp(), 0);
    expect(await windRepository.readAll()).toEqual([served[0]]);

    const restarted = startApp();
    restarted.dispatch(favouritesPreference.set(["es-1"]));
    api.defaults.baseURL = "";
    await want(restarted, 60);
    expect(selectStations(restarted.getState())).toEqual([served[0]]);
    expect(selectAnswer(restarted.getState(), BOX)?.fault).toBe("noServer");

    api.defaults.baseURL = "http://127.0.0.1";
    await want(restarted, 61);
    expect(asked.slice(1)).toEqual(["/wind?bbox=7,45,10,48", "/wind?bbox=0,41,1,42"]);
  });
});

describe("the gust warning", () => {
  const raised = (store) => store.getState().alerts.raised;
  const watching = () => {
    const store = startApp();
    store.dispatch(gustWarningPreference.set(true));
    return store;
  };

  it("asks nothing while it is off, or on the ground", async () => {
    await fly(startApp(), 30);
    await fly(watching(), 30, 4);
    expect(asked).toEqual([]);
  });

  it("warns once from fixes alone, and takes its card away", async () => {
    const store = watching();
    await fly(store, 30);
    expect(raised(store)).toMatchObject([
      { title: "Gusts of 44\u00a0km/h", body: expect.stringMatching(/^Station A · from W/) },
    ]);
    await fly(store, 200);
    expect(raised(store)).toEqual([]);
    expect(asked).toEqual(["/wind?bbox=7,45,10,48", "/wind?bbox=7,45,10,48"]);
  });

  it("stays silent for a stale reading", async () => {
    served = [stationAt(NOW - 31 * MINUTE_MS, { gust: 90 })];
    const store = watching();
    await fly(store, 30);
    expect(selectStations(store.getState())).toHaveLength(1);
    expect(raised(store)).toEqual([]);
  });

  it("tries again on later fixes after losing the connection", async () => {
    const gusty = served;
    served = null;
    const store = watching();
    await fly(store, 30);
    expect(selectAnswer(store.getState(), BOX)?.fault).toBe("offline");
    served = gusty;
    await fly(store, 40);
    expect(raised(store)).toHaveLength(1);
  });
});
