import { type Cell, cellName } from "@packages/domain/map/cell";
import {
  downloadId,
  idsToKeep,
  isMapStyle,
  type Pack,
  providerKey,
  SRTM_FILE,
} from "@packages/domain/map/packs";
import type { TileProvider } from "@packages/domain/map/styles";
import { i18n } from "@packages/i18n/i18n";
import type { UnknownAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { buffers, channel } from "redux-saga";
import { call, put, select, take, takeEvery, takeLatest } from "typed-redux-saga";

import { downloadTiles } from "@/api/downloadTiles";
import { mapApi } from "@/api/mapApi";
import { mapPacks } from "@/platform/mapPacks";
import { packFiles } from "@/platform/packFiles";
import { packRepository } from "@/repositories/packRepository";
import { thermalRepository } from "@/repositories/thermalRepository";
import { noticeShown } from "../alerts/alertsSlice";
import { serverPreference } from "../preferences/appPreferences";
import { tileProviderPreference } from "./mapsPreferences";
import {
  cellDeleted,
  downloadProgressed,
  packsRequested,
  providerWanted,
  srtmChosen,
} from "./mapsSlice";

type Job = {
  pack: Pack;
  provider: TileProvider | null;
  signal: AbortSignal;
  onProgress: (share: number) => void;
};

async function download({ pack, provider, ...job }: Job): Promise<void> {
  const { kind } = pack;
  try {
    if (!provider) throw new Error("No tile provider is known.");
    await packRepository.setState(pack, "downloading");
    const request = { ...job, id: downloadId(pack), cell: pack, provider };
    const stored = await (isMapStyle(kind)
      ? mapPacks.download(kind, mapApi.styleUrl(kind), request)
      : downloadTiles(kind, request));
    if (job.signal.aborted) return;
    await packRepository.complete(pack, {
      ...stored,
      storedAt: Date.now(),
      provider: providerKey(provider),
    });
    void thermalRepository.refreshPublic([pack]);
  } catch {
    if (!job.signal.aborted) await packRepository.setState(pack, "failed");
  }
}

async function storeSrtm({ cell, bytes }: { cell: Cell; bytes: Uint8Array }): Promise<void> {
  const stored = { id: randomUUID(), bytes: bytes.length, storedAt: Date.now(), provider: null };
  await packFiles.write(stored.id, SRTM_FILE, bytes);
  await packRepository.complete({ ...cell, kind: "srtm" }, stored);
}

/** Removes what deleted and replaced packs left behind. */
async function sweep(): Promise<void> {
  const ids = idsToKeep(await packRepository.list());
  await Promise.allSettled([packFiles.keepOnly(ids), mapPacks.keepOnly(ids)]);
}

function* saving(work: () => Promise<unknown>) {
  try {
    yield* call(work);
  } catch {
    yield* put(noticeShown({ text: i18n.t("error.save") }));
  }
}

/** One loop writes and sweeps pack files, so that a sweep never meets a pack half written. */
export function* managePacks() {
  const wakeUps = channel<UnknownAction>(buffers.expanding());
  const progress = channel<number>();
  let running: { cell: Cell; abort: AbortController } | null = null;

  yield* takeEvery(progress, function* (percent) {
    yield* put(downloadProgressed(percent));
  });
  yield* takeEvery(srtmChosen, (action) => wakeUps.put(action));
  yield* takeEvery(packsRequested, function* (action) {
    yield* saving(() => Promise.all(action.payload.map(packRepository.queue)));
    wakeUps.put(action);
  });
  yield* takeEvery(cellDeleted, function* (action) {
    if (running && cellName(running.cell) === cellName(action.payload)) running.abort.abort();
    yield* saving(() => packRepository.removeCell(action.payload));
    wakeUps.put(action);
  });
  yield* saving(packRepository.failUnfinished);

  for (;;) {
    const action = yield* take(wakeUps);
    if (srtmChosen.match(action)) yield* saving(() => storeSrtm(action.payload));
    for (;;) {
      yield* call(sweep);
      const pack = (yield* call(packRepository.list)).find(({ state }) => state === "queued");
      if (!pack) break;
      running = { cell: pack, abort: new AbortController() };
      progress.put(0);
      yield* call(download, {
        pack,
        provider: yield* select(tileProviderPreference.select),
        signal: running.abort.signal,
        onProgress: (share: number) => progress.put(Math.floor(share * 100)),
      });
    }
  }
}

function* askForProvider() {
  const provider = yield* call(() => mapApi.provider().catch(() => null));
  const known = yield* select(tileProviderPreference.select);
  if (provider && (!known || providerKey(known) !== providerKey(provider))) {
    yield* put(tileProviderPreference.set(provider));
  }
}

export function* followProvider() {
  let asked = false;
  yield* takeLatest(serverPreference.changed, askForProvider);
  yield* takeEvery(providerWanted, function* ({ payload }) {
    if (asked && !payload.again) return;
    asked = true;
    yield* call(askForProvider);
  });
}
