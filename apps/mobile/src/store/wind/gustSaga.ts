import { distanceM } from "@packages/domain/geo/sphere";
import { MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";
import type { Fix } from "@packages/domain/track/fix";
import { peakKmh } from "@packages/domain/wind/conditions";
import { checkGusts, type GustWarnings } from "@packages/domain/wind/gustWatch";
import { boxAround } from "@packages/domain/wind/requestBox";
import type { WindStation } from "@packages/domain/wind/station";
import { i18n } from "@packages/i18n/i18n";
import { put, select, takeEvery } from "typed-redux-saga";

import { formatFor } from "@/format/format";
import { joined } from "@/format/joined";
import { stationDistance, stationWording, windSpeed } from "@/format/windWording";
import { alertDismissed, alertRaised } from "../alerts/alertsSlice";
import { unitsPreference } from "../preferences/appPreferences";
import { recordingClosed, sampleTracked } from "../recording/recordingSlice";
import {
  favouritesPreference,
  gustLimitKmhPreference,
  gustWarningPreference,
} from "./windPreferences";
import { selectStations, windWanted } from "./windSlice";

const ALERT_ID = "gust";
const CHECK_EVERY_MS = 5 * SECOND_MS;
/** The card covers instruments, and the pilot may have no hand free to dismiss it. */
const CARD_STAYS_MS = 2 * MINUTE_MS;
const MAX_STATIONS_NAMED = 3;

function* raise(due: WindStation[], fix: Fix, now: number) {
  const format = formatFor(yield* select(unitsPreference.select), i18n.language);
  const lines = due.slice(0, MAX_STATIONS_NAMED).map((station) => {
    const { direction, age } = stationWording(format, station, now);
    const away = stationDistance(format, distanceM(fix, station));
    const peak = due.length > 1 && windSpeed(format, peakKmh(station)).text;
    return joined(station.name, peak, direction, away, i18n.t("wind:ago", { age }));
  });
  const speed = windSpeed(format, Math.max(...due.map(peakKmh))).text;
  const title = i18n.t("wind:warning.raised", { speed });
  yield* put(
    alertRaised({ id: ALERT_ID, title, body: lines.join("\n"), tone: "warning", sound: "warning" }),
  );
}

/** Runs on arriving fixes alone, so it goes on with the screen off. */
export function* watchGusts() {
  let warned: GustWarnings = {};
  let checkedAt = 0;
  let raisedAt: number | null = null;

  function* withdraw() {
    if (raisedAt !== null) yield* put(alertDismissed(ALERT_ID));
    raisedAt = null;
  }

  yield* takeEvery(recordingClosed, function* () {
    warned = {};
    yield* withdraw();
  });

  yield* takeEvery(sampleTracked, function* ({ payload: { tracker } }) {
    const { fix, phase } = tracker;
    if (!fix || Math.abs(fix.t - checkedAt) < CHECK_EVERY_MS) return;
    checkedAt = fix.t;
    if (raisedAt !== null && fix.t - raisedAt > CARD_STAYS_MS) yield* withdraw();
    if (phase.mode !== "fly" || !(yield* select(gustWarningPreference.select))) return;

    // Not the fix's time: it can arrive late, and a reading that went stale meanwhile must not warn.
    const now = Date.now();
    yield* put(windWanted({ box: boxAround(fix), at: now, inFlight: true }));
    const check = checkGusts(warned, yield* select(selectStations), {
      from: fix,
      now,
      limitKmh: yield* select(gustLimitKmhPreference.select),
      favourites: yield* select(favouritesPreference.select),
    });
    warned = check.warned;
    if (check.due.length === 0) return;
    raisedAt = fix.t;
    yield* raise(check.due, fix, now);
  });
}
