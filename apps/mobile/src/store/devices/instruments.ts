import type { ThreatMessage } from "@packages/domain/device/messages";
import { leadingVario, type PairedDevice } from "@packages/domain/device/pairedDevice";
import { clockHour, threatAt } from "@packages/domain/device/traffic";
import { SECOND_MS } from "@packages/domain/time/durations";
import { i18n } from "@packages/i18n/i18n";
import { put, select, takeEvery } from "typed-redux-saga";

import { type Format, formatFor } from "@/format/format";
import { joined } from "@/format/joined";
import { alertDismissed, alertRaised, noticeShown } from "../alerts/alertsSlice";
import { unitsPreference } from "../preferences/appPreferences";
import { pressureReceived, recordingClosed, sampleTracked } from "../recording/recordingSlice";
import { pairedPreference } from "./devicePreferences";
import { deviceHeard, linkChanged } from "./devicesSlice";

const ALARM_ID = "traffic";
const ALARMS = {
  1: { tone: "warning", sound: "chime", repeatMs: 5 * SECOND_MS },
  2: { tone: "danger", sound: "warning", repeatMs: 3 * SECOND_MS },
  3: { tone: "danger", sound: "alarm", repeatMs: 1.5 * SECOND_MS },
} as const;

function selectLeadingVario(state: RootState): PairedDevice | null {
  const { flight } = state.recording;
  if (flight?.origin !== "recorded") return null;
  return leadingVario(
    pairedPreference.select(state),
    (id) => state.devices.status[id]?.pressureT,
    Date.now(),
  );
}

/** The leading vario's pressure becomes the recording's barometer. */
export function* feedBarometer() {
  let leader: PairedDevice | null = null;
  yield* takeEvery(recordingClosed, () => {
    leader = null;
  });
  yield* takeEvery([deviceHeard, sampleTracked], function* (action) {
    const before = leader;
    leader = yield* select(selectLeadingVario);
    if (leader?.id !== before?.id) {
      const text = leader
        ? i18n.t("devices:varioInUse", leader)
        : i18n.t("devices:varioLost", { name: before?.name });
      yield* put(noticeShown({ text }));
    }
    if (!deviceHeard.match(action) || action.payload.id !== leader?.id) return;

    const { t, messages } = action.payload;
    const pressures = messages.flatMap((message) =>
      message.kind === "vario" ? (message.hpa ?? []) : [],
    );
    if (pressures.length === 0) return;
    const hpa = pressures.reduce((sum, each) => sum + each) / pressures.length;
    yield* put(pressureReceived({ kind: "pressure", t, hpa, source: leader.name }));
  });
}

function describe({ bearingDeg, distanceM, aboveM }: ThreatMessage, format: Format): string {
  return joined(
    bearingDeg !== null && i18n.t("devices:oClock", { hour: clockHour(bearingDeg) }),
    distanceM !== null && format.altitude(distanceM).text,
    aboveM !== null &&
      i18n.t(aboveM < 0 ? "devices:below" : "devices:above", {
        height: format.altitude(Math.abs(aboveM)).text,
      }),
  );
}

/** FLARM's alarm is a card and a sound, at once when it rises and then at its level's pace. */
export function* soundTrafficAlarm() {
  let raised = { level: 0, t: 0 };
  yield* takeEvery([deviceHeard, sampleTracked, linkChanged], function* () {
    const t = Date.now();
    const threat = yield* select((state: RootState) => threatAt(state.devices.traffic, t));
    if (!threat || threat.level === 0) {
      if (raised.level > 0) yield* put(alertDismissed(ALARM_ID));
      raised = { level: 0, t };
      return;
    }
    const { tone, sound, repeatMs } = ALARMS[threat.level];
    if (threat.level <= raised.level && Math.abs(t - raised.t) < repeatMs) return;
    raised = { level: threat.level, t };
    const format = formatFor(yield* select(unitsPreference.select), i18n.language);
    const title = i18n.t(`devices:alarm.${threat.cause}`, { level: threat.level });
    yield* put(alertRaised({ id: ALARM_ID, title, body: describe(threat, format), tone, sound }));
  });
}
