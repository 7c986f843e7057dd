import type { PairedDevice } from "@packages/domain/device/pairedDevice";
import { GLASSES } from "@packages/domain/device/profiles";
import { SECOND_MS } from "@packages/domain/time/durations";
import type { BluetoothLink } from "@packages/platform/bluetooth";
import type { Task } from "redux-saga";
import { call, cancel, fork, put, race, select, take, takeEvery } from "typed-redux-saga";

import { bluetooth } from "@/platform/bluetooth";
import { recordingClosed, recordingOpened } from "../recording/recordingSlice";
import { pairedPreference } from "./devicePreferences";
import { deviceHeard, devicesScreenChanged, linkChanged } from "./devicesSlice";
import { driveGlasses } from "./glasses";
import { listenTo } from "./listening";
import { waitMs } from "./waitMs";

const LONGEST_BACKOFF_MS = 15 * SECOND_MS;
/** A vario can stay connected and say nothing. Connecting again wakes it. */
const RECONNECT_SILENT_VARIO_MS = 15 * SECOND_MS;

function* remember(id: string, change: Partial<PairedDevice>) {
  const paired = yield* select(pairedPreference.select);
  yield* put(
    pairedPreference.set(paired.map((each) => (each.id === id ? { ...each, ...change } : each))),
  );
}

function* untilVarioFallsSilent(id: string) {
  for (;;) {
    const sinceT = Date.now();
    yield* waitMs(RECONNECT_SILENT_VARIO_MS);
    const status = yield* select((state: RootState) => state.devices.status[id]);
    if (status?.pressureT && (status.heardT ?? 0) < sinceT) return;
  }
}

function* serve(id: string, link: BluetoothLink) {
  const isGlasses = link.has(GLASSES.commands);
  try {
    yield* put(linkChanged({ id, connected: true }));
    yield* remember(id, { lastSeen: Date.now(), ...(isGlasses && { type: "glasses" }) });
    yield* race([
      call(() => link.closed),
      call(listenTo, id, link),
      isGlasses ? call(driveGlasses, link) : call(untilVarioFallsSilent, id),
    ]);
  } finally {
    yield* put(linkChanged({ id, connected: false }));
    yield* remember(id, { lastSeen: Date.now() });
  }
}

function* stayConnected(id: string) {
  for (let failures = 0; ; failures++) {
    try {
      const link = yield* call(bluetooth.connect, id, { patient: failures > 1 });
      failures = 0;
      yield* call(serve, id, link);
    } catch {
      // Out of range, switched off or not permitted: the Devices screen shows which.
    } finally {
      yield* call(bluetooth.disconnect, id);
    }
    yield* waitMs(Math.min(LONGEST_BACKOFF_MS, 2 ** failures * SECOND_MS));
  }
}

function selectWanted(state: RootState): string[] {
  const inUse = state.recording.flight !== null || state.devices.screenOpen;
  return inUse ? pairedPreference.select(state).map(({ id }) => id) : [];
}

/** Keeps each paired device connected during a recording and while the Devices screen is open. */
export function* connectDevices() {
  const running = new Map<string, Task>();
  const changes = [
    recordingOpened.match,
    recordingClosed.match,
    devicesScreenChanged.match,
    pairedPreference.changed,
  ];
  for (;;) {
    const wanted = yield* select(selectWanted);
    for (const [id, task] of running) {
      if (wanted.includes(id)) continue;
      running.delete(id);
      yield* cancel(task);
    }
    for (const id of wanted) if (!running.has(id)) running.set(id, yield* fork(stayConnected, id));
    yield* take(changes);
  }
}

/** A device is known by what it sends. */
export function* learnDeviceTypes() {
  yield* takeEvery(deviceHeard, function* ({ payload: { id } }) {
    const device = (yield* select(pairedPreference.select)).find((each) => each.id === id);
    const status = yield* select((state: RootState) => state.devices.status[id]);
    const type = status?.pressureT ? "vario" : status?.trafficT ? "traffic" : null;
    if (type && device?.type === null) yield* remember(id, { type });
  });
}
