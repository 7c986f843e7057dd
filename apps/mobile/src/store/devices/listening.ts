import type { Decoded, DeviceMessage } from "@packages/domain/device/messages";
import { PROFILES } from "@packages/domain/device/profiles";
import type { BluetoothLink } from "@packages/platform/bluetooth";
import { buffers, channel } from "redux-saga";
import { delay, put, race, select, take } from "typed-redux-saga";

import { deviceHeard } from "./devicesSlice";

/** A BlueFly sends fifty pressures a second. The store hears of them ten times a second. */
const GATHER_MS = 100;

const isMessage = (decoded: Decoded): decoded is DeviceMessage => typeof decoded !== "string";

/** Turns whatever a link sends into `deviceHeard` actions. */
export function* listenTo(id: string, link: BluetoothLink) {
  const arrivals = channel<Decoded[]>(buffers.expanding());
  for (const profile of PROFILES.filter(link.has)) {
    const decode = profile.open();
    link.subscribe(profile, (bytes) => arrivals.put(decode(bytes)));
  }

  let gathered: Decoded[] = [];
  let toldT = 0;
  try {
    for (;;) {
      const { arrived } = yield* race({
        arrived: take(arrivals),
        ...(gathered.length > 0 && { paused: delay(GATHER_MS) }),
      });
      gathered.push(...(arrived ?? []).filter((decoded) => decoded !== "ignored"));
      const t = Date.now();
      const messages = gathered.filter(isMessage);
      const canWait =
        Math.abs(t - toldT) < GATHER_MS && messages.every(({ kind }) => kind === "vario");
      if (gathered.length === 0 || canWait) continue;

      const phone = yield* select((state: RootState) => state.recording.tracker.fix);
      yield* put(
        deviceHeard({ id, t, messages, dropped: gathered.length - messages.length, phone }),
      );
      gathered = [];
      toldT = t;
    }
  } finally {
    arrivals.close();
  }
}
