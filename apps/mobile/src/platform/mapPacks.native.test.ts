import { OfflineManager } from "@maplibre/maplibre-react-native";

import { mapPacks } from "./mapPacks";

const STYLE_URL = "http://localhost/maps/styles/dark";

function startDownload() {
  const createPack = jest.spyOn(OfflineManager, "createPack").mockResolvedValue({ id: "pack" });
  const abort = new AbortController();
  const onProgress = jest.fn();
  const cell = { latFloor: 46, lonFloor: 7 };
  const done = mapPacks.download("dark", STYLE_URL, { cell, onProgress, signal: abort.signal });
  const [options, report] = createPack.mock.lastCall;
  return { done, options, abort, onProgress, report: (status) => report({ id: "pack" }, status) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("a pack covers its cell at zoom 5 to 12, and is done only when MapLibre says complete", async () => {
  const { done, options, report, onProgress } = startDownload();
  expect(options).toEqual({ mapStyle: STYLE_URL, bounds: [7, 46, 8, 47], minZoom: 5, maxZoom: 12 });
  report({ state: "active", percentage: 50, completedResourceCount: 9, completedResourceSize: 1 });
  expect(onProgress).toHaveBeenCalledWith(0.5);
  report({ state: "complete", percentage: 100, completedResourceSize: 4000 });
  await expect(done).resolves.toEqual({ id: "pack", bytes: 4000 });
});

test("a pack that stands still fails", async () => {
  const { done, report } = startDownload();
  for (let second = 0; second < 62; second++) {
    report({ state: "active", percentage: 10, completedResourceCount: 3 });
    jest.advanceTimersByTime(1000);
  }
  await expect(done).rejects.toThrow("stalled");
});

test("a cancelled pack fails", async () => {
  const { done, abort } = startDownload();
  abort.abort();
  await expect(done).rejects.toThrow("cancelled");
});

test("packs that the app no longer lists are deleted", async () => {
  jest.spyOn(OfflineManager, "getPacks").mockResolvedValue([{ id: "kept" }, { id: "old" }]);
  const deletePack = jest.spyOn(OfflineManager, "deletePack").mockResolvedValue();
  await mapPacks.keepOnly(["kept"]);
  expect(deletePack.mock.calls).toEqual([["old"]]);
});
