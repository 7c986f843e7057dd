import { OfflineManager } from "@maplibre/maplibre-react-native";

import { mapPacks } from "./mapPacks";

const STYLE_URL = "http://localhost/maps/styles/dark";

const fakePack = () => ({
  id: "pack",
  metadata: { download: "try" },
  pause: jest.fn(),
  resume: jest.fn(),
});

async function startDownload(existing = []) {
  const pack = fakePack();
  jest.spyOn(OfflineManager, "getPacks").mockResolvedValue(existing);
  const createPack = jest.spyOn(OfflineManager, "createPack").mockResolvedValue(pack);
  const addListener = jest.spyOn(OfflineManager, "addListener").mockResolvedValue();
  const abort = new AbortController();
  const onProgress = jest.fn();
  const job = { id: "try", cell: { latFloor: 46, lonFloor: 7 }, onProgress, signal: abort.signal };
  const done = mapPacks.download("dark", STYLE_URL, job);
  await jest.advanceTimersByTimeAsync(0);
  const [options, report] = createPack.mock.lastCall ?? addListener.mock.lastCall;
  return { done, pack, options, abort, onProgress, report: (status) => report(pack, status) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("a pack covers its cell at zoom 5 to 12, and is done only when MapLibre says complete", async () => {
  const { done, options, report, onProgress } = await startDownload();
  expect(options).toEqual({
    mapStyle: STYLE_URL,
    bounds: [7, 46, 8, 47],
    minZoom: 5,
    maxZoom: 12,
    metadata: { download: "try" },
  });
  report({ state: "active", percentage: 50, completedResourceCount: 9, completedResourceSize: 1 });
  expect(onProgress).toHaveBeenCalledWith(0.5);
  report({ state: "complete", percentage: 100, completedResourceSize: 4000 });
  await expect(done).resolves.toEqual({ id: "pack", bytes: 4000 });
});

test("a pack that stands still fails, and is paused", async () => {
  const { done, pack, report } = await startDownload();
  for (let second = 0; second < 62; second++) {
    report({ state: "active", percentage: 10, completedResourceCount: 3 });
    jest.advanceTimersByTime(1000);
  }
  await expect(done).rejects.toThrow("stalled");
  expect(pack.pause).toHaveBeenCalled();
});

test("a retry resumes the unfinished pack", async () => {
  const unfinished = fakePack();
  const { done, report } = await startDownload([unfinished]);
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
  expect(unfinished.resume).toHaveBeenCalled();
  report({ state: "complete", percentage: 100, completedResourceSize: 4000 });
  await expect(done).resolves.toEqual({ id: "pack", bytes: 4000 });
});

test("a cancelled pack fails", async () => {
  const { done, abort } = await startDownload();
  abort.abort();
  await expect(done).rejects.toThrow("cancelled");
});

test("packs that the app no longer lists are deleted", async () => {
  jest
    .spyOn(OfflineManager, "getPacks")
    .mockResolvedValue([{ id: "kept", metadata: {} }, { id: "old", metadata: {} }, fakePack()]);
  const deletePack = jest.spyOn(OfflineManager, "deletePack").mockResolvedValue();
  await mapPacks.keepOnly(["kept", "try"]);
  expect(deletePack.mock.calls).toEqual([["old"]]);
});
